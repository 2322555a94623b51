export * from './model/useSetupLinks';
