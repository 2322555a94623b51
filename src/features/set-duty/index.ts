export * from './model/setDuty';
