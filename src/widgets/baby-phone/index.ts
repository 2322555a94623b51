export * from './ui/BabyPhone';
