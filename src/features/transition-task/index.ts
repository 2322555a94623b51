export * from './model/offerTaskRelease';
export * from './model/transitionTask';
