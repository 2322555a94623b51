export { createProblemReply, STAND_IN_PIN } from './handleHttpRequest';
export * from './signInToStandIn';
export * from './StandInServer';
export * from './StandInSystem';
