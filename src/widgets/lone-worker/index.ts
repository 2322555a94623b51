export * from './lib/useWorkerAction';
export * from './ui/BackgroundLocationRow';
export * from './ui/Countdown';
export * from './ui/GraceAlarm';
export * from './ui/LoneWorkerStrip';
export * from './ui/PositionRow';
export * from './ui/SosButton';
