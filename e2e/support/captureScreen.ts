import type { ElementHandle, Locator, Page } from '@playwright/test';
import { rm, writeFile } from 'node:fs/promises';
import { LANGUAGES, type Language } from '../../src/shared/i18n/languages';
import { findLayoutFaults } from './findLayoutFaults';
import type { Phone } from './Phone';

const VIEWPORTS = {
  large: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
  portrait: { width: 768, height: 1024 },
};
const DEFAULT_VARIANTS = ['large', 'small', 'tablet'].flatMap(size => [
  `${size}-dark`,
  `${size}-light`,
]);
const VARIANTS = process.env.VARIANTS?.split(',') ?? DEFAULT_VARIANTS;
const DEFAULT_TEXT_OPTIONS = { language: 'en', fontScale: 1 } as const;

// Springs and list measurement run on animation frames, and report no completion to the page.
const ANIMATION_DURATION_MS = 700;

async function setTextOptions(page: Page, options: { language: Language; fontScale: number }) {
  await page.evaluate(async ({ language, fontScale }) => {
    await window.klaxa.setLanguage(language);
    window.klaxa.setFontScale(fontScale);
  }, options);
}

function getLanguage(variant: string): Language {
  return LANGUAGES.find(language => variant.split('-').includes(language)) ?? 'en';
}

/** `variant` is `<size>-<dark|light>[-<language>][-<font scale in percent>]`. */
async function applyVariant(page: Page, variant: string) {
  const [size, colorScheme, ...options] = variant.split('-');
  await page.setViewportSize(VIEWPORTS[size]);
  await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'dark' : 'light' });
  // Chromium reports the colour scheme with the next frame, which an idle page does not draw.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await setTextOptions(page, {
    language: getLanguage(variant),
    fontScale: (options.map(Number).find(Number.isFinite) ?? 100) / 100,
  });
}

async function saveScreenshot(page: Page, variant: string, name: string, target?: ElementHandle) {
  const pathPrefix = `screenshots/${variant}/${name}`;
  await page.mouse.move(0, 0);
  await applyVariant(page, variant);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await target?.evaluate((element: Element) => element.scrollIntoView({ block: 'center' }));
  await page.screenshot({ path: `${pathPrefix}.png` });
  const faults = await page.evaluate(findLayoutFaults);
  if (faults.length > 0) await writeFile(`${pathPrefix}.txt`, `${faults.join('\n')}\n`);
  else await rm(`${pathPrefix}.txt`, { force: true });
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, in each size and colour scheme,
 * and its layout faults, if any, as <name>.txt. `VARIANTS=small-light-de,small-dark-200` selects others.
 * `target` is scrolled into view in each variant.
 */
export async function captureScreen({ page }: Phone, name: string, target?: Locator) {
  const viewport = page.viewportSize();
  const targetElement = await target?.elementHandle();
  for (const variant of VARIANTS) await saveScreenshot(page, variant, name, targetElement);
  await setTextOptions(page, DEFAULT_TEXT_OPTIONS);
  await page.setViewportSize(viewport);
  // Leaving the tablet width remounts a detail and presents its sheet again.
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** A dialog keeps the language that it opened in, so `trigger` reopens it for each variant. */
export async function captureDialog({ page }: Phone, name: string, trigger: Locator) {
  const viewport = page.viewportSize();
  const cancelButton = page.getByRole('alertdialog').getByRole('button').first();
  for (const variant of VARIANTS) {
    // `trigger` matches English text, so it is resolved before the language changes.
    const triggerElement = await trigger.elementHandle();
    await setTextOptions(page, { ...DEFAULT_TEXT_OPTIONS, language: getLanguage(variant) });
    await triggerElement.click();
    await cancelButton.waitFor();
    await saveScreenshot(page, variant, name);
    await setTextOptions(page, DEFAULT_TEXT_OPTIONS);
    await page.setViewportSize(viewport);
    await cancelButton.click();
  }
}

/** A banner hides before all variants are saved, so `showBanner` runs for each of them. */
export async function captureBanner(
  { page }: Phone,
  name: string,
  showBanner: () => Promise<unknown>,
) {
  const viewport = page.viewportSize();
  const banner = page.getByRole('alert');
  for (const variant of VARIANTS) {
    await showBanner();
    await banner.waitFor();
    await saveScreenshot(page, variant, name);
    await banner.waitFor({ state: 'hidden' });
  }
  await setTextOptions(page, DEFAULT_TEXT_OPTIONS);
  await page.setViewportSize(viewport);
}

/** A banner stays for a few seconds, and would cover the header in the first variants. */
export async function waitUntilBannerHidden({ page }: Phone) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
}
