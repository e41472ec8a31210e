import { expect } from '@playwright/test';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';

test.describe('settings', { tag: '@settings' }, () => {
  test('language, appearance and cache limit apply at once and survive a restart', async ({ page, team }) => {
    await openApp(page, team.viewer, { path: '/settings' });

    for (const name of ['Dark', '10 MB', 'Deutsch']) await page.getByRole('radio', { name }).tap();
    await expect(page.getByRole('heading', { name: 'Einstellungen' })).toHaveCSS(
      'color',
      'rgb(217, 217, 217)',
    );

    await page.reload();
    for (const name of ['Dunkel', '10 MB', 'Deutsch'])
      await expect(page.getByRole('radio', { name })).toBeChecked();
  });

  test.describe('on a Spanish device', () => {
    test.use({ locale: 'es-ES' });

    test('the app and the hosted page start in Spanish', async ({ page }) => {
      await page.goto('/');

      const [hostedPage] = await Promise.all([
        page.waitForEvent('popup'),
        page.getByRole('button', { name: 'Iniciar sesión' }).tap(),
      ]);

      await expect(hostedPage.locator('html')).toHaveAttribute('lang', 'es');
    });
  });
});
