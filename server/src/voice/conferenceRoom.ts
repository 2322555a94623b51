import type { NewAlarm } from '../alarms/alarmRecord.js';
import { findPolicyName } from '../escalation/routing.js';
import type { Site } from '../site/siteSchema.js';

/** Fire alarms under one policy share a room, unless the source names one. */
export function addConferenceRoom(site: Site, input: NewAlarm): NewAlarm {
  if (input.type !== 'fire' || input.conferenceRoom?.trim()) return input;
  return { ...input, conferenceRoom: `policy:${findPolicyName(site, input)}` };
}
