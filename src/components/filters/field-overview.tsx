import IconFilterOff from '@tabler/icons-react-native/IconFilterOff';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFacetKey } from '@core/api/facets';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { FacetsState } from '@/hooks/use-facets';
import { radius, spacing } from '@/theme/tokens';

import { ChipGroup } from './chip-group';
import { FieldSection } from './field-section';
import { FilterChips } from './filter-chips';
import { useFieldMatcher } from './main-dates';
import { ReadFailure } from './read-failure';
import { RecentFilters } from './recent-filters';
import { findSelection } from './selections';
import type { FilterDraft } from './use-filter-draft';

const SKELETON_CHIP_WIDTHS = [
  [92, 104, 76],
  [80, 96],
  [104, 72, 88],
];

function OverviewSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {SKELETON_CHIP_WIDTHS.map((widths, index) => (
        <View key={index} style={styles.skeletonSection}>
          <Skeleton width={120} height={16} />
          <ChipGroup>
            {widths.map((width) => (
              <Skeleton key={width} width={width} height={32} style={styles.skeletonChip} />
            ))}
          </ChipGroup>
        </View>
      ))}
    </View>
  );
}

interface FieldOverviewProps {
  read: FacetsState;
  draft: FilterDraft;
  recentFilters: readonly Filter[];
  onOpenField: (field: Field, isSearchFocused: boolean) => void;
  onFindField: () => void;
}

/** The first page of the filter sheet: a section for each suggested or filtered field. */
export function FieldOverview({ read, draft, recentFilters, onOpenField, onFindField }: FieldOverviewProps) {
  const isOnField = useFieldMatcher();
  const { t } = useTranslation(['filters', 'sheet']);
  if (!read.data && !read.error) return <OverviewSkeleton />;

  const { facets = [], fields = [], datasets = [] } = read.data ?? {};
  const hiddenFieldCount = fields.length - facets.length;
  // A filter outlives its field, and must stay removable without a section.
  const filtersWithoutSection = [
    ...draft.inherited.filter((filter) => !facets.some((facet) => isOnField(filter, facet))),
    ...draft.selections.filter(
      (filter) => !facets.some((facet) => findSelection(draft.selections, facet) === filter),
    ),
  ];

  return (
    <>
      {fields.some(({ datasetCount }) => datasetCount < datasets.length) && (
        <Text variant="caption" tone="muted" style={styles.note}>
          {t('sheet:partialFields')}
        </Text>
      )}
      {read.data && <RecentFilters filters={recentFilters} result={read.data} draft={draft} />}
      {filtersWithoutSection.length > 0 && (
        <ChipGroup>
          <FilterChips filters={filtersWithoutSection} onRemove={draft.remove} />
        </ChipGroup>
      )}
      {(!read.data || read.status !== 'offline') && <ReadFailure read={read} />}
      {read.data && fields.length === 0 && (
        <EmptyState
          isCompact
          icon={IconFilterOff}
          title={t('fields.emptyTitle')}
          message={t('fields.emptyMessage')}
        />
      )}
      {facets.map((facet) => (
        <FieldSection
          key={getFacetKey(facet)}
          facet={facet}
          selection={findSelection(draft.selections, facet)}
          inherited={draft.inherited}
          onSelect={draft.select}
          onRemove={draft.remove}
          onOpenPage={onOpenField}
        />
      ))}
      {hiddenFieldCount > 0 && (
        <Button
          variant="outline"
          icon={IconSearch}
          label={t('fields.more', { count: hiddenFieldCount })}
          onPress={onFindField}
          style={styles.moreFields}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletonSection: { gap: spacing.lg, paddingVertical: spacing.md },
  skeletonChip: { borderRadius: radius.pill },
  note: { marginTop: spacing.sm },
  moreFields: { marginTop: spacing.md },
});
