export * from './model/describeRefusal';
export * from './model/refusalsSlice';
export * from './model/startRefusalReports';
