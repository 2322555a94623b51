import { alarmsChanged } from '../../../entities/alarm';
import { ApiError } from '../../../shared/api';
import { watchAction, type AppThunk } from '../../../shared/store';

const TEST_ALARM_TIMEOUT_MS = 15_000;

export type TestAlarmResult =
  { status: 'delivered'; durationMs: number } | { status: 'notSent' | 'notDelivered' };

/** Measures the time from the request until the alarm arrives the way that a real one does. */
export function sendTestAlarm(systemId: string): AppThunk<unknown, Promise<TestAlarmResult>> {
  return async (dispatch, _getState, { api, device: { clock } }) => {
    const startedAtMs = clock.getMonotonicMs();
    // The alarm can arrive before the response that names its id.
    const durationsByAlarmId = new Map<string, number>();
    let onArrival = () => {};
    const stopWatching = dispatch(
      watchAction(alarmsChanged, ({ payload }) => {
        for (const { id } of payload.alarms) {
          if (!durationsByAlarmId.has(id))
            durationsByAlarmId.set(id, clock.getMonotonicMs() - startedAtMs);
        }
        onArrival();
      }),
    );

    function waitForArrival(alarmId: string): Promise<TestAlarmResult> {
      return new Promise(resolve => {
        const cancelTimer = clock.setTimer(TEST_ALARM_TIMEOUT_MS, () =>
          resolve({ status: 'notDelivered' }),
        );
        onArrival = () => {
          const durationMs = durationsByAlarmId.get(alarmId);
          if (durationMs === undefined) return;
          cancelTimer();
          resolve({ status: 'delivered', durationMs });
        };
        onArrival();
      });
    }

    try {
      const alarm = await api.request(systemId, 'post', '/test-alarms');
      return await waitForArrival(alarm.id);
    } catch (error) {
      if (error instanceof ApiError) return { status: 'notSent' };
      throw error;
    } finally {
      stopWatching();
    }
  };
}
