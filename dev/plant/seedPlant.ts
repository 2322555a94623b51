import { Colleague, type Installation } from '../installation';
import type { SimulatedPlant } from './SimulatedPlant';

/** The fridge's last hour, in steps of 5 minutes. */
const FRIDGE_TEMPERATURES = [4.4, 4.8, 4.2, 4.6, 5.1, 5.7, 6.4, 7.2, 8.3, 8.7, 9, 9.2];

/** Lets the vaccine fridge warm up over Modbus, and has the technician answer. */
export async function seedPlant(installation: Installation, plant: SimulatedPlant): Promise<void> {
  const technician = await Colleague.signIn(installation, 'j.weber');
  const [frame] = await Promise.all([
    technician.waitForFrame(({ type }) => type === 'alarm.new'),
    plant.runCommand('Fridge warm'),
  ]);
  if (frame.type === 'alarm.new') {
    await installation.query(
      `WITH deleted AS (DELETE FROM point_samples WHERE point_id = $1 AND value < 9)
       INSERT INTO point_samples (point_id, sampled_at, value)
       SELECT $1, now() - interval '64 minutes' + position * interval '5 minutes', value
       FROM unnest($2::float[]) WITH ORDINALITY AS sample (value, position)`,
      [frame.alarm.details?.plant?.pointId, FRIDGE_TEMPERATURES],
    );
    await technician.respond(frame.alarm, 'ack');
  }
  technician.disconnect();
}
