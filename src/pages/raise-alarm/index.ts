export { RaiseAlarmScreen } from './ui/RaiseAlarmScreen';
