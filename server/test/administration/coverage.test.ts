import { expect, it } from 'vitest';
import { queryRows } from '../../src/db/database.js';
import { testSite } from '../support/testSite.js';
import { createTestSystem } from '../support/testSystem.js';

const groups = testSite.groups.map(({ name }) => ({ name, isRequired: name === 'ward' }));

/** Two servers, with Anna as the only member of the required group. */
async function createCoveredSystem() {
  const system = await createTestSystem();
  await system.startServer();
  const anna = await system.addConnectedUser({ groupNames: ['ward', 'security'] });
  const technician = await system.addConnectedUser({ groupNames: ['technicians'] });
  await system.applySite({ groups });
  const waitForCoverageAlarm = async () =>
    (await technician.client.waitForFrame('alarm.new')).alarm;
  return { system, anna, technician, waitForCoverageAlarm };
}

it('raises one technical alarm when the last member goes off duty, and clears it on return', async () => {
  const { system, anna, technician, waitForCoverageAlarm } = await createCoveredSystem();

  await anna.client.sendAction({ type: 'duty.set', isOnDuty: false });
  const alarm = await waitForCoverageAlarm();
  await anna.client.sendAction({ type: 'duty.set', isOnDuty: true });

  expect(alarm).toMatchObject({ type: 'it', location: 'ward', canResolve: false });
  await technician.client.waitForAlarm(alarm.id, ({ state }) => state === 'cleared');
  expect(await queryRows(system.db, 'SELECT repeat_count FROM alarms')).toEqual([
    { repeat_count: 0 },
  ]);
});

it('raises the alarm when the last member becomes unreachable', async () => {
  const { system, anna, waitForCoverageAlarm } = await createCoveredSystem();
  await anna.client.close();

  await system.db.query(
    `UPDATE user_presence SET last_seen_at = now() - interval '31 s' WHERE user_id = $1`,
    [anna.id],
  );

  expect((await waitForCoverageAlarm()).messageText).toEqual({
    key: 'groupUncovered',
    parameters: { group: 'ward' },
  });
});

it('clears the alarm when the group is no longer required', async () => {
  const { system, anna, technician, waitForCoverageAlarm } = await createCoveredSystem();
  await anna.client.sendAction({ type: 'duty.set', isOnDuty: false });
  const { id } = await waitForCoverageAlarm();

  await system.applySite();

  expect((await technician.client.waitForFrame('alarm.cleared')).id).toBe(id);
});

it('names the required groups in which no reachable colleague is on duty', async () => {
  const { system, anna } = await createCoveredSystem();
  const getCoverage = () => system.request(anna.token).get('/duty-coverage');
  const colleague = await system.addSignedInUser({ groupNames: ['ward'] });

  await getCoverage().expect(200, { soleGroupNames: ['ward'] });
  await system.connect(colleague);
  await getCoverage().expect(200, { soleGroupNames: [] });
});
