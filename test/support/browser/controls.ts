import type { Locator, Page } from '@playwright/test';

/** Longer than a sheet's animation. */
const SETTLE_INTERVAL_MS = 400;

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Without `name`, whichever sheet is open. */
export function getSheet(page: Page, name?: string) {
  return page.getByRole('dialog', { name, exact: true });
}

/** A sheet that fits its content moves again when that is laid out, which makes a tap in progress miss. */
export async function waitForSheetToSettle(page: Page, name: string) {
  const heading = getSheet(page, name).getByRole('heading', { name, exact: true });
  const readTop = async () => (await heading.boundingBox())?.y;
  let previousTop;
  do {
    previousTop = await readTop();
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
  } while ((await readTop()) !== previousTop);
}

/** Opens the `Select` that is labelled `label` and picks the option whose name starts with `option`. */
export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}: ` }).tap();
  await getSheet(page, label)
    .getByRole('radio', { name: new RegExp(`^${option}`, 'i') })
    .tap();
}
