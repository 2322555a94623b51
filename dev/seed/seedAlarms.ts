import type { SeedContext } from './seedHospital';
import { SAMPLE_ALARMS } from './sampleAlarms';

// Fire, emergency and information alarms signal each recipient, so all of them have answered.
const RESPONDER_USERNAMES: [keyof typeof SAMPLE_ALARMS, string[]][] = [
  ['other', ['m.keller', 'b.okafor', 's.lindqvist', 'j.weber', 'a.costa', 't.novak']],
  ['it', ['j.weber']],
  ['video', ['a.costa']],
  ['bms', ['j.weber']],
  ['intrusion', ['a.costa']],
  ['lift', ['j.weber']],
  ['nurse', ['b.okafor']],
  ['emergency', ['a.costa', 'm.keller']],
  ['fire', ['a.costa', 'j.weber', 'b.okafor', 'm.keller']],
];

export async function seedAlarms({ installation, getColleague }: SeedContext): Promise<void> {
  for (const [type, usernames] of RESPONDER_USERNAMES) {
    const alarm = await installation.raiseAlarm(SAMPLE_ALARMS[type]);
    for (const username of usernames) await getColleague(username).respond(alarm, 'ack');
  }
}
