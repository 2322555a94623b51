export { isAnsweredInApp, parseAlarmResponse } from './model/alarmNotification';
export { alarmsArrived, annunciationSlice } from './model/annunciationSlice';
export * from './model/selectors';
export * from './model/startAnnunciation';
export * from './model/thunks';
