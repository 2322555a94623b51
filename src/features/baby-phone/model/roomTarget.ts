import type { MonitorReference } from '../../../entities/baby-monitor';
import type { RoomTarget } from '../../../entities/voice-room';

/** The voice room in which parents listen in. */
export function getRoomTarget({ systemId, monitor }: MonitorReference): RoomTarget {
  return { systemId, kind: 'babyPhone', subjectId: monitor.id, title: monitor.location };
}
