import { EVERYONE } from '@core/access/groups';
import { OWN_EMAIL } from '@core/access/row-rules';
import { getDatabase } from '@server/platform/firebase';
import { expectRefusal } from '@test/server/datasets/support';
import { createDashboard, SMALL_ORDERS } from '@test/support/content';
import { createUser } from '@test/support/server';
import { range } from 'd3-array';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { NORTH, publishOrders, readAccessVersions, setUpGroup } from './support';

const OWN_ROWS = { groupId: EVERYONE, filters: [{ field: 'region', op: 'eq', values: [OWN_EMAIL] }] };

let team;
let orders;

beforeAll(async () => {
  team = await setUpGroup();
});

beforeEach(async () => {
  orders = await publishOrders(team);
});

const queryTotals = (...roles) => Promise.all(roles.map((role) => orders.queryTotal(team[role])));
const queryWorkspace = async (user, kind, request = {}) =>
  (
    await user.call('aggregate', {
      kind,
      workspaceId: team.workspaceId,
      datasetIds: [orders.datasetId],
      ...request,
    })
  ).datasets;

describe('setDatasetAccess', () => {
  test('binds viewers and analysts from their next request, but not the owner or an admin', async () => {
    expect(await queryTotals('viewer', 'analyst')).toEqual([22, 22]);
    await orders.limitTo(NORTH);
    expect(await queryTotals('viewer', 'analyst', 'owner', 'admin')).toEqual([15, 15, 22, 22]);
  });

  test('shows a member of two groups each row of either once', async () => {
    await orders.setRules([
      { groupId: team.groupId, filters: [NORTH] },
      {
        groupId: await team.saveGroup([team.viewer]),
        filters: [{ field: 'amount', op: 'between', values: [7, null] }],
      },
    ]);
    expect(await queryTotals('viewer', 'analyst')).toEqual([22, 15]);
  });

  test('shows all rows under a rule without filters, and none without a rule', async () => {
    await orders.setRules([{ groupId: await team.saveGroup([team.viewer]), filters: [] }]);
    expect(await queryTotals('viewer', 'analyst')).toEqual([22, null]);
  });

  test('closes the dataset with an empty list, and opens it with null', async () => {
    await orders.setRules([]);
    expect(await queryTotals('viewer')).toEqual([null]);
    await orders.setRules(null);
    expect(await queryTotals('viewer')).toEqual([22]);
  });

  test('matches each member’s own address in any letter case, but no part of one', async () => {
    const { viewer, analyst } = team;
    const regions = [viewer.email, viewer.email.toUpperCase(), `x${viewer.email}`, analyst.email, OWN_EMAIL];
    await orders.call('appendRows', {
      rows: regions.map((region, index) => ({ region, amount: 10 ** index })),
    });
    await orders.setRules([OWN_ROWS]);
    expect(await queryTotals('viewer', 'analyst')).toEqual([11, 1000]);
  });

  test.each([
    ['an unknown field', 'ruleNotApplicable', [{ ...NORTH, field: 'area' }]],
    ['text for a number', 'ruleNotApplicable', [{ ...NORTH, field: 'amount' }]],
    [
      'an address as a bound',
      'ruleNotApplicable',
      [{ field: 'region', op: 'between', values: [OWN_EMAIL, null] }],
    ],
    [
      'more values than a document holds',
      'rulesTooLarge',
      [{ ...NORTH, values: Array(1000).fill('x'.repeat(1000)) }],
    ],
    ['no list of filters', 'invalidInput', undefined],
  ])('refuses a rule with %s, and keeps the stored ones', async (_description, reason, filters) => {
    await orders.limitTo(NORTH);
    await expectRefusal(orders.setRules([{ groupId: team.groupId, filters }]), reason);
    expect(await queryTotals('viewer')).toEqual([15]);
  });

  test('raises the access version of exactly the members whose rows change', async () => {
    const readVersions = () => readAccessVersions(team, [team.viewer, team.analyst, team.owner]);
    const allRows = { groupId: await team.saveGroup([team.analyst]), filters: [] };
    const [viewerVersion, ...otherVersions] = await readVersions();

    await orders.setRules([allRows, { groupId: team.groupId, filters: [NORTH] }]);

    expect(await readVersions()).toEqual([viewerVersion + 1, ...otherVersions]);
  });
});

