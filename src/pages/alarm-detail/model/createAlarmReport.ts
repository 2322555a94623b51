import { format } from 'date-fns/format';
import type { i18n } from 'i18next';
import { getAlarmLocation, getAlarmMessage, type Alarm } from '../../../entities/alarm';
import { formatDate, formatLogTime } from '../../../shared/i18n';
import { describeEntry, type TimelineRow } from '../../../widgets/timeline';
import { getAlarmSource } from './getAlarmSource';

export interface ReportContent {
  alarm: Alarm;
  entries: readonly TimelineRow[];
  /** Whether `entries` may lack some of the server's. */
  isIncomplete: boolean;
}

/** Continuation lines are indented, so that a comment cannot pass for a timeline entry. */
const indentText = (text: string) => text.replace(/\r\n|[\r\n\u2028\u2029]/g, '\n    ');

function listTimelineLines({ t, language }: i18n, entries: readonly TimelineRow[]): string[] {
  const dates = entries.map(entry => formatDate(language, entry.occurredAt));
  return entries.flatMap((entry, index) => {
    const event = [describeEntry(t, entry), entry.text].filter(Boolean).join(': ');
    const suffix = entry.isPendingSync ? ` · ${t('common.pendingSync')}` : '';
    const line = `[${formatLogTime(entry.occurredAt)}] ${indentText(event)}${suffix}`;
    return dates[index] === dates[index - 1] ? [line] : [`── ${dates[index]} ──`, line];
  });
}

export function createAlarmReport(translator: i18n, title: string, content: ReportContent): string {
  const { t } = translator;
  const { alarm, entries, isIncomplete } = content;
  const { type, level, priority, createdAt } = alarm;
  const paragraphs = [
    [title],
    [
      indentText(getAlarmMessage(translator, alarm)),
      indentText(getAlarmLocation(t, alarm)),
      t('history.report.classification', { type: t(`alarms.type.${type}`), level, priority }),
      t('history.report.source', { source: getAlarmSource(t, alarm) }),
    ],
    listTimelineLines(translator, entries),
    [
      t('history.report.timeZone', { offset: format(createdAt, 'xxx') }),
      isIncomplete && t('history.report.incomplete'),
    ],
  ];
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}
