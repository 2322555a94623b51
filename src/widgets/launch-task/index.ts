export * from './ui/AlarmTasks';
export * from './ui/NewTaskSheet';
export * from './ui/TemplateSheet';
