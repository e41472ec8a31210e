import { foldSearchText } from '@core/common/search-text';

import { compareNames } from './compare-names';

/** The items whose text contains `searchText`, ignoring letter case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const searchTerm = foldSearchText(searchText.trim());
  return items.filter((item) => foldSearchText(getText(item)).includes(searchTerm));
}

/** The members whose name or address contains `searchText`, by name. `emails` is by user id. */
export function searchMembers<Item extends { userId: string; displayName: string }>(
  members: readonly Item[],
  searchText: string,
  emails: Record<string, string> = {},
): Item[] {
  return filterBySearch(
    members,
    searchText,
    ({ userId, displayName }) => `${displayName} ${emails[userId] ?? ''}`,
  ).sort((first, second) => compareNames(first.displayName, second.displayName));
}
