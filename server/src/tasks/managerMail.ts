import type { Mail } from '../mail/outbox.js';
import type { TaskRecord } from './taskRecord.js';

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
      `Created: ${task.createdAt} by ${task.source}`,
      `Closed: ${task.closedAt}`,
      `Task ID: ${task.id}`,
      '',
      task.description,
    ].join('\n'),
  };
}
