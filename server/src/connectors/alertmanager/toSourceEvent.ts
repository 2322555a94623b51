import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../api/types.js';
import type { SourceEvent } from '../sourceEvent.js';
import type { AlertmanagerConfig } from './schema.js';

type Alert = Schemas['AlertmanagerAlert'];

/** Identifies an alert from a sender that gives no fingerprint. */
function serialiseLabels({ labels }: Alert): string {
  return JSON.stringify(Object.entries(labels).sort(([left], [right]) => (left < right ? -1 : 1)));
}

export function toSourceEvent(config: AlertmanagerConfig, alert: Alert): SourceEvent {
  const { labels, annotations } = alert;
  const pointKey = alert.fingerprint || serialiseLabels(alert);
  if (alert.status === 'resolved') return { pointKey, condition: 'normal' };

  const name = labels.alertname || config.name;
  const texts = [annotations?.summary, annotations?.description].map(text => text?.trim());
  return {
    pointKey,
    condition: 'alarm',
    reportId: randomUUID(),
    description: {
      type: 'it',
      name,
      message: [...new Set(texts.filter(Boolean))].join('\n') || name,
      priority: new Map(Object.entries(config.priorities)).get(
        labels.severity?.toLowerCase() ?? '',
      ),
      location: config.locationLabels.map(labelName => labels[labelName]).find(Boolean),
      // The alert rule's `for` and `keep_firing_for` already provide the delays.
      offDelaySec: 0,
    },
  };
}
