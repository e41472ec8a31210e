import { expect } from '@playwright/test';

export function getFilterBar(page) {
  return page.getByRole('toolbar', { name: 'Filters', exact: true });
}

/** The open sheet, whose name changes with its page. */
export function getSheet(page) {
  return page.getByRole('dialog');
}

export function openFilterSheet(page) {
  return getFilterBar(page).getByRole('button', { name: 'Filters', exact: true }).tap();
}

export function pickValue(page, value) {
  return getSheet(page)
    .getByRole('checkbox', { name: new RegExp(`^${value}(,|$)`) })
    .tap();
}

export async function applyFilters(page) {
  await getSheet(page)
    .getByRole('button', { name: /^Apply/ })
    .tap();
  await expect(getSheet(page)).toBeHidden();
}
