export * from './model/babyPhoneSlice';
export * from './model/noiseDetector';
