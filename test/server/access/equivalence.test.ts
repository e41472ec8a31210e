import { OWN_EMAIL } from '@core/access/row-rules';
import { queryRequestSchema } from '@core/api/queries';
import { hasQuery, WIDGET_TYPES } from '@core/widgets/widgets';
import { createDatasetArbitrary, FIELD_NAMES, FIELD_TYPES, requests } from '@test/engine/support/arbitraries';
import { RUN_OPTIONS, TEST_OPTIONS } from '@test/engine/support/property-options';
import { readDataset } from '@test/server/datasets/support';
import { createDashboard, createDataset } from '@test/support/content';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import {
  ALL_FIELD_NAMES,
  CALCULATED_FIELDS,
  createRequestLists,
  LOOKUP_FIELD_NAMES,
  REQUESTS,
  RULE_REQUESTS,
  widgetLists,
  WIDGETS,
} from './request-arbitraries';
import { setUpGroup } from './support';

const FIELDS = Object.entries(FIELD_TYPES).map(([name, type]) => ({ name, type }));
/** A dataset's version with its time, and the hashes of widgets and findings, which cover the dataset's id. */
const IGNORED_KEYS = [
  'version',
  'datasetVersion',
  'lookupVersions',
  'updatedAt',
  'dataUpdatedAt',
  'definitionHash',
  'dismissalKeys',
];

const SEGMENT_FIELDS = [
  { name: 'segment', type: 'text' },
  { name: 'tier', type: 'text' },
  { name: 'weight', type: 'number' },
];
const VISIBLE_SEGMENTS = [
  ['b', 'Silver', 2],
  ['c', 'Gold', 3],
  ['e', 'Gold', 5],
];
const HIDDEN_SEGMENTS = [
  ['a', 'Secret', 0.125],
  ['d', 'Secret', 900],
];

let team;
let groupIds;
let segmentsIds;

beforeAll(async () => {
  team = await setUpGroup();
  groupIds = {
    first: team.groupId,
    second: await team.saveGroup([team.analyst, team.viewer]),
    other: await team.saveGroup([]),
  };
  segmentsIds = { open: await createSegments(false), restricted: await createSegments(true) };
});

const segmentFilters = fc
  .subarray(['a', 'b', 'c', 'd', null, OWN_EMAIL], { minLength: 1 })
  .map((values) => [{ field: 'segment', op: 'in', values }]);
const ruleFilters = fc.oneof(
  segmentFilters,
  requests.map(({ filters }) => filters).filter((filters) => filters.length > 0),
);
const scenarios = fc.record({
  role: fc.constantFrom('analyst', 'analyst', 'viewer'),
  rows: createDatasetArbitrary({ hasStrayDates: true }).map(({ rows }) => rows),
  laterRows: createDatasetArbitrary({ hasStrayDates: true }).map(({ rows }) => rows),
  rules: fc.array(
    fc.record({ group: fc.constantFrom('first', 'first', 'second', 'other'), filters: ruleFilters }),
    { minLength: 1, maxLength: 3 },
  ),
  widgets: widgetLists,
  requestLists: createRequestLists(REQUESTS, 12),
  ruleRequestLists: createRequestLists(RULE_REQUESTS, 1),
});

function passesFilter(row, { field, op, values, exclude }, email) {
  const cell = row[FIELD_NAMES.indexOf(field)];
  const [from, to] = values;
  const isMatch =
    op === 'between'
      ? cell !== null && (from === null || cell >= from) && (to === null || cell <= to)
      : values.includes(cell) || (values.includes(OWN_EMAIL) && cell === email);
  return isMatch !== Boolean(exclude);
}

function replaceAll(value, replacements) {
  const json = JSON.stringify(value, (key, property) => (IGNORED_KEYS.includes(key) ? undefined : property));
  return JSON.parse(
    replacements.reduce((text, [from, to]) => text.replaceAll(`"${from}"`, () => `"${to}"`), json),
  );
}

async function createSegments(isRestricted) {
  const rows = isRestricted ? [...HIDDEN_SEGMENTS, ...VISIBLE_SEGMENTS] : VISIBLE_SEGMENTS;
  const datasetId = await createDataset(team.owner, team.workspaceId, { fields: SEGMENT_FIELDS, rows });
  const filters = [{ field: 'tier', op: 'in', values: ['Silver', 'Gold'] }];
  if (isRestricted)
    await team.owner.call('setDatasetAccess', { datasetId, rules: [{ groupId: team.groupId, filters }] });
  return datasetId;
}

