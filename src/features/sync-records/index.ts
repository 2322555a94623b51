export * from './model/startRecordSync';
