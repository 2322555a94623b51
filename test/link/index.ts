export * from './FaultProxy';
export * from './setUpTestBed';
export * from './TestBed';
