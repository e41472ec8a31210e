import { expect } from '@playwright/test';
import { getButton, getSheet } from '@test/support/browser/controls';
import { choosePicture, createFloorPlan, runMenuAction, startWidget } from '@test/support/browser/editor';
import { test } from '@test/support/browser/fixtures';
import { openApp } from '@test/support/browser/sign-in';
import { doubleTap, drag, pinch } from '@test/support/browser/touch';
import { createDashboard } from '@test/support/content';

const CAPTION = 'Floor plan';

const getPicture = (page) => page.getByRole('img', { name: CAPTION });
const getNaturalWidth = (page) => getPicture(page).evaluate((image) => image.naturalWidth);

async function addImageWidget(page, buffer) {
  const sheet = await startWidget(page, 'Image');
  await choosePicture(page, buffer);
  await sheet.getByRole('textbox', { name: 'Caption' }).fill(CAPTION);
  await getButton(sheet, 'Add').tap();
}

/** Ends on the view of a new, published dashboard "Warehouse". */
async function publishFloorPlan(page, user) {
  await openApp(page, user, { path: '/editor' });
  await page.getByRole('textbox', { name: 'Dashboard title' }).fill('Warehouse');
  await addImageWidget(page, await createFloorPlan(page));
  await getButton(page, 'Publish').tap();
  await getButton(getSheet(page, 'Publish to the portal'), 'Publish').tap();
  await expect(page.getByRole('heading', { name: 'Warehouse' })).toBeVisible();
}

/** A 4,000 × 1,500 PNG of noise, which no codec compresses into one document. */
async function createNoisePicture(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 1500 });
    const pixels = new Uint8ClampedArray(canvas.width * canvas.height * 4).map((_, index) =>
      index % 4 === 3 ? 255 : Math.random() * 256,
    );
    canvas.getContext('2d').putImageData(new ImageData(pixels, canvas.width), 0, 0);
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test.describe('images', { tag: '@editor' }, () => {
  test(
    'an image opens full screen, pinches to 5× and resets on a double-tap',
    { tag: '@acceptance' },
    async ({ page, team }) => {
      await publishFloorPlan(page, team.analyst);
      await getButton(page, 'Open Image full screen').tap();
      const getScale = async () =>
        (await getPicture(page).locator('img').boundingBox()).width / page.viewportSize().width;
      await expect.poll(getScale).toBe(1);

      await pinch(getPicture(page), { startDistance: 20, endDistance: 360 });
      await pinch(getPicture(page), { startDistance: 20, endDistance: 360 });
      await expect.poll(getScale).toBeCloseTo(5);

      await doubleTap(getPicture(page));
      await expect.poll(getScale).toBe(1);
    },
  );

  test('a zoomed image pans to its edge after the window is resized', async ({ page, team }) => {
    await publishFloorPlan(page, team.analyst);
    await getButton(page, 'Open Image full screen').tap();
    await expect(page.getByText('1×')).toBeVisible();
    await page.setViewportSize({ width: 600, height: 844 });

    await pinch(getPicture(page), { startDistance: 200, endDistance: 320 });
    const getLeftEdge = async () => (await getPicture(page).locator('img').boundingBox()).x;
    await expect.poll(getLeftEdge).toBeLessThan(-50);
    await drag(getPicture(page), { x: 280 });
    await expect.poll(getLeftEdge).toBeCloseTo(0, 0);
  });

  test('swiping down closes the viewer', async ({ page, team }) => {
    await publishFloorPlan(page, team.analyst);
    await getButton(page, 'Open Image full screen').tap();
    await expect(page.getByText('1×')).toBeVisible();
    await drag(getPicture(page), { y: 250 });
    await expect(page.getByRole('heading', { name: 'Warehouse' })).toBeVisible();
  });

  test('an image that was shown before opens without the server', async ({ page, team }) => {
    await publishFloorPlan(page, team.analyst);
    await getButton(page, 'Open Image full screen').waitFor();
    const appOrigin = new URL(page.url()).origin;
    await page.route(
      (url) => url.origin !== appOrigin,
      (route) => route.abort(),
    );
    await page.reload();
    await expect.poll(() => getNaturalWidth(page)).toBe(1800);
  });

  test('a duplicated dashboard has its own copy of the image', async ({ page, team }) => {
    await publishFloorPlan(page, team.analyst);
    const dashboardId = new URL(page.url()).pathname.split('/').at(-1);
    await page.goto('/dashboards');
    await runMenuAction(page, 'Warehouse', 'Duplicate');
    await expect(page.getByText('Saved as “Warehouse (copy)”')).toBeVisible();
    const { workspaceId } = team;
    await team.admin.call('saveDashboard', {
      workspaceId,
      dashboardId,
      baseRevision: 2,
      title: 'Emptied',
      widgets: [],
    });

    await page.getByRole('button', { name: /^Warehouse \(copy\)/ }).tap();
    await expect.poll(() => getNaturalWidth(page)).toBe(1800);
  });

  test("a large picture that an admin adds to another's dashboard reaches a viewer, resized", async ({
    page,
    team,
    openSecondPhone,
  }) => {
    const { dashboardId } = await createDashboard(team.analyst, team.workspaceId);
    await openApp(page, team.admin, { path: `/editor?dashboardId=${dashboardId}` });
    await addImageWidget(page, await createNoisePicture(page));
    await getButton(page, 'Save').tap();
    await expect(page.getByText('The portal is updated')).toBeVisible();

    const viewerPage = await openSecondPhone();
    await openApp(viewerPage, team.viewer, { path: `/dashboards/${dashboardId}` });
    await expect.poll(() => getNaturalWidth(viewerPage)).toBe(3072);
  });

  test('a file that is no picture is refused', async ({ page, team }) => {
    await openApp(page, team.analyst, { path: '/editor' });
    await startWidget(page, 'Image');
    await choosePicture(page, Buffer.from('not a picture'));
    await expect(page.getByText('This picture could not be read')).toBeVisible();
  });
});
