import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findFacet, MAX_FACET_VALUES } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';

import { Chip } from '@/components/ui/chip';
import { Popover } from '@/components/ui/popover';
import { Text } from '@/components/ui/text';
import { type FacetQuery, useFacets } from '@/hooks/use-facets';
import { useFilterDescriber, useFilterDescription } from '@/hooks/use-filter-description';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { MissingFacet } from './field-page';
import type { SelectionProps } from './selections';
import { TopValues } from './top-values';
import { FacetMetricContext } from './use-figure-labels';
import { ValueModeSwitch } from './value-mode-switch';

interface ValueMenuProps extends SelectionProps {
  field: Field;
  query: FacetQuery;
  onSearch: () => void;
}

function ValueMenu({ field, query, selection, onChange, onSearch }: ValueMenuProps) {
  const { t } = useTranslation('sheet');
  const { describeMetric } = useFilterDescriber();
  // A field's own selection changes none of its counts, so the opening query serves every tap.
  const [openingQuery] = useState(query);
  const read = useFacets(openingQuery, { fields: [field] });
  const facet = findFacet(read.data?.facets ?? [], field);
  if (facet?.type !== 'text') return <MissingFacet read={read} />;

  const metric = read.data?.metric;
  return (
    <View role="group" aria-label={field.name} style={styles.menu}>
      <View style={styles.header}>
        <Text weight="semibold" numberOfLines={2} style={styles.name}>
          {field.name}
        </Text>
        {selection ? (
          <ValueModeSwitch field={field} selection={selection} onChange={onChange} />
        ) : (
          <Text variant="caption" tone="muted" align="right" numberOfLines={2} style={styles.name}>
            {metric ? describeMetric(metric.reference) : t('figures.rows')}
          </Text>
        )}
      </View>
      <FacetMetricContext value={metric}>
        <TopValues
          facet={facet}
          rowCount={MAX_FACET_VALUES}
          selection={selection}
          onChange={onChange}
          onSearch={onSearch}
        />
      </FacetMetricContext>
    </View>
  );
}

interface GlobalValueChipProps extends ValueMenuProps {
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** The chip stays without a selection, so it has nothing to remove then. */
  isPinned?: boolean;
}

/** A text field of the global filter, or pinned to a dashboard. Each tick in its pop-up applies at once. */
export function GlobalValueChip({
  isOpen,
  onOpenChange,
  isPinned = false,
  ...menuProps
}: GlobalValueChipProps) {
  const describeFilter = useFilterDescription();
  const { field, selection, onChange } = menuProps;
  const isRemovable = selection !== undefined || !isPinned;
  return (
    <Popover
      width={300}
      isPadded={false}
      isOpen={isOpen}
      onClose={() => {
        onOpenChange(false);
      }}
      anchor={
        <Chip
          label={selection ? describeFilter(selection) : field.name}
          isSelected={selection !== undefined}
          onPress={() => {
            onOpenChange(true);
          }}
          hasChevron={!isRemovable}
          onRemove={isRemovable ? () => onChange(undefined) : undefined}
        />
      }
    >
      <ValueMenu {...menuProps} />
    </Popover>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
  },
  name: { flex: 1 },
});
