import { DomainError } from '@core/errors/domain-error';
import type { Field, FieldType } from '@core/datasets/fields';
import type { ReadOptions } from '@core/datasets/file-reading';
import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';

import { createCellClassifier } from './cell-type';
import { forEachDataRow } from './data-rows';
import type { Header } from './header';
import { isFilled, type RowSource } from './row-source';

/** A leading zero, a phone number, or more digits than a number keeps exactly. */
const IDENTIFIER = /^(0\d+|\+\d{10,}|\d{16,})$/;
/** These say nothing about a column's type. In a number or date column they still raise a question. */
const MISSING_VALUE_MARKER = /^(n\/?a|nan|null|none|[-–—?.]+|#.{3,7})$/i;
const MIN_TYPED_SHARE = 0.6;
/** Later cells are only checked for identifiers; one of another type raises a question when it is read. */
const CLASSIFIED_CELL_COUNT = 2_000;

interface ColumnSummary extends Record<FieldType, number> {
  name: string;
  filledCount: number;
  hasIdentifier: boolean;
}

function chooseType(summary: ColumnSummary): FieldType {
  const minTypedCount = Math.max(1, MIN_TYPED_SHARE * (summary.text + summary.number + summary.date));
  if (summary.date >= minTypedCount) return 'date';
  return summary.number >= minTypedCount && !summary.hasIdentifier ? 'number' : 'text';
}

/** A field for each column that has a name or a value. */
export function guessFields(source: RowSource, header: Header, options: ReadOptions): Field[] {
  const classifyCell = createCellClassifier();
  const summaries = header.names.map((name): ColumnSummary => ({
    name,
    filledCount: 0,
    hasIdentifier: false,
    text: 0,
    number: 0,
    date: 0,
  }));
  forEachDataRow(source, header, options, ({ cells }) => {
    cells.forEach((cell, columnIndex) => {
      const summary = summaries[columnIndex];
      if (!summary || !isFilled(cell)) return;
      summary.filledCount += 1;
      summary.hasIdentifier ||= typeof cell === 'string' && IDENTIFIER.test(cell);
      if (summary.filledCount <= CLASSIFIED_CELL_COUNT && !MISSING_VALUE_MARKER.test(String(cell))) {
        summary[classifyCell(cell)] += 1;
      }
    });
  });

  const fields = summaries
    .filter((summary, columnIndex) => summary.filledCount > 0 || header.cells[columnIndex] !== '')
    .map((summary) => ({ name: summary.name, type: chooseType(summary) }));
  if (fields.length > MAX_FIELDS_PER_DATASET) {
    throw new DomainError('fileTooManyColumns', { limit: MAX_FIELDS_PER_DATASET });
  }
  return fields;
}
