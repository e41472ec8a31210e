import { listAnonymousCategories } from '@server/engine/anonymous-categories';
import { profileField } from '@server/engine/profile';
import { runSummary } from '@test/engine/support/run-widget';

import { analyzeDataset } from '@/dashboard/proposals/dashboard-proposal';
import { i18n } from '@/i18n/i18n';

/** Analyses `table` with the real engine. */
export function analyzeTable(table, today = '2026-12-31') {
  const subject = {
    datasetId: 'dataset',
    fields: table.fields.map((field) => profileField(table, field)),
    anonymousCategories: listAnonymousCategories(table, table.fields),
    metrics: [],
    mainDateName: table.fields.find(({ type }) => type === 'date')?.name,
  };
  const readSummary = (request) => Promise.resolve({ ...runSummary(table, request, { today }), today });
  return analyzeDataset(subject, i18n.getFixedT('en', 'proposals'), readSummary);
}
