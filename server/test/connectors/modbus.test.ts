import { describe, expect, it } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/plant/loopback.js';
import { startModbusDevice } from '../../dev/plant/modbusDevice.js';
import { createPlantSystem, isActive, isCleared, startForTest } from '../support/plantSystem.js';

const FRIDGE = {
  name: 'Fridge',
  table: 'holdingRegister',
  address: 4,
  dataType: 'int16',
  scale: 0.1,
  unit: '°C',
  highLimit: 8,
  deadband: 1,
  offDelaySec: 0,
} as const;
const SMOKE = { name: 'Smoke', table: 'coil', address: 500, type: 'fire', priority: 1 } as const;

async function createModbusSystem(
  dampers: { name: string; table: 'coil'; address: number }[] = [],
) {
  const device = await startForTest(startModbusDevice());
  const plant = await createPlantSystem({
    name: 'Controller',
    protocol: 'modbus',
    host: LOOPBACK_HOST,
    port: device.port,
    pollIntervalSec: 0.1,
    points: [FRIDGE, SMOKE, ...dampers],
  });
  return { ...plant, device };
}

describe('Modbus connector', () => {
  it('raises an alarm above the limit and clears it below the deadband', async () => {
    const { device, waitForAlarm } = await createModbusSystem();

    device.setRegister(4, 94);
    expect((await waitForAlarm()).message).toBe('Fridge above 8 °C');
    device.setRegister(4, 75);
    expect((await waitForAlarm(alarm => alarm.details?.plant?.value === 7.5)).state).toBe('new');
    device.setRegister(4, 69);
    expect((await waitForAlarm(isCleared)).repeatCount).toBe(0);
  });

  it('raises an alarm for a silent device, and clears it when the device returns', async () => {
    const { device, waitForAlarm, waitForPoint, expireDeadline, listAlarms } =
      await createModbusSystem();
    await waitForPoint(`key = 'Fridge'`);

    device.setPluggedIn(false);
    await expect.poll(() => expireDeadline('silence_due_at').then(listAlarms)).toHaveLength(1);
    expect(await waitForAlarm()).toMatchObject({
      message: 'No connection to Controller',
      priority: 2,
    });
    device.setPluggedIn(true);

    await waitForAlarm(isCleared);
  });

  it('delivers a fire alarm ahead of the rest of a flood of 500', async () => {
    const dampers = Array.from({ length: 500 }, (_, address) => ({
      name: `Damper ${address}`,
      table: 'coil' as const,
      address,
    }));
    const { device, waitForAlarm, listAlarms } = await createModbusSystem(dampers);
    dampers.forEach(({ address }) => device.setCoil(address, true));
    await waitForAlarm();

    device.setCoil(SMOKE.address, true);

    await expect.poll(() => listAlarms().length, { timeout: 100_000 }).toBe(501);
    expect(listAlarms().findIndex(alarm => alarm.type === 'fire')).toBeLessThan(500);
  }, 120_000);

  it('continues on the standby without a duplicate alarm', async () => {
    const { system, device, technician, waitForAlarm } = await createModbusSystem();
    device.setRegister(4, 94);
    const { id } = await waitForAlarm();
    const client = await system.connect(technician, { server: await system.startServer() });

    await system.stopServer();
    device.setRegister(4, 101);

    const alarm = await client.waitForAlarm(id, ({ details }) => details?.plant?.value === 10.1);
    expect(alarm.repeatCount).toBe(0);
    expect((await system.db.query('SELECT FROM alarms')).rowCount).toBe(1);
  });

  it('disconnects from the device when another server holds the lease', async () => {
    const { system, device, waitForPoint, listAlarms } = await createModbusSystem();
    await waitForPoint(`key = 'Fridge'`);

    await system.db.query(
      `UPDATE connector_leases SET holder_id = gen_random_uuid(), expires_at = 'infinity'`,
    );
    device.setRegister(4, 94);

    await expect.poll(() => device.sockets.size).toBe(0);
    await system.flushDelivery();
    expect(listAlarms()).toEqual([]);
  });

  it('clears the alarms of a connector that leaves the site file', async () => {
    const { system, device, waitForAlarm, listAlarms } = await createModbusSystem();
    device.setRegister(4, 94);
    await waitForAlarm();

    await system.applySite();

    await expect.poll(() => listAlarms().filter(isActive)).toEqual([]);
  });
});
