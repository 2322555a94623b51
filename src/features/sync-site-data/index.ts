export * from './model/siteDataSync';
