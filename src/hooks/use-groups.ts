import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EVERYONE, type MemberGroup, memberGroupSchema } from '@core/access/groups';

import { useWorkspace } from '@/contexts/workspace-context';
import { getRoleScope } from '@/lib/cache/scopes';
import { compareNames } from '@/utils/compare-names';

import { type LiveReadState, useLiveQuery } from './use-live-read';

/** The workspace's groups, by name. Analysts and admins only. */
export function useGroups(): LiveReadState<MemberGroup[]> {
  const { workspaceId, member } = useWorkspace();
  const read = useLiveQuery({
    collection: 'groups',
    where: { workspaceId },
    schema: memberGroupSchema,
    scope: getRoleScope(member),
  });
  const groups = useMemo(
    () => read.data?.slice().sort((first, second) => compareNames(first.name, second.name)),
    [read.data],
  );
  return { ...read, data: groups };
}

/** Returns a function that lists the names of those of `groupIds` that still exist: "East, Finance". */
export function useGroupNames(): (groupIds: readonly string[]) => string {
  const { data: groups = [] } = useGroups();
  return (groupIds) => groups.flatMap(({ id, name }) => (groupIds.includes(id) ? name : [])).join(', ');
}

/** Returns a function that words an audience: "Visible to Finance", or null for everyone. */
export function useAudienceDescription(): (audience: readonly string[]) => string | null {
  const { t } = useTranslation('access');
  const listGroupNames = useGroupNames();
  const hasGroups = useGroups().data !== undefined;
  return (audience) => {
    if (audience.includes(EVERYONE)) return null;
    if (!hasGroups) return t('card.limited');
    const groups = listGroupNames(audience);
    return groups ? t('audience.visibleTo', { groups }) : t('audience.nobody');
  };
}
