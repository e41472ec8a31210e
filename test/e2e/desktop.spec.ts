import { generateOrders, ORDER_FIELDS } from '@dev/sample/orders';
import { expect } from '@playwright/test';
import { getButton, getSheet } from '@test/support/browser/controls';
import { createKpiDashboard } from '@test/support/browser/editor';
import { getFilterBar } from '@test/support/browser/filters';
import { test } from '@test/support/browser/fixtures';
import { getCard } from '@test/support/browser/portal';
import { openApp } from '@test/support/browser/sign-in';
import { getTile } from '@test/support/browser/widgets';
import { createDashboard, createDataset } from '@test/support/content';

const PRESS_DURATION_MS = 800;

async function dragWithMouse(locator, { position, x = 0, y = 0 }) {
  const page = locator.page();
  await locator.hover({ position });
  const box = await locator.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(PRESS_DURATION_MS);
  await page.mouse.move(box.x + position.x + x, box.y + position.y + y, { steps: 20 });
  await page.mouse.up();
}

test.describe('a desktop browser with a mouse', { tag: '@desktop' }, () => {
  test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false, isMobile: false });

  test('a dashboard is explored', async ({ page, team: { analyst, workspaceId } }) => {
    const rows = generateOrders({ rowCount: 300 });
    const datasetId = await createDataset(analyst, workspaceId, { fields: ORDER_FIELDS, rows });
    const widget = {
      type: 'bar',
      title: 'Channels',
      dimension: 'Channel',
      measure: 'Amount',
      aggregation: 'sum',
    };
    await createDashboard(analyst, workspaceId, { widgets: [{ ...widget, datasetId }] });
    await openApp(page, analyst);
    await getCard(page, 'Sales').click();

    await test.step('the content is a centred column', async () => {
      const { x, width } = await getTile(page, 'Channels').boundingBox();
      expect(width).toBeLessThanOrEqual(960);
      expect(x + width / 2).toBe(720);
    });

    await test.step('holding a bar drills down', async () => {
      await page.getByRole('button', { name: /^Online: / }).click({ delay: PRESS_DURATION_MS });
      await expect(getFilterBar(page)).toContainText('Channel: Online');
    });

    await test.step('dragging a slider sets a bound', async () => {
      await getButton(getFilterBar(page), 'Filters').click();
      await dragWithMouse(page.getByRole('slider', { name: 'Amount from' }), {
        position: { x: 10, y: 22 },
        x: 120,
      });
      await expect(page.getByRole('textbox', { name: 'Amount from' })).toHaveValue(/\d/);
    });

    await test.step('the wheel scrolls the filter sheet', async () => {
      const lastField = getSheet(page).getByRole('group').filter({ hasNotText: 'Find a field' }).last();
      await expect(lastField).not.toBeInViewport({ ratio: 0.5 });
      await page.mouse.wheel(0, 5_000);
      await expect(lastField).toBeInViewport({ ratio: 0.5 });
    });

    await test.step('the sheet follows the height of the window', async () => {
      for (const height of [1200, 500, 900]) {
        await page.setViewportSize({ width: 1440, height });
        await expect
          .poll(async () => height - (await getButton(getSheet(page), /^Apply/).boundingBox()).y)
          .toBeCloseTo(56, -1);
      }
    });

    await test.step('Apply adds the filter', async () => {
      await getButton(getSheet(page), /^Apply/).click();
      await expect(getFilterBar(page)).toContainText('Amount');
    });
  });

  test('a dashboard is edited', async ({ page, team }) => {
    const dashboardId = await createKpiDashboard(team, ['A'], { isPublished: false });
    await openApp(page, team.analyst);
    await page.getByText('No published dashboards').waitFor();
    await page.goto(`/editor?dashboardId=${dashboardId}`);

    await test.step('a widget is added', async () => {
      await getButton(page, 'Add widget').click();
      await getButton(getSheet(page), /^KPI/).click();
      await page.getByRole('textbox', { name: 'Widget title' }).fill('B');
      await getButton(getSheet(page), 'Add').click();
      await expect(page.getByTestId('drag-handle')).toHaveCount(2);
    });

    await test.step('dragging a handle reorders the widgets', async () => {
      const getTop = async (title) => (await getButton(page, `Actions for ${title}`).boundingBox()).y;
      await dragWithMouse(page.getByTestId('drag-handle').first(), { position: { x: 22, y: 22 }, y: 260 });
      await expect.poll(async () => (await getTop('A')) - (await getTop('B'))).toBeGreaterThan(0);
    });

    const OVERLAY_ROLES = { 'Add widget': 'dialog', 'Open menu': 'navigation', Back: 'alertdialog' };
    for (const [buttonName, role] of Object.entries(OVERLAY_ROLES)) {
      await test.step(`Escape closes the ${role} that "${buttonName}" opens`, async () => {
        await getButton(page, buttonName).click();
        await page.getByRole(role).hover();
        await page.keyboard.press('Escape');
        await expect(page.getByRole(role)).toBeHidden();
      });
    }
  });
});
