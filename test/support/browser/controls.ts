import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Without `name`, whichever sheet is open. */
export function getSheet(page: Page, name?: string) {
  return page.getByRole('dialog', { name, exact: true });
}

/** Opens the `Select` that is labelled `label` and picks the option whose name starts with `option`. */
export async function selectOption(page: Page, label: string, option: string) {
  await page.getByRole('button', { name: `${label}: ` }).tap();
  await getSheet(page, label)
    .getByRole('radio', { name: new RegExp(`^${option}`, 'i') })
    .tap();
}
