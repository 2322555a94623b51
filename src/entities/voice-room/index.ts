export * from './lib/FloorControl';
export * from './lib/RoomConnection';
export * from './model/participantActivity';
export type * from './model/types';
export * from './model/voiceSlice';
