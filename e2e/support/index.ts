export { expect } from '@playwright/test';
export { SAMPLE_ALARMS } from '../../dev/seed/sampleAlarms';
export * from './alarms';
export * from './captureScreen';
export * from './fixtures';
export * from './Phone';
export * from './testInstallation';
