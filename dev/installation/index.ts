export * from './buildServer';
export * from './Colleague';
export * from './database';
export * from './Installation';
export * from './ports';
export * from './ServerCli';
export * from './siteFile';