/** Publishes `widgets` on a dataset of `rows`, whose budget is a second dataset with the same rows and rules. */
async function publishDataset(rows, rules, widgets) {
  const { owner, workspaceId } = team;
  const createCopy = () => createDataset(owner, workspaceId, { fields: FIELDS, rows });
  const datasetIds = await Promise.all([createCopy(), createCopy()]);
  const [datasetId, budgetId] = datasetIds;
  for (const [name, formula] of Object.entries(CALCULATED_FIELDS))
    await owner.call('saveCalculatedField', { datasetId, name, formula });
  const segmentsId = rules ? segmentsIds.restricted : segmentsIds.open;
  await owner.call('saveLookup', {
    datasetId,
    field: 'segment',
    lookupDatasetId: segmentsId,
    lookupField: 'segment',
    fields: LOOKUP_FIELD_NAMES,
  });
  const target = { datasetId: budgetId, formula: 'sum([amount])' };
  await owner.call('saveMetric', { datasetId, name: 'Total', formula: 'sum([size])', target });
  for (const id of datasetIds) await owner.call('setDatasetAccess', { datasetId: id, rules });
  const { dashboardId, widgetIds } = await createDashboard(owner, workspaceId, {
    widgets: replaceAll(widgets, [['$dataset', datasetId]]),
    viewerFields: { [datasetId]: ALL_FIELD_NAMES },
  });

  const ids = [
    ...Object.entries({
      $workspace: workspaceId,
      $dataset: datasetId,
      $budget: budgetId,
      $segments: segmentsId,
      $lookup: (await readDataset(datasetId)).lookups[0].id,
      $dashboard: dashboardId,
    }),
    ...widgetIds.map((id, index) => [`$widget${index}`, id]),
  ];
  return {
    async queryAll(user, requestLists) {
      const batches = await Promise.all(
        requestLists.map((list) => user.call('aggregate', { requests: replaceAll(list, ids) })),
      );
      return replaceAll(
        batches,
        ids.map(([name, id]) => [id, name]),
      );
    },
    appendRows: (addedRows) =>
      Promise.all(
        datasetIds.map((id) =>
          owner.call('appendRows', { datasetId: id, rows: addedRows, batchId: 'later' }),
        ),
      ),
    unpublish: () => owner.call('setDashboardState', { dashboardId, state: 'draft' }),
  };
}

test(
  'a restricted member gets the answers of a dataset of only their rows, whatever the other rows are',
  TEST_OPTIONS,
  async () => {
    const answeredKinds = new Set();
    const property = fc.asyncProperty(scenarios, async (scenario) => {
      const { role, widgets, requestLists, ruleRequestLists } = scenario;
      const user = team[role];
      const email = user.email.toUpperCase();
      const [rows, laterRows] = [scenario.rows, scenario.laterRows].map((list) =>
        replaceAll(list, [['g', email]]),
      );
      const rules = scenario.rules.map(({ group, filters }) => ({ groupId: groupIds[group], filters }));
      const isVisible = (row) =>
        scenario.rules.some(
          ({ group, filters }) =>
            group !== 'other' && filters.every((filter) => passesFilter(row, filter, email)),
        );

      const reference = await publishDataset(rows.filter(isVisible), null, widgets);
      const expected = await reference.queryAll(user, requestLists);
      await reference.unpublish();
      // A dataset that no rule opens to an analyst is left out of their list.
      if (scenario.rules.every(({ group }) => group === 'other')) {
        expected[Object.keys(REQUESTS).indexOf('datasets')].results.fill({ datasets: [] });
      }

      const restricted = await publishDataset(rows, rules, widgets);
      expect(await restricted.queryAll(user, requestLists)).toEqual(expected);
      const ruleAnswers = await restricted.queryAll(user, ruleRequestLists);

      await restricted.appendRows(laterRows.filter((row) => !isVisible(row)));
      // Fills the server's caches from all rows.
      await restricted.queryAll(team.admin, requestLists);
      expect(await restricted.queryAll(user, [...requestLists, ...ruleRequestLists])).toEqual([
        ...expected,
        ...ruleAnswers,
      ]);
      await restricted.unpublish();

      expected.forEach(({ results }, index) => {
        if (results.some((result) => !result.error)) answeredKinds.add(requestLists[index][0].kind);
      });
    });

    await fc.assert(property, {
      ...RUN_OPTIONS,
      numRuns: Math.ceil(RUN_OPTIONS.numRuns / 3),
      unbiased: true,
    });
    // Two equal refusals of a malformed request would prove nothing.
    expect(answeredKinds).toEqual(new Set(Object.keys(REQUESTS)));
  },
);

test('request-arbitraries.ts lists every kind of request', () => {
  const kinds = queryRequestSchema.options.map(({ shape }) => shape.kind.value);
  expect(Object.keys({ ...REQUESTS, ...RULE_REQUESTS }).sort()).toEqual(kinds.sort());
});

test('request-arbitraries.ts lists every type of widget that runs a query', () => {
  const types = WIDGET_TYPES.filter((type) => hasQuery({ type }));
  expect(Object.keys(WIDGETS).sort()).toEqual(types.sort());
});
