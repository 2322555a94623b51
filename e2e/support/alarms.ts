import type { Installation } from '../../dev/installation';
import { SAMPLE_ALARMS } from '../../dev/seed/sampleAlarms';
import type { Phone } from './Phone';

/** A nurse call for Ward 3 whose priority is too low for the incoming alarm screen. */
export const ROUTINE_CALL = { ...SAMPLE_ALARMS.nurse, priority: 3 };

export async function getTimelineEntries(
  installation: Installation,
  alarmId: string,
  type: string,
) {
  const { timeline } = await installation.getAlarm(alarmId);
  return timeline.filter(entry => entry.type === type);
}

export function getLastSound({ page }: Phone) {
  return page.evaluate(() => window.klaxa.device.alarmPlayer.playedSounds.at(-1));
}
