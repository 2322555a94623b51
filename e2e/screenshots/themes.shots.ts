import { seedHospital } from '../../dev/seed/seedHospital';
import { captureScreen, test } from '../support';

test('the further themes', async ({ installation, openPhone }) => {
  await seedHospital(installation);
  const phone = await openPhone('m.keller');
  for (const theme of ['phosphor', 'navy', 'paper'] as const) {
    await phone.updateSettings({ theme });
    await captureScreen(phone, `theme-${theme}`);
  }
});
