export async function openMenu(page) {
  await page.getByRole('button', { name: 'Open menu' }).tap();
  const menu = page.getByRole('navigation', { name: 'Menu' });
  await menu.waitFor();
  return menu;
}

export async function openMenuItem(page, name) {
  const menu = await openMenu(page);
  await menu.getByRole('button', { name, exact: true }).tap();
  await menu.waitFor({ state: 'hidden' });
}

export async function signOut(page) {
  await openMenuItem(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
}
