export { countFailedChecks, type ReadinessCheck } from './model/readinessChecks';
export * from './model/sendTestAlarm';
export * from './model/showReadinessOnce';
export * from './model/startReadinessReports';
export * from './model/useReadiness';
