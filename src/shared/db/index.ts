export * from './jsonRows';
export * from './migrateDatabase';
export * from './storedValues';
