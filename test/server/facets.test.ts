import { Query } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { getDashboardCollection } from '@server/dashboards/dashboard-access';
import { getDatabase } from '@server/platform/firebase';
import { createDashboard, createDataset, createWidgetDefinition } from '@test/support/content';
import { createTeam, createUser } from '@test/support/server';

const PAYROLL = {
  fields: [
    { name: 'person', type: 'text' },
    { name: 'region', type: 'text' },
    { name: 'amount', type: 'number' },
    { name: 'salary', type: 'number' },
  ],
  rows: [
    { person: 'Ada', region: 'North', amount: 1, salary: 10 },
    { person: 'Ben', region: 'North', amount: 2, salary: 20 },
    { person: 'Cy', region: 'South', amount: 3, salary: 30 },
    { person: 'Di', region: 'West', amount: 4, salary: 900 },
  ],
};

async function createPayrollTeam() {
  const team = await createTeam();
  const datasetId = await createDataset(team.analyst, team.workspaceId, PAYROLL);
  /** Returns the facet source of a new dashboard with a bar widget for each entry of `widgets`. */
  async function addDashboard({ widgets = [{}], ...dashboard } = {}) {
    const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, {
      ...dashboard,
      widgets: widgets.map((overrides) => createWidgetDefinition(datasetId, overrides)),
    });
    return { dashboardId };
  }
  return { ...team, datasetId, addDashboard };
}

const limitTo = (region) => ({ localFilters: [{ field: 'region', op: 'eq', values: [region] }] });
const listFieldNames = ({ fields }) => fields.map(({ name }) => name);

function readFacets(user, source, request = {}) {
  return user.call('aggregate', { kind: 'facets', source, includeSuggested: true, ...request });
}

async function readValues(user, source, field) {
  const { values } = await user.call('aggregate', { kind: 'values', source, field });
  return values.map(({ value }) => value);
}

