export * from './jsonRows';
export * from './migrateDatabase';
export * from './ownerCondition';
export * from './storedValues';
