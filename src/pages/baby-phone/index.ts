export * from './ui/BabyPhoneScreen';
