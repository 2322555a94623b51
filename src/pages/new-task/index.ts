export { NewTaskScreen } from './ui/NewTaskScreen';
