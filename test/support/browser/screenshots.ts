import { LANGUAGES } from '@core/common/languages';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { z } from 'zod';

import { applyFontScale } from './font-scale';
import { findLayoutFaults } from './layout-faults';

const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
};
const LARGE_FONT_SCALE = 2;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SETTLE_INTERVAL_MS = 150;
const MAX_SETTLE_ATTEMPTS = 6;

const variantPartsSchema = z.tuple([z.enum(Object.keys(VIEWPORTS))], z.enum([...LANGUAGES, 'dark', 'large']));

/** Parses a name such as `390`, `tablet-dark` or `320-de-large`. */
function parseVariant(name) {
  const [size, ...modifiers] = variantPartsSchema.parse(name.split('-'));
  const isLarge = modifiers.includes('large');
  return {
    name,
    viewport: VIEWPORTS[size],
    language: LANGUAGES.find((language) => modifiers.includes(language)) ?? 'en',
    colorScheme: modifiers.includes('dark') ? 'dark' : 'light',
    fontScale: isLarge ? LARGE_FONT_SCALE : 1,
    // axe and full-resolution images are slow, and roles and colours do not depend on the size.
    isReferenceSize: size === '390' && !isLarge,
  };
}

/** Tests act in this variant, so that they find controls by their English names. */
const INTERACTION_VARIANT = parseVariant('390');
const VARIANTS = (process.env.TALLGRASS_VARIANTS ?? '390,390-dark').split(',').map(parseVariant);

/** The server renders the hosted page, so its language cannot change between variants. */
export const HOSTED_PAGE_LANGUAGE = VARIANTS[0].language;

async function applyVariant(page, { viewport, colorScheme, language, fontScale }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await page.evaluate((value) => window.setAppLanguage?.(value), language);
  // The resize event, which resets the font scale, is dispatched with the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await applyFontScale(page, fontScale);
}

/** Repeats the screenshot until two in a row are equal. A spinner never settles, hence the limit. */
async function saveSettledScreenshot(page, path, { fontScale, isReferenceSize }) {
  let previousImage;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    await applyFontScale(page, fontScale);
    const image = await page.screenshot({ path, scale: isReferenceSize ? 'device' : 'css' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function findAccessibilityViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    WCAG_TAGS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

/**
 * Saves `screenshots/<variant>/<name>.png` for each variant in `TALLGRASS_VARIANTS`. A layout fault or WCAG
 * violation fails the test at its end, so that its other screenshots are still taken.
 */
export async function captureScreen(page, name) {
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await saveSettledScreenshot(page, `screenshots/${variant.name}/${name}.png`, variant);
    const faults = await findLayoutFaults(page);
    if (variant.isReferenceSize) faults.push(...(await findAccessibilityViolations(page)));
    expect.soft(faults, `faults of ${variant.name}/${name}`).toEqual([]);
  }
  await applyVariant(page, INTERACTION_VARIANT);
}
