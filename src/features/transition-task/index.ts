export * from './model/transitionTask';
