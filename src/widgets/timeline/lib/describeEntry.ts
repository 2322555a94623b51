import type { TFunction } from 'i18next';
import type { ApiSchemas } from '../../../shared/api';
import { formatLogTime } from '../../../shared/i18n';
import { describeCall } from './describeCall';

type TimelineEntry = ApiSchemas['TimelineEntry'];

/** A shorter delay between an action and its arrival at the server is not worth showing. */
const LATE_ARRIVAL_MS = 10_000;

function describeEvent(t: TFunction, entry: TimelineEntry): string {
  const name = entry.user?.name ?? '';
  switch (entry.type) {
    case 'delivered':
    case 'undelivered':
      return t(`alarms.timeline.${entry.type}`, { count: entry.userCount ?? 1 });
    case 'escalated':
      return entry.groupNames?.length
        ? t('alarms.timeline.escalatedTo', { groups: entry.groupNames.join(', ') })
        : t('alarms.timeline.escalated');
    case 'cleared':
      if (entry.cause === 'shelved') return t('building.shelving.timelineEntry', { name });
      return entry.user ? t('alarms.timeline.resolved', { name }) : t('alarms.timeline.cleared');
    case 'callStarted':
    case 'callEnded':
      return describeCall(t, name, entry.call);
    case 'photoAdded':
      return t(entry.user ? 'tasks.timeline.photoAdded' : 'tasks.timeline.snapshotAdded', { name });
    case 'taskCreated':
      return t(entry.user ? 'tasks.timeline.taskLaunched' : 'tasks.timeline.taskCreated', { name });
    case 'accepted':
    case 'started':
    case 'suspended':
    case 'continued':
    case 'released':
    case 'closedPositive':
    case 'closedNegative':
    case 'rejectedByAll':
    case 'overdue':
    case 'managerNotified':
      return t(`tasks.timeline.${entry.type}`, { name });
    case 'commented':
      return name;
    default:
      return t(`alarms.timeline.${entry.type}`, { name });
  }
}

/** One line of a timeline, without its time and without the user's own words. */
export function describeEntry(t: TFunction, entry: TimelineEntry): string {
  const { cause, occurredAt, recordedAt } = entry;
  const parts = [describeEvent(t, entry)];
  if (cause && cause !== 'resolved' && cause !== 'shelved')
    parts.push(t(`alarms.timeline.cause.${cause}`));
  if (recordedAt && Date.parse(recordedAt) - Date.parse(occurredAt) >= LATE_ARRIVAL_MS) {
    parts.push(t('alarms.timeline.recordedAt', { time: formatLogTime(recordedAt) }));
  }
  return parts.join(' · ');
}
