export * from './model/getCoverageWarning';
export * from './model/setDuty';
