import { deleteGroup, saveGroup, setMemberGroups } from '../groups/groups';
import { defineCallable } from '../platform/callable';
import { listDatasetMembers, setDatasetAccess } from './dataset-rules';

export const accessFunctions = {
  saveGroup: defineCallable('saveGroup', saveGroup),
  deleteGroup: defineCallable('deleteGroup', deleteGroup),
  setMemberGroups: defineCallable('setMemberGroups', setMemberGroups),
  setDatasetAccess: defineCallable('setDatasetAccess', setDatasetAccess),
  listDatasetMembers: defineCallable('listDatasetMembers', listDatasetMembers),
};
