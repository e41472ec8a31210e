import { CALLABLES } from '@core/api/callables';
import { getDatabase } from '@server/platform/firebase';
import { getMemberRef } from '@server/platform/membership';
import { buildMemberDocument } from '@server/workspaces/member-documents';
import { createDashboard, createDataset, createWidgetDefinition, SMALL_ORDERS } from '@test/support/content';
import { callInProcess, createUser } from '@test/support/server';
import { beforeAll, expect, test } from 'vitest';

const MEMBERS = ['viewer', 'analyst', 'owner', 'admin'];
const BUILDERS = ['analyst', 'owner', 'admin'];
const EDITORS = ['owner', 'admin'];
const OWNER = ['owner'];
const ADMIN = ['admin'];
const ROLES_BY_ACTOR = { viewer: 'viewer', analyst: 'analyst', owner: 'analyst', target: 'viewer' };
/** These act only on what is the caller's own, or need no session. */
const UNRESTRICTED_CALLABLES = [
  'createWorkspace',
  'redeemInvite',
  'setDisplayName',
  'deleteAccount',
  'cancelUpload',
  'redeemSignInTicket',
];
const REFUSAL_CODES = ['unauthenticated', 'permission-denied', 'not-found'];
const CSV = 'region,amount,day\nEast,1,2026-06-04';
const ROW_COUNT_METRIC = { name: 'Orders', formula: 'count()' };
const JUNE = { from: '2026-06-01', to: '2026-06-30' };

const users = {};

beforeAll(async () => {
  for (const label of ['outsider', 'admin', ...Object.keys(ROLES_BY_ACTOR)])
    users[label] = await createUser(label);
  await users.outsider.call('createWorkspace', { name: 'Other' });
});

async function createWorkspace() {
  const { id: workspaceId } = await getDatabase().collection('workspaces').add({
    name: 'Sales Ops',
    timeZone: 'UTC',
    weekStart: 'monday',
    createdBy: users.admin.userId,
    createdAt: new Date(),
  });
  const writes = Object.entries({ ...ROLES_BY_ACTOR, admin: 'admin' }).map(async ([label, role]) =>
    getMemberRef(workspaceId, users[label].userId).set(
      await buildMemberDocument(workspaceId, users[label], role),
    ),
  );
  await Promise.all(writes);
  return { workspaceId };
}

// Each of these adds to the input the ids of something that it creates as `owner`.

async function addDataset({ workspaceId }) {
  const datasetId = await createDataset(users.owner, workspaceId);
  const dataset = await getDatabase().doc(`datasets/${datasetId}`).get();
  return { datasetId, loadId: dataset.get('undoableLoadId') };
}

async function addDashboard({ workspaceId, datasetId, groupId, isPublished = true }) {
  const widgets = datasetId ? [createWidgetDefinition(datasetId)] : [];
  const { dashboardId, widgetIds, revision } = await createDashboard(users.owner, workspaceId, {
    widgets,
    isPublished,
    audience: groupId && [groupId],
  });
  return { dashboardId, widgetId: widgetIds[0], baseRevision: revision, source: { dashboardId } };
}

async function addUpload({ workspaceId }) {
  const file = { workspaceId, fileName: 'orders.csv', contentType: 'text/csv', byteCount: CSV.length };
  const { uploadId } = await users.owner.call('startUpload', file);
  const part = { uploadId, partIndex: 0, base64: btoa(CSV) };
  await users.owner.call('uploadPart', part);
  return part;
}

async function addLookupSource({ workspaceId }) {
  const lookupDatasetId = await createDataset(users.owner, workspaceId);
  return { lookupDatasetId, field: 'day', lookupField: 'day', fields: ['region'] };
}

async function addLookup(input) {
  await users.owner.call('saveLookup', input);
  const dataset = await getDatabase().doc(`datasets/${input.datasetId}`).get();
  return { lookupId: dataset.get('lookups')[0].id };
}

const addLoaderKey = (input) => users.owner.call('createLoaderKey', input);
const archiveDataset = (input) => users.owner.call('archiveDataset', input);
const addMetric = ({ datasetId }) => users.owner.call('saveMetric', { datasetId, ...ROW_COUNT_METRIC });
const addUnsavedWidget = ({ datasetId }) => ({ widget: createWidgetDefinition(datasetId) });
const addTargetMember = () => ({ userId: users.target.userId });
const addGroup = ({ workspaceId }) =>
  users.admin.call('saveGroup', { workspaceId, name: 'East', userIds: [users.viewer.userId] });
const omitDataset = () => ({ datasetId: undefined });

