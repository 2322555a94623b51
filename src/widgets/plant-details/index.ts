export * from './ui/PlantDetails';
export * from './ui/ShelveRow';
