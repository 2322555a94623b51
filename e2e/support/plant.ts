import { SimulatedPlant } from '../../dev/plant/SimulatedPlant';
import { test } from './fixtures';

/** Adds the simulated plant, with its connectors applied to the installation. */
export const plantTest = test.extend<{ plant: SimulatedPlant }>({
  plant: async ({ installation }, provide) => {
    const plant = await SimulatedPlant.start(installation);
    await installation.applySite(plant.siteSections);
    await provide(plant);
    await installation.stop();
    plant.stop();
  },
});
