import type { TFunction } from 'i18next';

import type { ReportBlock, ReportTable } from './report';

/** About two pages. */
const MAX_INLINE_ROW_COUNT = 80;
const EXCERPT_ROW_COUNT = 12;

function hasLongTable(block: ReportBlock): block is ReportBlock & { table: ReportTable } {
  return block.table !== undefined && block.table.rows.length > MAX_INLINE_ROW_COUNT;
}

/** The first rows of the outer level, and the total. */
function createExcerpt({ columns, rows, notes }: ReportTable, t: TFunction<'charts'>): ReportTable {
  const outerRows = rows.filter(({ level }) => level !== 'inner' && level !== 'total');
  return {
    columns,
    rows: [
      ...outerRows.slice(0, EXCERPT_ROW_COUNT).map(({ cells }) => ({ cells })),
      ...rows.filter(({ level }) => level === 'total'),
    ],
    notes: [...notes, t('dashboard.seeAppendix', { ns: 'sharing' })],
  };
}

/** Leaves an excerpt in the place of each long table, so that its pages do not separate the other widgets. */
export function moveLongTablesToAppendix(blocks: ReportBlock[], t: TFunction<'charts'>): ReportBlock[] {
  const longBlocks = blocks.filter(hasLongTable);
  if (longBlocks.length === 0) return blocks;
  return [
    ...blocks.map((block) =>
      hasLongTable(block) ? { ...block, table: createExcerpt(block.table, t) } : block,
    ),
    { title: t('dashboard.appendix', { ns: 'sharing' }), captions: [], text: '' },
    ...longBlocks,
  ];
}