describe('a dashboard', () => {
  let team;
  let published;

  beforeAll(async () => {
    team = await createPayrollTeam();
    published = await team.addDashboard();
  });

  it('opens every field to an analyst', async () => {
    expect(listFieldNames(await readFacets(team.analyst, published))).toEqual([
      'region',
      'person',
      'amount',
      'salary',
    ]);
  });

  it('counts only the open fields for a viewer, whichever are requested', async () => {
    const result = await readFacets(team.viewer, published, { fields: PAYROLL.fields });
    expect(listFieldNames(result)).toEqual(['region']);
    expect(result.facets.map(({ name }) => name)).toEqual(['region']);
  });

  it("skips a viewer's filter on a closed field", async () => {
    const filters = [{ field: 'salary', op: 'between', values: [100, null] }];
    expect(await readFacets(team.viewer, published, { filters, selections: filters })).toEqual(
      await readFacets(team.viewer, published),
    );
  });

  it("refuses a viewer's search in a closed field", async () => {
    await expect(readValues(team.viewer, published, 'person')).rejects.toMatchObject({
      details: { reason: 'fieldNotFilterable' },
    });
  });

  it("follows the author's list of viewer fields", async () => {
    const source = await team.addDashboard({ viewerFields: { [team.datasetId]: ['person'] } });
    expect(listFieldNames(await readFacets(team.viewer, source))).toEqual(['person']);
  });

  it("opens only the rows that some widget's own filters leave", async () => {
    const source = await team.addDashboard({ widgets: [limitTo('North'), limitTo('South')] });
    expect(await readValues(team.viewer, source, 'region')).toEqual(['North', 'South']);
  });

  it("applies a widget's own filter on a closed field", async () => {
    const source = await team.addDashboard({
      widgets: [limitTo('North')],
      viewerFields: { [team.datasetId]: ['person'] },
    });
    expect(await readValues(team.viewer, source, 'person')).toEqual(['Ada', 'Ben']);
  });

  it("previews a widget's metric for a viewer, and no other", async () => {
    const salary = { measure: { field: 'salary', aggregation: 'sum' } };
    const { total } = await team.viewer.call('aggregate', { widgetId: `${published.dashboardId}_0` });
    expect((await readFacets(team.viewer, published, { metric: 'lead' })).metric.total).toBe(total);
    expect((await readFacets(team.viewer, published, { metric: salary })).metric).toBeUndefined();
  });

  it("applies a viewer's metric filter across its datasets, but takes no metric from another dashboard", async () => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const { dashboardId } = await team.addDashboard({ widgets: [{}, { datasetId }] });
    const metric = { datasetId, measure: { field: 'amount', aggregation: 'sum' } };
    const filters = [
      { field: 'region', op: 'metric', values: [], condition: { kind: 'bottom', value: 1, metric } },
    ];
    const queryFirstWidget = (id) => team.viewer.call('aggregate', { widgetId: `${id}_0`, filters });

    expect(await queryFirstWidget(dashboardId)).toMatchObject({
      groups: [{ label: 'South' }],
      notApplied: [],
    });
    expect((await queryFirstWidget(published.dashboardId)).notApplied).toEqual(['region']);
  });

  it('is closed to a viewer while it is a draft', async () => {
    const source = await team.addDashboard({ isPublished: false });
    await expect(readFacets(team.viewer, source)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('narrows to one of its datasets, and opens no other', async () => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const source = await team.addDashboard({ widgets: [{}, { datasetId }] });
    expect((await readFacets(team.viewer, { ...source, datasetId })).rowCount).toBe(3);
    expect((await readFacets(team.viewer, { ...published, datasetId })).fields).toEqual([]);
  });

  it('leaves out a dataset that was deleted', async () => {
    const datasetId = await createDataset(team.analyst, team.workspaceId);
    const source = await team.addDashboard({ widgets: [{}, { datasetId }] });
    expect((await readFacets(team.viewer, source)).rowCount).toBe(4 + 3);
    await team.analyst.call('archiveDataset', { datasetId });
    expect((await readFacets(team.viewer, source)).rowCount).toBe(4);
  });
});

describe('the portal', () => {
  it('joins what the published dashboards open, and ignores drafts', async () => {
    const { viewer, workspaceId, addDashboard } = await createPayrollTeam();
    await addDashboard({ widgets: [limitTo('North')] });
    await addDashboard({ widgets: [limitTo('South'), limitTo('North')] });
    await addDashboard({ isPublished: false });
    expect(await readValues(viewer, { workspaceId }, 'region')).toEqual(['North', 'South']);
    expect((await readFacets(viewer, { workspaceId })).rowCount).toBe(3);
  });

  it('includes a dashboard whose lead widget is malformed', async () => {
    const { viewer, workspaceId, addDashboard } = await createPayrollTeam();
    const { dashboardId } = await addDashboard({ widgets: [limitTo('North')] });
    await getDashboardCollection()
      .doc(dashboardId)
      .update({ leadWidget: { type: 'pie' } });
    expect(await readValues(viewer, { workspaceId }, 'region')).toEqual(['North']);
  });

  it('reads the datasets for a second request, and no dashboard or widget', async () => {
    const { viewer, workspaceId, addDashboard } = await createPayrollTeam();
    for (const region of ['North', 'South']) await addDashboard({ widgets: [limitTo(region)] });
    await readFacets(viewer, { workspaceId });
    const getAll = vi.spyOn(getDatabase(), 'getAll');
    const runQuery = vi.spyOn(Query.prototype, 'get');
    onTestFinished(() => vi.restoreAllMocks());

    await readFacets(viewer, { workspaceId });

    expect(
      getAll.mock.calls
        .flat()
        .flatMap((ref) => ref.parent?.id ?? [])
        .sort(),
    ).toEqual(['datasets', 'members']);
    expect(runQuery.mock.settledResults.map(({ value }) => value.size)).toEqual([1]);
  });

  it.each([
    ['unpublished', () => ({ state: 'draft' })],
    ['saved with the field closed', (datasetId) => ({ viewerFields: { [datasetId]: [] } })],
    ['saved for another audience', (_datasetId, groupId) => ({ audience: [groupId] })],
    [
      'saved with a narrower widget',
      (datasetId) => ({ widgets: [createWidgetDefinition(datasetId, limitTo('North'))] }),
    ],
  ])('at once stops listing the values of a dashboard that is %s', async (_change, getChanges) => {
    const { admin, analyst, viewer, workspaceId, datasetId, addDashboard } = await createPayrollTeam();
    const { groupId } = await admin.call('saveGroup', { workspaceId, name: 'Board', userIds: [] });
    await addDashboard({ widgets: [limitTo('North')] });
    const { dashboardId } = await addDashboard({ widgets: [limitTo('South')] });
    expect(await readValues(viewer, { workspaceId }, 'region')).toEqual(['North', 'South']);

    await analyst.call('saveDashboard', {
      workspaceId,
      dashboardId,
      baseRevision: 1,
      title: 'Payroll',
      widgets: [createWidgetDefinition(datasetId, limitTo('South'))],
      ...getChanges(datasetId, groupId),
    });

    expect(await readValues(viewer, { workspaceId }, 'region')).toEqual(['North']);
  });

  it('has no fields while nothing is published', async () => {
    const { viewer, workspaceId } = await createPayrollTeam();
    expect(await readFacets(viewer, { workspaceId })).toEqual({
      datasets: [],
      fields: [],
      suggestedCount: 0,
      facets: [],
      rowCount: 0,
    });
  });
});

it('opens a dataset to analysts but not to viewers', async () => {
  const { analyst, viewer, datasetId } = await createPayrollTeam();
  expect(await readValues(analyst, { datasetId }, 'person')).toHaveLength(4);
  await expect(readFacets(viewer, { datasetId })).rejects.toMatchObject({
    details: { reason: 'roleNotAllowed' },
  });
});

it('refuses every source to someone outside the workspace', async () => {
  const { workspaceId, datasetId, addDashboard } = await createPayrollTeam();
  const outsider = await createUser();
  for (const source of [{ workspaceId }, { datasetId }, await addDashboard()]) {
    await expect(readFacets(outsider, source)).rejects.toMatchObject({ details: { reason: 'notMember' } });
  }
});
