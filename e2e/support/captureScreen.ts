import type { Page } from '@playwright/test';
import { rm, writeFile } from 'node:fs/promises';
import { LANGUAGES, type Language } from '../../src/shared/i18n/languages';
import { findLayoutFaults } from './findLayoutFaults';
import type { Phone } from './Phone';

const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};
const DEFAULT_VARIANTS = Object.keys(VIEWPORTS).flatMap(size => [`${size}-dark`, `${size}-light`]);

// Springs and list measurement run on animation frames, and report no completion to the page.
const ANIMATION_DURATION_MS = 500;

async function setTextOptions(page: Page, options: { language: Language; fontScale: number }) {
  await page.evaluate(async ({ language, fontScale }) => {
    await window.klaxa.setLanguage(language);
    window.klaxa.setFontScale(fontScale);
  }, options);
}

/** `variant` is `<size>-<dark|light>[-<language>][-<font scale in percent>]`. */
async function applyVariant(page: Page, variant: string) {
  const [size, colorScheme, ...options] = variant.split('-');
  await page.setViewportSize(VIEWPORTS[size]);
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'dark' : 'light' });
  await setTextOptions(page, {
    language: LANGUAGES.find(language => options.includes(language)) ?? 'en',
    fontScale: (options.map(Number).find(Number.isFinite) ?? 100) / 100,
  });
}

/** At the tablet width a detail screen moves into the side pane, which closes its sheet. */
async function hasSheetOverDetail(page: Page): Promise<boolean> {
  const routeName = await page.evaluate(
    () => window.klaxa.runtime.store.getState().navigation.currentRouteName,
  );
  return routeName?.endsWith('Detail') && (await page.getByRole('dialog').count()) > 0;
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, in each size and colour scheme,
 * and its layout faults, if any, as <name>.txt. `VARIANTS=small-light-de,small-dark-200` selects others.
 */
export async function captureScreen({ page }: Phone, name: string) {
  const viewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const variant of process.env.VARIANTS?.split(',') ?? DEFAULT_VARIANTS) {
    if (variant.startsWith('tablet') && (await hasSheetOverDetail(page))) continue;
    const pathPrefix = `screenshots/${variant}/${name}`;
    await applyVariant(page, variant);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${pathPrefix}.png` });
    const faults = await page.evaluate(findLayoutFaults);
    if (faults.length > 0) await writeFile(`${pathPrefix}.txt`, `${faults.join('\n')}\n`);
    else await rm(`${pathPrefix}.txt`, { force: true });
  }
  await setTextOptions(page, { language: 'en', fontScale: 1 });
  await page.setViewportSize(viewport);
}
