import type { components } from './generated/schema';

export type ApiSchemas = components['schemas'];

export type AppFrame = ApiSchemas['AppFrame'];
export type ServerFrame = ApiSchemas['ServerFrame'];
export type ActionFrame = ApiSchemas['ActionFrame'];
export type ServerRole = ApiSchemas['ServerAddress']['role'];

/** The server's reasons to end a session. */
export type SessionRefusal = 'sessionRevoked' | 'licenceInvalid';

/** Why an address does not lead to a usable server. */
export type Diagnosis =
  | 'noNetwork'
  | 'captivePortal'
  | 'unreachable'
  | 'untrustedCertificate'
  | 'notKlaxaServer'
  | 'appTooOld';

export type ConnectionProblem = Diagnosis | SessionRefusal | 'otherSystem' | 'unconfirmedCleartext';
