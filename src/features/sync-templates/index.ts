export * from './model/startTemplateSync';