async function addAlertSource({ workspaceId, datasetId, isPublished = true }) {
  const widgets = [createWidgetDefinition(datasetId, { type: 'kpi', dimension: null })];
  const { dashboardId, widgetIds } = await createDashboard(users.owner, workspaceId, {
    widgets,
    isPublished,
  });
  return {
    alertId: dashboardId,
    source: { widgetId: widgetIds[0] },
    condition: { kind: 'above', threshold: 1 },
  };
}

const ENGLISH = { language: 'en', locale: 'en' };
const ON_WIDGET = [addDataset, addDashboard];

/** Callable, allowed actors, fixed input, set-up steps. */
const CASES = [
  ['updateWorkspace', ADMIN, { name: 'Finance' }],
  ['deleteWorkspace', ADMIN, {}],
  ['createInvite', ADMIN, { role: 'viewer' }],
  ['revokeInvite', ADMIN, { code: 'AAAAAAAA' }],
  ['listMemberEmails', ADMIN, {}],
  ['setMemberRole', ADMIN, { role: 'admin' }, [addTargetMember]],
  ['removeMember', ADMIN, {}, [addTargetMember]],
  ['saveGroup', ADMIN, { name: 'East', userIds: [] }],
  ['saveGroup', ADMIN, { name: 'West', userIds: [] }, [addGroup]],
  ['deleteGroup', ADMIN, {}, [addGroup]],
  ['setMemberGroups', ADMIN, { groupIds: [] }, [addTargetMember]],
  ['setDatasetAccess', EDITORS, { rules: [] }, [addDataset]],
  ['listDatasetMembers', EDITORS, {}, [addDataset]],

  ['createDataset', BUILDERS, SMALL_ORDERS],
  ['appendRows', EDITORS, { rows: [{ amount: 1 }] }, [addDataset]],
  ['getEditableRows', EDITORS, {}, [addDataset]],
  ['findRows', EDITORS, { terms: [] }, [addDataset]],
  ['editRows', EDITORS, { corrections: [], addedRows: [['East', 1, null]] }, [addDataset]],
  ['setDatasetKey', EDITORS, { fields: ['day'] }, [addDataset]],
  ['setMainDate', EDITORS, { field: 'day' }, [addDataset]],
  ['saveField', EDITORS, { name: 'rep' }, [addDataset]],
  ['previewFieldType', EDITORS, { name: 'amount', type: 'text' }, [addDataset]],
  ['deleteField', EDITORS, { name: 'amount' }, [addDataset]],
  ['saveLookup', EDITORS, {}, [addDataset, addLookupSource]],
  ['removeLookup', EDITORS, {}, [addDataset, addLookupSource, addLookup]],
  ['getDatasetLimits', BUILDERS, {}],
  ['deleteArchivedDataset', EDITORS, {}, [addDataset, archiveDataset]],
  ['undoLoad', EDITORS, {}, [addDataset]],
  ['renameDataset', EDITORS, { name: 'Sales' }, [addDataset]],
  ['getDatasetUsage', EDITORS, {}, [addDataset]],
  ['listBrokenWidgets', EDITORS, { name: 'amount' }, [addDataset]],
  ['saveMetric', EDITORS, ROW_COUNT_METRIC, [addDataset]],
  ['removeMetric', EDITORS, ROW_COUNT_METRIC, [addDataset, addMetric]],
  ['archiveDataset', EDITORS, {}, [addDataset]],
  ['restoreDataset', EDITORS, {}, [addDataset, archiveDataset]],
  ['createLoaderKey', EDITORS, {}, [addDataset]],
  ['listLoaderKeys', EDITORS, {}, [addDataset]],
  ['revokeLoaderKey', EDITORS, {}, [addDataset, addLoaderKey]],
  ['saveCalculatedField', EDITORS, { name: 'one', formula: '1' }, [addDataset]],
  [
    'removeCalculatedField',
    EDITORS,
    { name: 'one', formula: '1' },
    [addDataset, (input) => users.owner.call('saveCalculatedField', input)],
  ],

  ['startUpload', BUILDERS, { fileName: 'orders.csv', contentType: 'text/csv', byteCount: 1 }],
  ['readPastedCells', BUILDERS, { text: 'region\nEast' }],
  ['uploadPart', OWNER, {}, [addUpload]],
  ['inspectUpload', OWNER, {}, [addUpload]],
  ['commitUpload', OWNER, { target: { mode: 'create', ...SMALL_ORDERS } }, [addUpload]],

  ['saveDashboard', BUILDERS, { title: 'New', widgets: [] }],
  ['saveDashboard', EDITORS, { title: 'Renamed', widgets: [] }, [addDashboard]],
  ['setDashboardState', EDITORS, { state: 'draft' }, [addDashboard]],
  [
    'saveImagePart',
    EDITORS,
    { part: { imageId: 'i', partIndex: 0, partCount: 1, base64: 'AAAA' } },
    [addDashboard],
  ],

  ['saveAlert', MEMBERS, ENGLISH, [addDataset, addAlertSource]],
  ['saveAlert', EDITORS, { ...ENGLISH, isPublished: false }, [addDataset, addAlertSource]],
  ['saveMailSettings', MEMBERS, ENGLISH],

  ['aggregate', MEMBERS, { kind: 'widget' }, ON_WIDGET],
  ['aggregate', EDITORS, { kind: 'widget', isPublished: false }, ON_WIDGET],
  ['aggregate', BUILDERS, {}, [addDataset, addUnsavedWidget]],
  ['aggregate', BUILDERS, { kind: 'rows' }, [addDataset]],
  ['aggregate', BUILDERS, { kind: 'rows' }, [...ON_WIDGET, omitDataset]],
  ['aggregate', BUILDERS, { kind: 'query', metrics: ['count()'] }, [addDataset]],
  ['aggregate', BUILDERS, { kind: 'profile' }, [addDataset]],
  ['aggregate', BUILDERS, { kind: 'formula', formula: '[amount]' }, [addDataset]],
  ['aggregate', MEMBERS, { kind: 'change', current: JUNE, previous: JUNE }, ON_WIDGET],
  ['aggregate', MEMBERS, { kind: 'facets' }, ON_WIDGET],
  ['aggregate', EDITORS, { kind: 'facets', isPublished: false }, ON_WIDGET],
  ['aggregate', MEMBERS, { kind: 'values', field: 'region' }, ON_WIDGET],
  ['aggregate', MEMBERS, { kind: 'definitions' }, ON_WIDGET],
  ['aggregate', EDITORS, { kind: 'definitions', isPublished: false }, ON_WIDGET],
  ['aggregate', BUILDERS, { kind: 'lookup' }, [addDataset, addLookupSource]],
  ['aggregate', MEMBERS, { kind: 'renames', datasetIds: [] }],
  ['aggregate', MEMBERS, { kind: 'restrictions', datasetIds: [] }],
  ['aggregate', BUILDERS, { kind: 'widget' }, [...ON_WIDGET, () => ({ viewAs: users.target.userId })]],
  ...[
    { kind: 'widget' },
    { kind: 'change', current: JUNE, previous: JUNE },
    { kind: 'definitions' },
    { kind: 'facets' },
    { kind: 'values', field: 'region' },
  ].map((request) => ['aggregate', ['viewer', ...EDITORS], request, [addGroup, ...ON_WIDGET]]),
  ['aggregate', EDITORS, { kind: 'rows' }, [addGroup, ...ON_WIDGET, omitDataset]],
];

