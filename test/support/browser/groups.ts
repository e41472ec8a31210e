import { getButton, getSheet, waitForSheetToSettle } from './controls';

export async function createGroup({ admin, workspaceId }, name, members) {
  const userIds = members.map(({ userId }) => userId);
  return (await admin.call('saveGroup', { workspaceId, name, userIds })).groupId;
}

export function limitToRegion({ admin }, datasetId, groupId, region) {
  const filters = [{ field: 'region', op: 'in', values: [region] }];
  return admin.call('setDatasetAccess', { datasetId, rules: [{ groupId, filters }] });
}

/** Taps the button `buttonName` and returns the sheet that it opens. */
export async function openSheet(page, buttonName, sheetName) {
  await getButton(page, buttonName).tap();
  await waitForSheetToSettle(page, sheetName);
  return getSheet(page, sheetName);
}
