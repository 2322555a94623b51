export * from './ui/SoundCheckScreen';
export * from './ui/SoundRuleScreen';
export * from './ui/SoundsScreen';
