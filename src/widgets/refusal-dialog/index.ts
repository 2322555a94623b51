export * from './ui/RecordRefusalDialog';
