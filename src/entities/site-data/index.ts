export * from './model/geography';
export * from './model/siteDataSlice';
