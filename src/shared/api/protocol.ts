import type { ConnectionProblem, SessionRefusal } from './types';

export const PROTOCOL_VERSION = 1;

export function isSessionRefusal(problem: ConnectionProblem): problem is SessionRefusal {
  return problem === 'sessionRevoked' || problem === 'licenceInvalid';
}
