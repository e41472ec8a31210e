import { readFileSync } from 'node:fs';

import { PageSizes, PDFPage } from '@cantoo/pdf-lib';
import { groups, range } from 'd3-array';
import { afterEach, expect, test, vi } from 'vitest';

import { writePdf } from '@/dashboard/pdf/write-pdf';

const FONT = readFileSync('node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const JPEG = readFileSync('dev/sample/floor-plan.jpg', 'base64');
const REPORT = {
  title: 'Review',
  workspaceName: 'Ops',
  restriction: 'East only',
  period: 'May 2026',
  captions: [],
};

afterEach(() => vi.restoreAllMocks());

function createTableBlock(rows) {
  const columns = rows[0].map((_text, index) => ({ name: `Column${index}`, isNumeric: index > 0 }));
  const table = {
    columns,
    rows: rows.map((texts) => ({ cells: texts.map((text) => ({ text })) })),
    notes: [],
  };
  return { title: 'Orders', captions: [], table };
}

/** The lines of text on each page, and the texts that the device was asked to draw. */
async function printBlocks(blocks) {
  const drawText = vi.spyOn(PDFPage.prototype, 'drawText');
  const picturedTexts = [];
  await writePdf(
    { ...REPORT, blocks },
    {
      fontFiles: { regular: FONT, bold: FONT },
      paper: 'A4',
      locale: 'en',
      formatPageNumber: (pageNumber, pageCount) => `${pageNumber} of ${pageCount}`,
      onProgress: async () => undefined,
      drawParagraphs: async (paragraphs) => {
        picturedTexts.push(...paragraphs.map(({ text }) => text));
        return {
          format: 'jpg',
          base64: JPEG,
          breaks: range(1, paragraphs.length).map((index) => index / paragraphs.length),
        };
      },
    },
  );
  const lines = drawText.mock.calls.map(([text, { x, y, font, size }], index) => ({
    text,
    y,
    right: x + font.widthOfTextAtSize(text, size),
    page: drawText.mock.contexts[index],
  }));
  const pages = groups(lines, ({ page }) => page).map(([, onPage]) => onPage.map(({ text }) => text));
  return { lines, pages, picturedTexts };
}

test('a long table keeps every row, and each page has its header, the mark and a number', async () => {
  const names = range(100).map((index) => `Order ${index}`);
  const { pages } = await printBlocks([createTableBlock(names.map((name) => [name, '1']))]);

  expect(pages.flat().filter((text) => text.startsWith('Order '))).toEqual(names);
  expect(pages).toEqual(
    [1, 2, 3].map((number) =>
      expect.arrayContaining(['Column0', 'East only · Review · May 2026', `${number} of 3`]),
    ),
  );
});

test('a wide table keeps every number whole and within the margins', async () => {
  const amounts = range(40).map((index) => `−$1,234,5${index}.00`);
  const { lines } = await printBlocks([createTableBlock([['North', ...amounts]])]);

  expect(lines.map(({ text }) => text).filter((text) => text.includes('$'))).toEqual(amounts);
  expect(lines.filter(({ right }) => right > PageSizes.A4[0] - 39)).toEqual([]);
});

test('a long text wraps without losing a character', async () => {
  const comment = `${'żółw '.repeat(60)}${'ж'.repeat(200)}`;
  const { pages } = await printBlocks([createTableBlock([[comment, '1']])]);
  const lines = pages.flat().filter((text) => /[żж]/.test(text));

  expect(lines.length).toBeGreaterThan(3);
  expect(lines.join('').replaceAll(' ', '')).toBe(comment.replaceAll(' ', ''));
});

test('only the names that the font lacks are drawn by the device, each once', async () => {
  const names = ['Київ', 'Αθήνα', 'Hà Nội', '東京', 'القاهرة', 'दिल्ली', '東京'];
  const { picturedTexts } = await printBlocks([createTableBlock(names.map((name) => [name]))]);
  expect(picturedTexts).toEqual(['東京', 'القاهرة', 'दिल्ली']);
});

test('a heading never ends a page', async () => {
  const filler = createTableBlock(range(30).map(() => ['Row']));
  const { pages } = await printBlocks([filler, { title: 'Outlook', captions: [], text: '' }, filler]);
  expect(pages[1][0]).toBe('Outlook');
});
