import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { findFacet } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { isSameMetric } from '@core/queries/metric-filters';

import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import type { FacetQuery, FacetsState } from '@/hooks/use-facets';
import { spacing } from '@/theme/tokens';

import { DateOverlapNotices } from './date-overlap-notices';
import { DateRangePage } from './date-range-page';
import { FieldModes } from './field-modes';
import { useFieldMatcher } from './main-dates';
import { listFieldMetrics } from './metric-selections';
import { ReadFailure } from './read-failure';
import { type SelectionProps } from './selections';

/** Stands in for the control of a field that is still loading, could not be read, or no longer exists. */
export function MissingFacet({ read }: { read: FacetsState }) {
  const { t } = useTranslation('filters');
  if (read.error) return <ReadFailure read={read} />;
  if (!read.isCurrent) return <Spinner isCentered />;
  return (
    <EmptyState
      isCompact
      icon={IconFilterOff}
      tone="neutral"
      title={t('fields.missingTitle')}
      message={t('fields.missingMessage')}
    />
  );
}

interface FieldPageProps extends SelectionProps {
  field: Field;
  read: FacetsState;
  query: FacetQuery;
  isSearchFocused: boolean;
  /** The draft's filters, of every scope. */
  filters: readonly Filter[];
  onRemove: (filter: Filter) => void;
}

/** The full control of one field. */
export function FieldPage({
  field,
  read,
  query,
  isSearchFocused,
  filters,
  onRemove,
  ...selectionProps
}: FieldPageProps) {
  const isOnField = useFieldMatcher();
  const facet = findFacet(read.data?.facets ?? [], field);
  if (!facet) return <MissingFacet read={read} />;
  if (facet.type !== 'date') {
    const { fields = [], metrics = [], metric: shownMetric } = read.data ?? {};
    const fieldMetrics = sort(
      listFieldMetrics(metrics, findFacet(fields, field)),
      ({ reference }) => !(shownMetric && isSameMetric(reference, shownMetric.reference)),
    );
    return (
      <FieldModes
        facet={facet}
        query={query}
        metrics={fieldMetrics}
        isSearchFocused={isSearchFocused}
        onRemove={onRemove}
        {...selectionProps}
      />
    );
  }
  return (
    <>
      <DateOverlapNotices
        filters={filters.filter((filter) => isOnField(filter, field))}
        onRemove={onRemove}
        style={styles.overlap}
      />
      <DateRangePage facet={facet} {...selectionProps} />
    </>
  );
}

const styles = StyleSheet.create({
  overlap: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
