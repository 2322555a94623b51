import { onTestFinished, vi } from 'vitest';
import { startMqttBroker } from '../../dev/plant/mqttBroker.js';
import type { Schemas } from '../../src/api/types.js';
import { runTransaction } from '../../src/db/database.js';
import type { SiteInput } from '../../src/site/siteSchema.js';
import { createTestSystem } from './testSystem.js';

type Alarm = Schemas['Alarm'];
export type ConnectorInput = NonNullable<SiteInput['connectors']>[number];
type MqttPoints = Extract<ConnectorInput, { protocol: 'mqtt' }>['points'];

const WAIT_OPTIONS = { timeout: 45_000, interval: 25 };

export async function startForTest<Peer extends { stop: () => unknown }>(
  peerPromise: Promise<Peer>,
) {
  const peer = await peerPromise;
  onTestFinished(async () => void (await peer.stop()));
  return peer;
}

/** A system with one connector, and a connected user who receives every type of alarm. */
export async function createPlantSystem(connector: ConnectorInput) {
  const system = await createTestSystem();
  const groupNames = ['technicians', 'ward', 'security'];
  const technician = await system.addConnectedUser({ name: 'Jonas Weber', groupNames });
  await system.applySite({ connectors: [connector] });

  /** The latest version of each alarm that the user received, in the order of their arrival. */
  function listAlarms(): Alarm[] {
    const alarmsById = new Map<string, Alarm>();
    for (const frame of technician.client.frames) {
      const alarm = 'alarm' in frame ? frame.alarm : undefined;
      if (alarm && alarm.version >= (alarmsById.get(alarm.id)?.version ?? 0)) {
        alarmsById.set(alarm.id, alarm);
      }
    }
    return [...alarmsById.values()];
  }

  return {
    system,
    technician,
    listAlarms,
    waitForAlarm: (isMatch: (alarm: Alarm) => unknown = () => true) =>
      vi.waitUntil(() => listAlarms().find(isMatch), WAIT_OPTIONS),
    /** Waits for a row of `points` that satisfies an SQL condition. */
    waitForPoint: (condition: string) =>
      vi.waitUntil(
        async () => (await system.db.query(`SELECT FROM points WHERE ${condition}`)).rowCount,
        WAIT_OPTIONS,
      ),
    /** Simulates the passing of time by moving a deadline to the present. */
    expireDeadline: (column: 'transition_due_at' | 'silence_due_at' | 'shelved_until') =>
      runTransaction(system.db, transaction =>
        transaction.query(`UPDATE points SET ${column} = now() WHERE ${column} IS NOT NULL`),
      ),
  };
}

/** MQTT is the most direct way to feed points, so the tests of alarm management use it too. */
export async function createMqttSystem(points: MqttPoints) {
  const broker = await startForTest(startMqttBroker());
  const plant = await createPlantSystem({ name: 'Bus', protocol: 'mqtt', url: broker.url, points });
  await vi.waitUntil(
    () => points.every(({ topic }) => broker.subscribedTopics.has(topic)),
    WAIT_OPTIONS,
  );
  return { ...plant, broker };
}

export const isCleared = (alarm: Alarm) => alarm.state === 'cleared';
export const isActive = (alarm: Alarm) => alarm.state !== 'cleared';
