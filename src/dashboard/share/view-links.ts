import { getFieldKey } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { bookmarkSchema } from '@/schemas/bookmarks';

import type { SavedView } from '../bookmarks/saved-view';

const linkedViewSchema = bookmarkSchema.pick({
  globalFilters: true,
  filters: true,
  grains: true,
  drillGrains: true,
  comparison: true,
});

/** Makes global filters the dashboard's own where it has none on their field, so that they stay off the reader's portal. */
function localizeFilters({ globalFilters, filters, ...view }: SavedView): SavedView {
  if (!globalFilters) return { ...view, filters };
  const ownKeys = filters.filter(({ scope }) => scope !== 'drill').map(({ field }) => getFieldKey(field));
  const staysGlobal = ({ field }: Filter) => ownKeys.includes(getFieldKey(field));
  const localized = globalFilters
    .filter((filter) => !staysGlobal(filter))
    .map((filter): Filter => ({ ...filter, scope: 'local' }));
  return { ...view, globalFilters: globalFilters.filter(staysGlobal), filters: [...localized, ...filters] };
}

/**
 * JSON in base64url, which no mail or chat app cuts at a quote or bracket. A `view` without `globalFilters` leaves
 * the reader's global filter unchanged.
 */
export function encodeView(view: SavedView): string {
  const bytes = new TextEncoder().encode(JSON.stringify(localizeFilters(view)));
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Null if `text` is no result of `encodeView`. */
export function decodeView(text: string): SavedView | null {
  try {
    const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
    const json = new TextDecoder().decode(Uint8Array.from(binary, (character) => character.charCodeAt(0)));
    return linkedViewSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
