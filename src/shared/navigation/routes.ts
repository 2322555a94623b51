import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ApiSchemas, ServerRole } from '../api';
import type { PhotoTarget, TaskLaunch } from './media';

/** Identifies an alarm or a task. */
export interface RecordReference {
  systemId: string;
  id: string;
}

/** `listId` identifies the list that opened the detail, if one did. */
type DetailParams = RecordReference & { listId?: string };

/** The props of a list that opens a detail: as a new screen on a phone, beside it on a tablet. */
export interface RecordListProps {
  selectedId?: string;
  onSelect(record: RecordReference): void;
}

export type CallSection = 'phoneBook' | 'recent' | 'keypad' | 'talk';

export type MapPosition = Pick<ApiSchemas['PositionFix'], 'lat' | 'lng' | 'floor'> & {
  accuracyM?: number;
};

export type TabRoutes = {
  Alarms: undefined;
  Tasks: undefined;
  Call: { section?: CallSection } | undefined;
  Safety: { section?: 'loneWorker' | 'babyPhone' } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  SignIn: { address?: string } | undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ActiveCall: undefined;
  AddSystem: { address?: string } | undefined;
  AlarmDetail: DetailParams;
  Conference: undefined;
  TaskDetail: DetailParams;
  NewTask: RecordReference & { initialLaunch: TaskLaunch };
  RaiseAlarm: undefined;
  Camera: PhotoTarget;
  PhotoViewer: { systemId: string; photoIds: string[]; initialIndex: number };
  Readiness: { isFirstRun?: boolean } | undefined;
  /** Without `alarm`, shows the user's own position. */
  Map: { systemId: string; alarm?: ApiSchemas['Alarm'] };
  LiveVideo: { url: string; location: string };
  ShelvedPoints: undefined;
  History: undefined;
  About: undefined;
  ChangePin: { systemId: string };
  Sounds: undefined;
  SoundCheck: undefined;
  SoundRule: { ruleKey?: string };
  SwitchUser: { replacedSystemId: string };
  Servers: undefined;
  ServerEditor: { systemId: string; role: ServerRole };
};

export type RouteTarget = {
  [Name in keyof StackRoutes]: { name: Name; params: StackRoutes[Name] };
}[keyof StackRoutes];

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
