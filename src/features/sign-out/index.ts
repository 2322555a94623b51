export * from './model/signOut';
