import type { Phone } from './Phone';

const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};
const DEFAULT_VARIANTS = Object.keys(VIEWPORTS).flatMap(size => [`${size}-dark`, `${size}-light`]);

// Springs and list measurement run on animation frames, and report no completion to the page.
const ANIMATION_DURATION_MS = 500;

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, in each size and colour scheme.
 * `VARIANTS=large-dark,small-light` limits them.
 */
export async function captureScreen({ page }: Phone, name: string) {
  const viewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const variant of process.env.VARIANTS?.split(',') ?? DEFAULT_VARIANTS) {
    const [size, colorScheme] = variant.split('-');
    await page.setViewportSize(VIEWPORTS[size]);
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'dark' : 'light' });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
  }
  await page.setViewportSize(viewport);
}
