export type * from './biometrics';
export type * from './clock';
export type * from './network';
export type * from './permissions';
export type * from './phone';
export type * from './services';
export type * from './storage';
