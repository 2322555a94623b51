export * from './model/launchTask';