describe('a restricted analyst', () => {
  beforeEach(() => orders.limitTo(NORTH));

  test('gets the dataset’s definition with their own row count, and nothing about other rows', async () => {
    const [{ dataset }] = await queryWorkspace(team.analyst, 'datasets');
    expect(dataset).toMatchObject({
      name: 'Orders',
      fields: SMALL_ORDERS.fields,
      rowCount: 2,
      byteCount: 0,
      rowRules: [],
    });
    expect(dataset).not.toHaveProperty('manifest');
  });

  test('is told the filters of their own rules only', async () => {
    await orders.setRules([
      { groupId: team.groupId, filters: [NORTH] },
      { groupId: await team.saveGroup([]), filters: [{ ...NORTH, values: ['South'] }] },
    ]);
    expect(await queryWorkspace(team.analyst, 'restrictions')).toMatchObject([{ filterLists: [[NORTH]] }]);
  });

  test('sees only their rows on a dashboard of their own', async () => {
    const { widgetIds } = await createDashboard(team.analyst, team.workspaceId, { widgets: orders.widgets });
    expect(await team.analyst.call('aggregate', { widgetId: widgetIds[0] })).toMatchObject({ total: 15 });
  });

  test('is proposed viewer fields from their own rows', async () => {
    const { datasetId } = orders;
    await orders.call('appendRows', { rows: range(60).map((index) => ({ region: `Region ${index}` })) });
    const widgets = [{ type: 'kpi', datasetId, aggregation: 'count' }];
    const { dashboardId } = await createDashboard(team.analyst, team.workspaceId, { widgets });

    const dashboard = await getDatabase().doc(`dashboards/${dashboardId}`).get();
    expect(dashboard.get('viewerFields')).toEqual({ [datasetId]: ['region', 'day'] });
  });

  test('gets only their part of it as the budget of their own dataset', async () => {
    const own = await publishOrders({ ...team, owner: team.analyst });
    const target = { datasetId: orders.datasetId, formula: 'sum([amount])' };
    await own.call('saveMetric', { name: 'Revenue', formula: 'sum([amount])', target });

    expect(await own.call('aggregate', { kind: 'query', metrics: ['target([Revenue])'] })).toMatchObject({
      totals: [15],
    });
    expect(await queryWorkspace(team.analyst, 'restrictions', { datasetIds: [own.datasetId] })).toMatchObject(
      [{ filterLists: null, hasRestrictedSource: true }],
    );
  });
});

test('a viewer gets no dataset definition', async () => {
  expect(await queryWorkspace(team.viewer, 'datasets')).toEqual([]);
});

test('a demoted owner is bound by the rules', async () => {
  const ownTeam = await setUpGroup();
  const ownOrders = await publishOrders(ownTeam);
  await ownOrders.limitTo(NORTH);
  await ownTeam.admin.call('setMemberRole', {
    workspaceId: ownTeam.workspaceId,
    userId: ownTeam.owner.userId,
    role: 'viewer',
  });
  expect(await ownOrders.queryTotal(ownTeam.owner)).toBeNull();
});

describe('viewAs', () => {
  test('gives an admin the member’s rows, by the member’s address', async () => {
    await orders.call('appendRows', {
      rows: [
        { region: team.viewer.email, amount: 1 },
        { region: team.admin.email, amount: 2 },
      ],
    });
    await orders.setRules([OWN_ROWS]);
    expect(await orders.queryTotal(team.admin, { viewAs: team.viewer.userId })).toBe(1);
  });

  test('does not let an owner test a guess of the member’s address', async () => {
    await orders.setRules([OWN_ROWS]);
    await expectRefusal(orders.queryTotal(team.owner, { viewAs: team.viewer.userId }), 'viewAsNeedsAdmin');
  });

  test('gives a restricted analyst no more than their own rows', async () => {
    await orders.limitTo(NORTH);
    expect(await orders.queryTotal(team.analyst, { viewAs: team.admin.userId })).toBe(15);
  });

  test('does not tell a restricted analyst the member’s filters', async () => {
    await orders.setRules([{ groupId: await team.saveGroup([team.viewer]), filters: [NORTH] }]);
    expect(await queryWorkspace(team.analyst, 'restrictions', { viewAs: team.viewer.userId })).toMatchObject([
      { filterLists: [] },
    ]);
  });

  test('applies to its own request of a batch only', async () => {
    await orders.limitTo(NORTH);
    const request = { kind: 'profile', datasetId: orders.datasetId };
    const { results } = await team.owner.call('aggregate', {
      requests: [{ ...request, viewAs: team.analyst.userId }, request],
    });
    expect(results).toMatchObject([{ rowCount: 2 }, { rowCount: 3 }]);
  });

  test('refuses someone who is not a member', async () => {
    await expectRefusal(
      orders.queryTotal(team.admin, { viewAs: (await createUser()).userId }),
      'memberNotFound',
    );
  });
});
