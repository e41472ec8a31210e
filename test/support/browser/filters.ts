import { expect } from '@playwright/test';

import { getSheet } from './controls';

export function getFilterBar(page) {
  return page.getByRole('toolbar', { name: 'Filters', exact: true });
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
