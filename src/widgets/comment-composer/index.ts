export * from './ui/CommentComposer';
export * from './ui/DraftField';
export * from './ui/UnsentDraftNotice';
