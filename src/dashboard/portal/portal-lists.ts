import { groups, sort } from 'd3-array';

import { foldSearchText } from '@core/common/search-text';
import type { Dashboard } from '@core/dashboards/dashboards';

import { compareNames } from '@/utils/compare-names';

const FIXED_LISTS = ['favorites', 'recent', 'all'] as const;

export interface PortalList {
  key: string;
  kind: (typeof FIXED_LISTS)[number] | 'collection';
  /** Of a collection. */
  name?: string;
  dashboards: Dashboard[];
}

export interface SearchResult {
  dashboard: Dashboard;
  /** The names inside it that hold what its title lacks of the search text. */
  matchedNames: string[];
}

function pickDashboards(dashboards: Dashboard[], ids: readonly string[]): Dashboard[] {
  return ids.flatMap((id) => dashboards.find((dashboard) => dashboard.id === id) ?? []);
}

/** Collections whose names differ only in letter case or accents are one. */
export function listCollections(dashboards: Dashboard[]): (PortalList & { name: string })[] {
  return groups(dashboards, ({ collection = '' }) => foldSearchText(collection))
    .filter(([foldedName]) => foldedName !== '')
    .map(([foldedName, members]) => ({
      key: `collection:${foldedName}`,
      kind: 'collection' as const,
      name: members[0]!.collection!,
      dashboards: members,
    }))
    .sort((first, second) => compareNames(first.name, second.name));
}

export function listPortalLists(
  dashboards: Dashboard[],
  { favoriteIds, recentIds }: { favoriteIds: readonly string[]; recentIds: readonly string[] },
): PortalList[] {
  const members = {
    favorites: pickDashboards(dashboards, favoriteIds),
    recent: pickDashboards(dashboards, recentIds),
    all: dashboards,
  };
  return [
    ...FIXED_LISTS.map((kind) => ({ key: kind, kind, dashboards: members[kind] })),
    ...listCollections(dashboards),
  ];
}

/** The dashboards whose title, collection or `namesById` hold every word of `searchText`. Titles come first. */
export function searchDashboards(
  dashboards: readonly Dashboard[],
  namesById: ReadonlyMap<string, string[]>,
  searchText: string,
): SearchResult[] {
  const words = foldSearchText(searchText).split(/\s+/);
  const results = dashboards.flatMap((dashboard) => {
    const missingWords = words.filter((word) => !foldSearchText(dashboard.title).includes(word));
    const names = [dashboard.collection ?? '', ...(namesById.get(dashboard.id) ?? [])];
    const matches = missingWords.map((word) => names.filter((name) => foldSearchText(name).includes(word)));
    return matches.every(({ length }) => length > 0)
      ? [{ dashboard, matchedNames: [...new Set(matches.flat())] }]
      : [];
  });
  return sort(results, ({ matchedNames }) => matchedNames.length > 0);
}
