export * from './model/controlCall';
export * from './model/startCall';
export * from './processes/startTelephony';
