import fc from 'fast-check';
import { CELLULAR_STATE, OFFLINE_STATE, WIFI_STATE } from '../../dev/fakes/phone';
import { isAwaitingResponse, selectActiveAlarms } from '../../src/entities/alarm';
import { enqueueAction, type ActionInput } from '../../src/entities/pending-action';
import { alarmsArrived } from '../../src/features/annunciate-alarm';
import type { ActionFrame, ApiSchemas } from '../../src/shared/api';
import { TestBed, type Fault } from '../link';

const SEED = Number(process.env.LINK_SEED ?? 2718);
const RUN_COUNT = Number(process.env.LINK_RUN_COUNT ?? 30);
const FAULTS: Fault[] = [
  'blackHole',
  'reset',
  'dropToServer',
  'dropToApp',
  'noUpgrade',
  'captivePortal',
];

const role = fc.constantFrom('primary', 'standby');
const index = fc.nat(5);

function defineStep<Type extends string, Value>(
  type: Type,
  value: fc.Arbitrary<Value>,
  weight = 1,
) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), value }) };
}

const stepArbitrary = fc.oneof(
  defineStep('raiseAlarm', fc.integer({ min: 1, max: 5 }), 4),
  defineStep('clearAlarm', index),
  defineStep('repeatAlarm', index),
  defineStep('respond', fc.tuple(index, fc.constantFrom('ack', 'reject')), 4),
  defineStep('raiseEmergency', fc.constant(undefined)),
  defineStep('setFault', fc.tuple(role, fc.constantFrom(undefined, ...FAULTS)), 4),
  defineStep('setLatency', fc.tuple(role, fc.constantFrom(0, 100, 1500))),
  defineStep('dropResults', role),
  defineStep('setNetwork', fc.constantFrom(WIFI_STATE, CELLULAR_STATE, OFFLINE_STATE), 2),
  defineStep('shiftClock', fc.constantFrom(-600_000, 600_000)),
  defineStep('restartApp', fc.constant(undefined), 2),
  defineStep('advanceTime', fc.constantFrom(100, 500, 2500, 16_000), 5),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const getRoundKey = (alarm: ApiSchemas['Alarm']) => `${alarm.id}:${alarm.signalRound}`;

class Scenario {
  readonly testBed = new TestBed();
  readonly queuedFrames: ActionFrame[] = [];
  /** The alarm rounds that each run of the app signalled. */
  readonly signalledKeysByRun: string[][] = [];
  /** The alarm rounds that the user had answered when each run started. */
  readonly answeredKeysByRun: string[][] = [[]];

  listActiveServerAlarms() {
    return [...this.testBed.system.alarms.values()].filter(alarm => alarm.state !== 'cleared');
  }

  finishRun(): void {
    const arrivals = this.testBed.actions.splice(0).filter(alarmsArrived.match);
    this.signalledKeysByRun.push(arrivals.flatMap(({ payload }) => payload.map(getRoundKey)));
  }

  async queueAction(input: ActionInput): Promise<void> {
    this.queuedFrames.push(
      await this.testBed.dispatch(enqueueAction(this.testBed.system.id, input)),
    );
  }

  async runStep(step: Step): Promise<unknown> {
    const { testBed } = this;
    const { system, proxies } = testBed;
    switch (step.type) {
      case 'raiseAlarm':
        return system.raiseAlarm({ priority: step.value });
      case 'clearAlarm': {
        const alarm = this.listActiveServerAlarms()[step.value];
        return alarm && system.clearAlarm(alarm.id);
      }
      case 'repeatAlarm': {
        const alarm = this.listActiveServerAlarms()[step.value];
        if (!alarm) return;
        const signalRound = alarm.signalRound + 1;
        return system.updateAlarm(alarm.id, { signalRound, state: 'new', ownResponse: undefined });
      }
      case 'respond': {
        const alarms = selectActiveAlarms(testBed.state);
        const alarm = alarms[step.value[0] % alarms.length];
        if (!alarm) return;
        return this.queueAction({
          type: step.value[1],
          alarmId: alarm.id,
          signalRound: alarm.signalRound,
        });
      }
      case 'raiseEmergency':
        return this.queueAction({ type: 'emergency' });
      case 'setFault':
        return proxies[step.value[0]].setFault(step.value[1]);
      case 'setLatency':
        return (proxies[step.value[0]].shape = { latencyMs: step.value[1] });
      case 'dropResults':
        return system[step.value].dropFrames(frame => frame.type === 'action.result');
      case 'setNetwork':
        Object.values(proxies).forEach(proxy => proxy.stallConnections());
        return testBed.device.network.setState(step.value);
      case 'shiftClock':
        return testBed.clock.shiftWallClock(step.value);
      case 'restartApp': {
        this.finishRun();
        const answeredAlarms = selectActiveAlarms(testBed.state).filter(alarm => alarm.ownResponse);
        this.answeredKeysByRun.push(answeredAlarms.map(getRoundKey));
        return testBed.restartApp();
      }
      case 'advanceTime':
        return testBed.advanceTime(step.value);
    }
  }

  /** Ends every fault without telling the app, which must recover by itself. */
  async endFaults(): Promise<void> {
    const { testBed } = this;
    Object.values(testBed.proxies).forEach(proxy => proxy.setFault(undefined));
    [testBed.system.primary, testBed.system.standby].forEach(server => server.clearFaults());
    if (testBed.status.problem === 'noNetwork') testBed.device.network.setState(WIFI_STATE);
    await testBed.advanceTime(16_000);
    await testBed.advanceUntil(
      () => testBed.status.state === 'online' && testBed.state.pendingActions.length === 0,
      180_000,
    );
    await testBed.advanceTime(2000);
    this.finishRun();
  }
}

function expectInvariants(scenario: Scenario): void {
  const { testBed, queuedFrames, signalledKeysByRun, answeredKeysByRun } = scenario;
  const serverAlarms = scenario.listActiveServerAlarms();
  const indexById = (alarms: ApiSchemas['Alarm'][]) =>
    Object.fromEntries(alarms.map(alarm => [alarm.id, alarm]));
  const appAlarms = selectActiveAlarms(testBed.state).map(
    ({ systemId, receivedAt, isPendingSync, pendingActionType, ...record }) => record,
  );
  expect(indexById(appAlarms)).toEqual(indexById(serverAlarms));

  const unansweredKeys = serverAlarms.filter(isAwaitingResponse).map(getRoundKey);
  expect(signalledKeysByRun.at(-1)).toEqual(expect.arrayContaining(unansweredKeys));
  signalledKeysByRun.forEach((keys, runIndex) => {
    expect(keys).toEqual([...new Set(keys)]);
    // After a restart an unanswered alarm sounds again, and an answered one does not.
    expect(keys.filter(key => answeredKeysByRun[runIndex].includes(key))).toEqual([]);
  });

  const { appliedActions } = testBed.system;
  const isEmergency = (frame: ActionFrame) => frame.type === 'emergency';
  const isResponse = (frame: ActionFrame) => !isEmergency(frame);
  expect(appliedActions.filter(isResponse)).toEqual(queuedFrames.filter(isResponse));
  expect(appliedActions.filter(isEmergency)).toEqual(queuedFrames.filter(isEmergency));
  expect(testBed.device.crashReporter.errors).toEqual([]);
}

it(
  'loses, repeats and reorders nothing under random faults and restarts',
  async () => {
    const steps = fc.array(stepArbitrary, { minLength: 20, maxLength: 60, size: 'max' });
    const property = fc.asyncProperty(steps, async scenarioSteps => {
      const scenario = new Scenario();
      await scenario.testBed.start();
      try {
        await scenario.testBed.signIn();
        for (const step of scenarioSteps) {
          await scenario.runStep(step);
          await scenario.testBed.flushSockets();
        }
        await scenario.endFaults();
        expectInvariants(scenario);
      } finally {
        await scenario.testBed.stop();
      }
    });

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      includeErrorInReport: true,
    });
  },
  RUN_COUNT * 10_000,
);
