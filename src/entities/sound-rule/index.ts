export * from './model/resolveSound';
export * from './model/soundRulesSlice';
