import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { useWidgetRead } from '../hooks/use-widget-read';
import { WidgetCard } from './widget-card';

const NO_FILTERS: Filter[] = [];

interface WidgetTileProps {
  definition: WidgetDefinition;
  /** The stored widget that has this definition. Without it, the definition is queried as unsaved. */
  widgetId?: string;
  filters?: Filter[];
  /** False ignores taps on the content. */
  isInteractive?: boolean;
  /** Replaces the end of the header. */
  headerAction?: ReactNode;
}

/** A live widget outside a dashboard view, such as a preview. */
export function WidgetTile({ definition, widgetId, filters = NO_FILTERS, ...cardProps }: WidgetTileProps) {
  const widget = useMemo(() => ({ ...definition, id: widgetId }), [definition, widgetId]);
  const read = useWidgetRead(widget, filters);
  // The card grows to fill its parent, which must not be the caller's list.
  return (
    <View>
      <WidgetCard read={read} {...cardProps} />
    </View>
  );
}
