export * from './model/startRecordSync';
export * from './model/startWifiFallback';
