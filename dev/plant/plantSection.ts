import type { PanelSection } from '../panel/types';
import type { SimulatedPlant } from './SimulatedPlant';

export function createPlantSection(plant: SimulatedPlant): PanelSection {
  const commands = plant.description.commandNames.map(name => [name, () => plant.runCommand(name)]);
  return {
    title: 'Simulated plant',
    controls: {
      ...Object.fromEntries(commands),
      'Camera motion': () => plant.reportMotion(),
      'IT alert firing': () => plant.reportDiskAlert('firing'),
      'IT alert resolved': () => plant.reportDiskAlert('resolved'),
    },
  };
}
