import { setTimeout as delay } from 'node:timers/promises';
import type { Alarm } from '../../../src/entities/alarm';
import type { ApiSchemas } from '../../../src/shared/api';
import type { AlarmSource } from './AlarmSource';
import type { History } from './History';
import type { Phone } from './Phone';
import type { Random } from './random';

const MAX_PENDING_REQUEST_COUNT = 128;
/** The alarms of one tick share the server's commits. */
const TICK_MS = 500;

type Scenario = 'inform' | 'clear' | 'acknowledge' | 'comment' | 'escalate' | 'emergency';

/** Per thousand. Information alarms are the cheapest, because the servers clear them in batches. */
const SCENARIO_WEIGHTS: [Scenario, number][] = [
  ['inform', 849],
  ['clear', 40],
  ['acknowledge', 60],
  ['comment', 20],
  ['escalate', 30],
  ['emergency', 1],
];
const WEIGHTED_SCENARIOS = SCENARIO_WEIGHTS.flatMap(([scenario, weight]) =>
  Array.from({ length: weight }, () => scenario),
);

export function createAlarmInput(message: string, phone: Phone): ApiSchemas['AlarmInput'] {
  const groupNames = [phone.username];
  return { type: 'nurse', level: 2, priority: 3, message, location: 'Ward 3', groupNames };
}

/**
 * Raises alarms and makes the phones respond. An alarm is cleared only after its recipient's phone
 * has stored it, so a lost delivery leaves it unfinished.
 */
export class Workload {
  startedCount = 0;
  unfinishedCount = 0;
  private readonly listenersByKey = new Map<string, (alarm: Alarm) => void>();

  constructor(
    private readonly source: AlarmSource,
    private readonly phones: Phone[],
    private readonly history: History,
    private readonly random: Random,
  ) {
    for (const phone of phones) {
      phone.on('alarm', alarm =>
        this.listenersByKey.get(`${phone.username}:${alarm.message}`)?.(alarm),
      );
    }
  }

  /** Keeps to `alarmsPerSec` on average, as far as the servers answer, until `isDone`. */
  async run(alarmsPerSec: number, isDone: () => boolean): Promise<void> {
    const startedAtMs = performance.now();
    while (!isDone()) {
      const dueCount = ((performance.now() - startedAtMs) / 1000) * alarmsPerSec;
      while (
        this.startedCount < dueCount &&
        this.source.pendingRequestCount < MAX_PENDING_REQUEST_COUNT
      ) {
        this.startScenario();
      }
      await delay(TICK_MS);
    }
  }

  private startScenario(): void {
    const { random } = this;
    const message = `Alarm ${this.startedCount++}`;
    this.unfinishedCount += 1;
    this.runScenario(random.pickItem(WEIGHTED_SCENARIOS), random.pickItem(this.phones), message)
      .catch((error: unknown) => this.history.errors.push(`${message}: ${error}`))
      .finally(() => (this.unfinishedCount -= 1));
  }

  private async runScenario(scenario: Scenario, phone: Phone, message: string): Promise<void> {
    const input = createAlarmInput(message, phone);
    if (scenario === 'escalate') input.type = 'fire';
    if (scenario === 'inform') input.type = 'other';
    const [alarmId] = await Promise.all([
      this.source.raiseAlarm(input),
      this.waitForAlarm(phone, message, scenario === 'escalate').then(alarm =>
        this.respondToAlarm(scenario, phone, alarm),
      ),
    ]);
    if (scenario === 'inform') await this.source.expireAlarm(alarmId);
    else await this.source.clearAlarm(alarmId);
  }

  private waitForAlarm(phone: Phone, message: string, mustEscalate: boolean): Promise<Alarm> {
    const key = `${phone.username}:${message}`;
    return new Promise(resolve => {
      this.listenersByKey.set(key, alarm => {
        this.history.deliveredAlarmIds.add(alarm.id);
        if (mustEscalate && alarm.state !== 'escalated') return;
        this.listenersByKey.delete(key);
        resolve(alarm);
      });
    });
  }

  private async respondToAlarm(scenario: Scenario, phone: Phone, alarm: Alarm): Promise<void> {
    const { id: alarmId, signalRound } = alarm;
    if (scenario === 'acknowledge') await phone.queueAction({ type: 'ack', alarmId, signalRound });
    if (scenario === 'comment' || scenario === 'emergency') {
      // Unlike a response, a comment is not idempotent by itself. Two of them test the order.
      await phone.addComment(alarmId, 'On my way');
      await phone.addComment(alarmId, 'Arrived');
    }
    if (scenario === 'emergency') {
      const frame = await phone.queueAction({ type: 'emergency' });
      if (!frame) return;
      await phone.queueAction({ type: 'emergency.cancel', emergencyActionId: frame.actionId });
    }
  }
}
