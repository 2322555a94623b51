import type { TFunction } from 'i18next';
import { formatTimer } from '../../../shared/lib';
import type { IconName } from '../../../shared/ui';
import { getCallOutcome, getTalkDurationMs } from './rules';
import type { Call, CallRecord, PartyKind } from './types';

const KIND_ICONS: Partial<Record<PartyKind, IconName>> = { bedTerminal: 'bed', lift: 'lift' };

/** `undefined` if the party is shown by the initials of its name. */
export function getPartyIcon({
  kind,
  name,
}: Pick<CallRecord, 'kind' | 'name'>): IconName | undefined {
  const hasInitial = name !== undefined && !/^[\s\d+(*#]/.test(name);
  return (kind && KIND_ICONS[kind]) ?? (hasInitial ? undefined : 'phone');
}

export function getPartyName(t: TFunction, record: CallRecord): string {
  return record.name ?? (record.displayNumber || t('calls.withheldNumber'));
}

/** `Bedside terminal · 2104`, without the number if that already serves as the name. */
export function describeParty(t: TFunction, record: CallRecord): string {
  const category = record.isInternal
    ? t(`calls.kind.${record.kind ?? 'service'}`)
    : t('calls.route.external');
  return record.name && record.displayNumber ? `${category} · ${record.displayNumber}` : category;
}

function describeEnd(t: TFunction, call: Call): string {
  if (call.endReason === 'microphoneUnavailable') return t('calls.ended.microphoneUnavailable');
  const outcome = getCallOutcome(call);
  if (outcome !== 'answered') return t(`calls.outcome.${outcome}`);
  return t(
    call.endReason === 'noConnection' ? 'calls.ended.connectionLost' : 'calls.ended.normally',
  );
}

export function describeCallStatus(t: TFunction, call: Call): string {
  if (call.phase === 'ended') return describeEnd(t, call);
  if (call.phase !== 'connected') return t(`calls.phase.${call.phase}`);
  if (call.isHeld) return t('calls.phase.held');
  if (call.isHeldByRemote) return t('calls.phase.heldByRemote');
  return t(call.isMuted ? 'calls.phase.muted' : 'calls.phase.connected');
}

/** `undefined` for a call that has not been connected. */
export function formatCallTimer(record: CallRecord, nowMs?: number): string | undefined {
  if (record.connectedAtMs === undefined) return undefined;
  return formatTimer(getTalkDurationMs(record, nowMs), 2);
}
