export { TaskListScreen } from './ui/TaskListScreen';