/** `unverified` and `removed` are the owner, so that nothing else explains their refusal. */
async function callAs(actor, name, input) {
  const { userId, email } = users.owner;
  if (actor === 'signedOut') return callInProcess(name, input);
  if (actor === 'unverified')
    return callInProcess(name, input, { uid: userId, token: { email, email_verified: false } });
  if (actor === 'removed') await getMemberRef(input.workspaceId, userId).delete();
  return (users[actor] ?? users.owner).call(name, input);
}

test.each(CASES)(
  '%s is allowed to exactly %j with %j',
  async (name, expectedActors, fixedInput, steps = []) => {
    const allowedActors = [];
    let input;
    for (const actor of ['signedOut', 'unverified', 'outsider', ...MEMBERS, 'removed']) {
      if (!input) {
        input = { ...fixedInput };
        for (const step of [createWorkspace, ...steps]) Object.assign(input, await step(input));
      }
      try {
        await callAs(actor, name, input);
        allowedActors.push(actor);
        // The call may have used up what the steps created.
        input = undefined;
      } catch (error) {
        if (!REFUSAL_CODES.includes(error.code)) throw error;
      }
    }
    expect(allowedActors).toEqual(expectedActors);
  },
);

test('the matrix covers every callable', () => {
  const coveredNames = new Set([...UNRESTRICTED_CALLABLES, ...CASES.map(([name]) => name)]);
  expect(coveredNames).toEqual(new Set(Object.keys(CALLABLES)));
});

test.each(UNRESTRICTED_CALLABLES.filter((name) => name !== 'redeemSignInTicket'))(
  '%s needs a verified address',
  async (name) => {
    await expect(callAs('signedOut', name, {})).rejects.toMatchObject({ code: 'unauthenticated' });
    await expect(callAs('unverified', name, {})).rejects.toMatchObject({ code: 'permission-denied' });
  },
);
