import { useQuery } from '@tanstack/react-query';

import type { CallableInput } from '@core/api/callables';

import { listBrokenWidgets } from '@/services/calculated-fields';

/** A field's deletion or, with `type`, its change to that type. */
export type FieldChange = CallableInput<'listBrokenWidgets'>;

/** The widgets that would fail after `change`. Never cached, since a decision rests on it. */
export function useBrokenWidgets(change: FieldChange) {
  return useQuery({
    queryKey: ['broken-widgets', change],
    queryFn: () => listBrokenWidgets(change),
    gcTime: 0,
  });
}
