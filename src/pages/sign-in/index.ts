export * from './ui/SignInScreen';
