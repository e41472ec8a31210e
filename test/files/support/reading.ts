import { formatIsoDate } from '@core/time/calendar';
import { formatIsoDateTime, toEpochSecond } from '@core/time/date-time';
import { inspectTable, readTable } from '@server/datasets/files/read-table';

/** `{region: 'text'}` becomes `[{name: 'region', type: 'text'}]`. */
export function toFields(typesByName) {
  return Object.entries(typesByName).map(([name, type]) => ({ name, type }));
}

export function toRows({ rowCount, columns }) {
  const toCell = (type, value) => {
    if (value === '' || Number.isNaN(value)) return null;
    if (type === 'datetime') return formatIsoDateTime(toEpochSecond(value));
    return type === 'date' ? formatIsoDate(value) : value;
  };
  return Array.from({ length: rowCount }, (_value, rowIndex) =>
    columns.map(({ type, values }) => toCell(type, values[rowIndex])),
  );
}

export function readFile(content, typesByName, settings = {}) {
  return readTable(Buffer.from(content), { fields: toFields(typesByName), timeZone: 'UTC', ...settings });
}

export async function readRows(content, typesByName, settings = {}) {
  return toRows(await readFile(content, typesByName, settings));
}

/** Reads `cells` as the second column of a tab-separated file. */
export async function readColumn(type, cells, settings = {}) {
  const content = ['key\tvalue', ...cells.map((cell) => `k\t${cell}`)].join('\n');
  return (await readRows(content, { value: type }, settings)).flat();
}

export async function previewFile(content, settings = {}) {
  return (await inspectTable(Buffer.from(content), { timeZone: 'UTC', ...settings })).preview;
}

export async function listOptionsAsked(content) {
  return (await previewFile(content)).questions.map(({ option }) => option);
}
