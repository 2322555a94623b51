import {
  convertToLevelDb,
  createNoiseDetector,
  levelMeasured,
  microphoneActivityChanged,
  selectBabyListener,
  selectIsListenedIn,
  type BabyPhoneState,
  type ListenerState,
} from '../../../entities/baby-monitor';
import { selectSettings, type SettingsRootState } from '../../../entities/settings';
import type { BatteryState, LevelSample } from '../../../shared/device';
import { combineUnsubscribes, repeatOnClock } from '../../../shared/lib';
import { repeatEvery, runForValue, watchState, type ProcessThunk } from '../../../shared/store';
import { RoomMicrophone } from './RoomMicrophone';
import { getRoomTarget } from './roomTarget';

const REPORT_INTERVAL_MS = 1000;
const DISPLAY_INTERVAL_MS = 250;
const BATTERY_INTERVAL_MS = 10_000;
/** Long enough for one automatic restart of the source. */
const MICROPHONE_TIMEOUT_MS = 10_000;

type State = BabyPhoneState & SettingsRootState;

function runListener(listener: ListenerState): ProcessThunk<State> {
  return (dispatch, getState, services) => {
    const { audio, device, realtime } = services;
    const { clock } = device;
    const detector = createNoiseDetector();
    let { noiseCount, reportSequence: sequence } = listener.monitor;
    let battery: BatteryState = { isCharging: false };
    let lastSampleAtMs = clock.getMonotonicMs();
    let lastLevelDb = 0;
    const peaksDb = { display: 0, report: 0 };

    const getThresholdDb = () => selectSettings(getState()).babyThresholdDb;

    // Each report carries the count of alerts, so an alert raised offline arrives on reconnect.
    function sendReport() {
      const isMicrophoneActive = clock.getMonotonicMs() - lastSampleAtMs < MICROPHONE_TIMEOUT_MS;
      dispatch(microphoneActivityChanged(isMicrophoneActive));
      const reading = {
        levelDb: peaksDb.report,
        thresholdDb: getThresholdDb(),
        isMicrophoneActive,
        batteryPercent: battery.level === undefined ? undefined : Math.round(battery.level * 100),
        isCharging: battery.isCharging,
      };
      sequence += 1;
      realtime.sendFrame(
        listener.systemId,
        { type: 'babyPhone.report', monitorId: listener.monitor.id, sequence, noiseCount, reading },
        'all',
      );
      peaksDb.report = isMicrophoneActive ? lastLevelDb : 0;
    }

    function displayLevel() {
      dispatch(levelMeasured(peaksDb.display));
      const isActive = selectBabyListener(getState())?.isMicrophoneActive;
      peaksDb.display = isActive ? lastLevelDb : 0;
    }

    function handleSample(sample: LevelSample) {
      lastSampleAtMs = clock.getMonotonicMs();
      lastLevelDb = convertToLevelDb(sample);
      peaksDb.display = Math.max(peaksDb.display, lastLevelDb);
      peaksDb.report = Math.max(peaksDb.report, lastLevelDb);
      // The phone's own alarm sound is not noise in the room.
      if (audio.isSignalAudible()) return;
      if (detector.addSample(lastSampleAtMs, lastLevelDb, getThresholdDb())) {
        noiseCount += 1;
        sendReport();
      }
    }

    const microphone = new RoomMicrophone(services, getRoomTarget(listener), handleSample);
    microphone.setListenedIn(selectIsListenedIn(getState()));

    return combineUnsubscribes(
      device.keepScreenAwake(),
      dispatch(watchState(selectIsListenedIn, value => microphone.setListenedIn(value))),
      dispatch(
        repeatEvery(BATTERY_INTERVAL_MS, async () => {
          battery = await device.deviceInfo.getBatteryState();
        }),
      ),
      repeatOnClock(clock, DISPLAY_INTERVAL_MS, displayLevel),
      repeatOnClock(clock, REPORT_INTERVAL_MS, () => {
        sendReport();
        void microphone.updateSource();
      }),
      () => void microphone.stop(),
    );
  };
}

/** Measures the room and reports to the server, for as long as this phone is the listener. */
export function startListenerProcess(): ProcessThunk<State> {
  return (dispatch, getState) => {
    function createListenerProcess(monitorId: string) {
      const listener = selectBabyListener(getState());
      if (!listener) throw new Error(`No listener has the monitorId ${monitorId}`);
      return runListener(listener);
    }
    return dispatch(
      runForValue((state: State) => selectBabyListener(state)?.monitor.id, createListenerProcess),
    );
  };
}
