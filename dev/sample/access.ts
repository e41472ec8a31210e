import type { CallableInput } from '@core/api/callables';

import type { Session } from '../client/session';

interface SampleAccess {
  workspaceId: string;
  /** Each has the field Region. */
  datasetIds: string[];
  headOffice: Session[];
  eastManager: Session;
}

/** Limits the datasets to one group per region and to the head office, whose group id it returns. */
export async function limitByRegion(
  admin: Session,
  { workspaceId, datasetIds, headOffice, eastManager }: SampleAccess,
): Promise<string> {
  async function createGroup(name: string, members: Session[]): Promise<string> {
    const userIds = members.map(({ userId }) => userId);
    return (await admin.call('saveGroup', { workspaceId, name, userIds })).groupId;
  }

  const headOfficeId = await createGroup('Head office', headOffice);
  const rules: CallableInput<'setDatasetAccess'>['rules'] = [{ groupId: headOfficeId, filters: [] }];
  for (const region of ['East', 'North', 'South', 'West']) {
    const groupId = await createGroup(region, region === 'East' ? [eastManager] : []);
    rules.push({ groupId, filters: [{ field: 'Region', op: 'in', values: [region] }] });
  }
  for (const datasetId of datasetIds) await admin.call('setDatasetAccess', { datasetId, rules });
  return headOfficeId;
}
