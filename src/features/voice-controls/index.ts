export * from './ui/ParticipantList';
export * from './ui/SessionFailure';
export * from './ui/SessionNotice';
export * from './ui/SpeakerButton';
export * from './ui/TalkButton';
