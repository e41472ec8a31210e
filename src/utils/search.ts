import { foldSearchText } from '@core/common/search-text';

/** The items whose text contains `searchText`, ignoring letter case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string,
): Item[] {
  const searchTerm = foldSearchText(searchText.trim());
  return items.filter((item) => foldSearchText(getText(item)).includes(searchTerm));
}
