export * from './model/signOut';
export * from './model/getSignOutImpact';
