import { readFile } from 'node:fs/promises';

import { getButton, getSheet, waitForSheetToSettle } from './controls';

/** Taps the KPI or bar in `scope` whose name matches `valueName`, then `action` in its tooltip. */
export async function runValueAction(scope, valueName, action) {
  await getButton(scope, valueName).tap();
  await getButton(scope.page().getByRole('tooltip'), action).tap();
}

export async function openShareSheet(page, title) {
  await getButton(page, `More actions: ${title}`).tap();
  await getButton(getSheet(page, title), 'Share').tap();
  await waitForSheetToSettle(page, 'Share');
}

export async function closeSheet(page, title) {
  await getButton(getSheet(page, title), 'Close').last().tap();
  await page.locator(`[role=dialog][aria-label="${title}"]`).waitFor({ state: 'detached' });
}

/** Taps `button` and returns the file that the browser downloads. */
export async function downloadFile(button) {
  const downloadPromise = button.page().waitForEvent('download');
  await button.tap();
  const download = await downloadPromise;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
