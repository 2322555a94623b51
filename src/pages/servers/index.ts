export * from './ui/ServerEditorScreen';
export * from './ui/ServersScreen';
