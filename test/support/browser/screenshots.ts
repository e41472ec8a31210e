import { LANGUAGES } from '@core/languages';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { z } from 'zod';

const VIEWPORTS = {
  320: { width: 320, height: 568 },
  390: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const SETTLE_INTERVAL_MS = 200;
const MAX_SETTLE_ATTEMPTS = 5;

const { TALLGRASS_WIDTH: width, TALLGRASS_LANGUAGE: language } = z
  .object({
    TALLGRASS_WIDTH: z.enum(Object.keys(VIEWPORTS)).default('390'),
    TALLGRASS_LANGUAGE: z.enum(LANGUAGES).default('en'),
  })
  .parse(process.env);

export const SCREENSHOT_VIEWPORT = VIEWPORTS[width];
export const SCREENSHOT_LANGUAGE = language;

/** Repeats the screenshot until two in a row are equal. A spinner never settles, hence the limit. */
async function saveSettledScreenshot(page, path) {
  let previousImage;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path });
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

function setAppLanguage(page, appLanguage) {
  return page.evaluate((value) => window.setAppLanguage?.(value), appLanguage);
}

/**
 * Saves `screenshots/<width>-<language>/<name>.{light,dark}.png`. A WCAG violation fails the test at its
 * end, so that its other screenshots are still taken.
 */
export async function captureScreen(page, name) {
  await setAppLanguage(page, language);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveSettledScreenshot(page, `screenshots/${width}-${language}/${name}.${colorScheme}.png`);
    expect
      .soft(await findAccessibilityViolations(page), `accessibility of ${name} (${colorScheme})`)
      .toEqual([]);
  }
  await setAppLanguage(page, 'en');
}
