import type { TFunction } from 'i18next';
import type { Refusal } from './refusalsSlice';

const EXPLAINED_CODES = [
  'taskTaken',
  'taskClosed',
  'taskNotFound',
  'alarmNotFound',
  'alarmCleared',
  'notResponder',
  'resolveNotAllowed',
  'commentRequired',
  'invalidTransition',
  'notRecipient',
  'verificationRequired',
  'templateNotFound',
  'raiseNotAllowed',
] as const;

export function describeRefusal(t: TFunction, { kind, code, subject, holderName, texts }: Refusal) {
  const cause = EXPLAINED_CODES.find(candidate => candidate === code) ?? 'other';
  const isTaken = cause === 'taskTaken' && holderName !== undefined;
  const paragraphs = [
    subject,
    t(`refusals.cause.${cause}`),
    kind === 'launch' && t('refusals.draftKept'),
    kind === 'raise' && t('tasks.raise.useAnotherWay'),
    texts.length > 0 && t('refusals.textKept', { text: texts.join('\n') }),
  ];
  return {
    title: isTaken ? t('tasks.heldBy', { name: holderName }) : t(`refusals.title.${kind}`),
    message: paragraphs.filter(Boolean).join('\n\n'),
  };
}
