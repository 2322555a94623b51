import type { Mail } from '../mail/outbox.js';
import type { TaskRecord } from './taskRecord.js';

/** "2027-01-10 19:51 UTC". The server does not know the site's time zone. */
function formatMailTime(isoTime: string): string {
  return `${isoTime.slice(0, 10)} ${isoTime.slice(11, 16)} UTC`;
}

export function composeManagerMail(
  siteName: string,
  task: TaskRecord,
  comment: string,
): Omit<Mail, 'to'> {
  const outcome = task.state === 'closedPositive' ? 'closed positive' : 'closed negative';
  return {
    subject: `${siteName}: task ${outcome}: ${task.title}`,
    text: [
      `${task.holder?.name} asked that you be told: this task was ${outcome}.`,
      '',
      `Task: ${task.title}`,
      `Location: ${task.location}`,
      `Comment: ${comment.trim()}`,
      `Photos so far: ${task.photoCount}`,
      `Created: ${formatMailTime(task.createdAt)} by ${task.source}`,
      `Closed: ${formatMailTime(task.closedAt ?? task.updatedAt)}`,
      `Task ID: ${task.id}`,
      '',
      task.description,
    ].join('\n'),
  };
}
