export { parseTaskResponse, startTaskNotifications } from './model/startTaskNotifications';
