export * from './model/signIn';
export * from './model/signInInput';
