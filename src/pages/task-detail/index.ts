export { TaskDetailScreen } from './ui/TaskDetailScreen';
