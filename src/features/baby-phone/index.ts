export * from './model/selectParentProblem';
export * from './model/startBabyPhone';
export { loadBabyPhonePairing } from './model/startParentProcess';
export * from './model/thunks';
