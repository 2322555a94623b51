import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';
import type { BackgroundService, PushGateway } from './background';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { KeepScreenAwake, LevelMeter } from './levelMeter';
import type { FileStorage } from './files';
import type { IncomingLinks } from './links';
import type { LocationProvider, MapFrame } from './location';
import type { NetworkMonitor, OpenSocket } from './network';
import type { NotificationPresenter } from './notifications';
import type { Permissions } from './permissions';
import type { AppLifecycle, CrashReporter, DeviceInfo, Haptics } from './phone';
import type { CameraViewProps, PhotoLibrary } from './photos';
import type { AlarmPlayer, AudioSession } from './sound';
import type { SecureStore, SqlDatabase } from './storage';
import type { DatePickerProps, PickAudioFile, ShareText } from './systemDialogs';
import type { LockScreen, SystemSettings } from './systemSettings';
import type {
  ContactsProvider,
  CreateTelephonyClient,
  OpenSystemDialler,
  ReadClipboardText,
} from './telephony';
import type { VideoViewProps } from './video';
import type { LoadWebRtc } from './webRtc';

/** Everything that the app needs from the device. The entry point builds it and passes it in. */
export interface DeviceServices {
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  audioSession: AudioSession;
  backgroundService: BackgroundService;
  biometrics: Biometrics;
  clock: Clock;
  contacts: ContactsProvider;
  crashReporter: CrashReporter;
  createTelephonyClient: CreateTelephonyClient;
  database: SqlDatabase;
  deviceInfo: DeviceInfo;
  /** The OS may delete these files when storage is low. */
  fileCache: FileStorage;
  files: FileStorage;
  haptics: Haptics;
  incomingLinks: IncomingLinks;
  keepScreenAwake: KeepScreenAwake;
  levelMeter: LevelMeter;
  loadWebRtc: LoadWebRtc;
  location: LocationProvider;
  lockScreen: LockScreen;
  network: NetworkMonitor;
  notifications: NotificationPresenter;
  openSocket: OpenSocket;
  openSystemDialler: OpenSystemDialler;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  pickAudioFile: PickAudioFile;
  pushGateway: PushGateway;
  readClipboardText: ReadClipboardText;
  secureStore: SecureStore;
  shareText: ShareText;
  systemSettings: SystemSettings;
  /** Loads lazily, so it needs a `Suspense` boundary. */
  CameraView: ComponentType<CameraViewProps>;
  /** Loads lazily, so it needs a `Suspense` boundary. */
  DatePicker: ComponentType<DatePickerProps>;
  /** Loads lazily, so it needs a `Suspense` boundary. */
  MapFrame: MapFrame;
  SheetTextInput: ComponentType<TextInputProps>;
  /** Loads lazily, so it needs a `Suspense` boundary. */
  VideoView: ComponentType<VideoViewProps>;
}
