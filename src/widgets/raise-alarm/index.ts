export * from './ui/RaiseAlarmButton';
export * from './ui/RaisedAlarmStatus';
