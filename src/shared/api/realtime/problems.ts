import type { ConnectionProblem } from '../types';

const PROBLEMS_BY_PRECEDENCE: ConnectionProblem[] = [
  'noNetwork',
  'licenceInvalid',
  'sessionRevoked',
  'appTooOld',
  'captivePortal',
  'untrustedCertificate',
  'otherSystem',
  'notKlaxaServer',
  'unreachable',
  'unconfirmedCleartext',
];

/** Returns the problem that best explains why several addresses or servers failed. */
export function selectMainProblem(problems: (ConnectionProblem | undefined)[]): ConnectionProblem {
  return PROBLEMS_BY_PRECEDENCE.find(problem => problems.includes(problem)) ?? 'unreachable';
}
