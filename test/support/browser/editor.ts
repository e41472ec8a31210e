import { createDashboard, createDataset, createWidgetDefinition } from '../content';
import { getButton, getSheet } from './controls';

/** Returns the sheet, showing the form for a new widget of the type named `typeName`. */
export async function startWidget(page, typeName) {
  await getButton(page, 'Add widget').tap();
  const sheet = getSheet(page, 'Add widget');
  await getButton(sheet, new RegExp(`^${typeName}`)).tap();
  return sheet;
}

/** Runs an action from the menu of the widget or dashboard called `title`. */
export async function runMenuAction(page, title, action) {
  await getButton(page, `Actions for ${title}`).tap();
  await getButton(getSheet(page, title), action).tap();
}

/** An analyst's dashboard "Sales" over the three sample orders, with one KPI per title. Returns its id. */
export async function createKpiDashboard({ analyst, workspaceId }, titles, options) {
  const datasetId = await createDataset(analyst, workspaceId);
  const widgets = titles.map((title) =>
    createWidgetDefinition(datasetId, { type: 'kpi', dimension: null, title }),
  );
  return (await createDashboard(analyst, workspaceId, { widgets, ...options })).dashboardId;
}

/** A 1,800 × 1,200 PNG of a warehouse floor plan. */
export async function createFloorPlan(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1800, height: 1200 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'ivory';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.font = '44px sans-serif';
    for (const [row, aisle] of [...'ABCD'].entries()) {
      for (let column = 0; column < 8; column++) {
        const [x, y] = [70 + column * 210, 80 + row * 280];
        context.fillStyle = `hsl(${150 + row * 40} 50% ${82 - ((row + column * 3) % 4) * 8}%)`;
        context.fillRect(x, y, 190, 200);
        context.fillStyle = 'darkslategray';
        context.fillText(`${aisle}${column + 1}`, x + 20, y + 60);
      }
    }
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

export async function choosePicture(page, buffer) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a picture').tap();
  await (await fileChooserPromise).setFiles({ name: 'picture.png', mimeType: 'image/png', buffer });
}
