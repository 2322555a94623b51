import type { CallEndReason } from '../device';

const STATUS_CODE_REASONS: Record<number, CallEndReason> = {
  403: 'declined',
  404: 'unknownNumber',
  408: 'noAnswer',
  410: 'unknownNumber',
  480: 'noAnswer',
  484: 'unknownNumber',
  485: 'unknownNumber',
  486: 'busy',
  487: 'noAnswer',
  600: 'busy',
  603: 'declined',
  604: 'unknownNumber',
};

const CAUSE_REASONS: Record<string, CallEndReason> = {
  Terminated: 'remoteHungUp',
  Canceled: 'remoteHungUp',
  // 481 to a re-INVITE: the peer hung up while the socket was down.
  'Dialog Error': 'remoteHungUp',
  'No Answer': 'noAnswer',
  Expires: 'noAnswer',
};

export interface SessionEnd {
  /** One of JsSIP's `causes`. */
  cause: string;
  /** The SIP request or response that ended the session, if there is one. */
  message: { status_code?: number; getHeader(name: string): string | undefined } | string | null;
}

export function getEndReason({ cause, message }: SessionEnd): CallEndReason {
  if (message && typeof message === 'object') {
    if (message.status_code) return STATUS_CODE_REASONS[message.status_code] ?? 'noConnection';
    // RFC 3326: a forking proxy cancels the other branches with the status of the one that answered.
    const isAnsweredElsewhere = /SIP\s*;\s*cause=200/i.test(message.getHeader('Reason') ?? '');
    if (cause === 'Canceled' && isAnsweredElsewhere) return 'answeredElsewhere';
  }
  return CAUSE_REASONS[cause] ?? 'noConnection';
}
