export * from './ui/ShelvedPointsScreen';
