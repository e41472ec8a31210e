import writeExcelFile from 'write-excel-file/node';

import { getButton, selectOption } from './controls';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export function createCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) };
}

/** `sheets` maps each sheet's name to its rows. */
export async function createWorkbookFile(name, sheets) {
  const buffer = await writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })),
  ).toBuffer();
  return { name, mimeType: XLSX_TYPE, buffer };
}

export async function chooseFile(page, file, buttonName = 'Choose a file') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).tap(),
  ]);
  await fileChooser.setFiles(file);
}

export async function defineFields(page, fields) {
  for (const [index, { name, type }] of fields.entries()) {
    if (index > 0) await getButton(page, 'Add field').tap();
    await page.getByLabel(`Name of field ${index + 1}`).fill(name);
    // The space tells "Date" from "Date/time".
    if (type !== 'text') await selectOption(page, `Type of ${name}`, `${type} `);
  }
}

/** Types into the active cell and the ones after it, with the return key between cells. */
export async function typeCells(page, texts) {
  for (const text of texts) {
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }
}

export async function openDatasetAction(page, action) {
  await getButton(page, 'More actions').tap();
  await getButton(page.getByRole('dialog'), action).tap();
}

export async function chooseReplace(page) {
  await getButton(page, 'How to load: Append').tap();
  await page.getByRole('radio', { name: /^Replace \d/ }).tap();
}
