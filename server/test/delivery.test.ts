import { describe, expect, it } from 'vitest';
import { createTestSystem } from './support/testSystem.js';

describe('delivery', () => {
  it('shows an acknowledgement to a recipient on the other server', async () => {
    const system = await createTestSystem();
    const standby = await system.startServer();
    const anna = await system.addConnectedUser({ name: 'Anna', groupNames: ['ward'] });
    const ben = await system.addConnectedUser({ groupNames: ['ward'] }, standby);

    const { id } = await system.raiseAlarm();
    await ben.client.waitForFrame('alarm.new', frame => frame.id === id);
    const result = await anna.client.respond('ack', id);

    expect(result).toMatchObject({ status: 'applied', alarm: { ownResponse: 'acknowledged' } });
    const alarm = await ben.client.waitForAlarm(id, ({ state }) => state === 'acknowledged');
    expect(alarm.responders).toEqual([{ id: anna.id, name: 'Anna' }]);
    const { timeline } = await system.getAlarm(id);
    expect(timeline.map(entry => entry.type)).toEqual(['created', 'acknowledged']);
  });
});
