import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dashboard } from '@core/dashboards/dashboards';
import type { Field } from '@core/datasets/fields';
import type { Filter } from '@core/queries/filters';
import { isPeriodFilter } from '@core/queries/period-filters';

import { Chip } from '@/components/ui/chip';
import { MountOnOpen } from '@/components/ui/mount-on-open';
import { useWorkspace } from '@/contexts/workspace-context';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useGlobalFilters } from '@/hooks/use-global-filters';
import { useViewGuard } from '@/hooks/use-offline-availability';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { getCardQuery } from './card-query';

import { ChipScroller } from '@/components/filters/chip-scroller';
import { FilterChips } from '@/components/filters/filter-chips';
import { FilterSheet } from '@/components/filters/filter-sheet';
import { GlobalValueChip } from '@/components/filters/global-value-chip';
import { PeriodSheet } from '@/components/filters/period-sheet';
import { findSelection, isEffective, setSelection } from '@/components/filters/selections';
import { getFilterPage, type SheetPage } from '@/components/filters/sheet-page';

const BAR_PADDING = 6;

/** The portal's period and dimension chips, which apply to every dashboard that has their fields. */
export function GlobalFilterBar({ dashboards }: { dashboards: readonly Dashboard[] }) {
  const { t } = useTranslation(['filters', 'period']);
  const { describeCondition } = useFilterDescriber();
  const { workspaceId } = useWorkspace();
  const { isReady, filters, setFilters } = useGlobalFilters();
  const guardView = useViewGuard();
  const [page, setPage] = useState<SheetPage | null>(null);
  const [openFieldName, setOpenFieldName] = useState<string | null>(null);
  const [isPeriodOpen, setIsPeriodOpen] = useState(false);
  if (!isReady) return <View style={styles.bar} />;

  const target = {
    source: { workspaceId },
    datasetIds: [...new Set(dashboards.flatMap((dashboard) => dashboard.datasetIds))],
  };
  const query = { ...target, filters: [], selections: filters };
  const period = filters.find(isPeriodFilter);
  const hasDefaultPeriods = dashboards.some(({ defaultView }) => defaultView.filters.some(isPeriodFilter));
  // A chip outlasts its last value while its pop-up is open, so that another value can be picked.
  const textFieldNames = new Set(filters.filter(({ type }) => type === 'text').map(({ field }) => field));
  if (openFieldName !== null) textFieldNames.add(openFieldName);

  function getQueries(nextFilters: Filter[]) {
    return dashboards.flatMap((dashboard) => getCardQuery(dashboard, nextFilters) ?? []);
  }

  function applyFilters(nextFilters: Filter[]) {
    guardView(getQueries(nextFilters), () => {
      setFilters(nextFilters);
    });
  }

  function replaceFilter(current: Filter | undefined, replacement?: Filter) {
    const others = filters.filter((filter) => filter !== current);
    applyFilters(
      replacement?.type && isEffective(replacement)
        ? setSelection(
            others,
            { name: replacement.field, type: replacement.type },
            { ...replacement, scope: 'global' },
          )
        : others,
    );
  }

  return (
    <View role="toolbar" aria-label={t('global.title')} style={styles.bar}>
      <ChipScroller>
        <Chip
          hasChevron
          icon={IconCalendar}
          label={period ? describeCondition(period) : t('period:title')}
          accessibilityLabel={t('period:label', {
            period: period ? describeCondition(period) : t('period:portalNone'),
          })}
          isSelected={period !== undefined}
          onPress={() => setIsPeriodOpen(true)}
        />
        {[...textFieldNames].sort().map((name) => {
          const field: Field = { name, type: 'text' };
          const current = findSelection(filters, field);
          return (
            <GlobalValueChip
              key={name}
              field={field}
              query={query}
              selection={current}
              isOpen={name === openFieldName}
              onOpenChange={(isOpen) => {
                setOpenFieldName(isOpen ? name : null);
              }}
              onChange={(selection) => {
                replaceFilter(current, selection);
              }}
              onSearch={() => {
                setOpenFieldName(null);
                setPage({ name: 'field', field, isSearchFocused: true });
              }}
            />
          );
        })}
        <FilterChips
          filters={filters.filter((filter) => filter !== period && filter.type !== 'text')}
          onPress={(filter) => {
            setPage(getFilterPage(filter));
          }}
          onRemove={replaceFilter}
        />
        <Chip
          icon={IconPlus}
          label={t('global.add')}
          accessibilityLabel={t('global.addLabel')}
          onPress={() => {
            setPage({ name: 'overview' });
          }}
        />
      </ChipScroller>
      <MountOnOpen isOpen={isPeriodOpen}>
        <PeriodSheet
          isOpen={isPeriodOpen}
          onClose={() => setIsPeriodOpen(false)}
          query={query}
          notice={hasDefaultPeriods ? t('period:portalNotice') : undefined}
          emptyLabel={t('period:portalNone')}
          selection={period}
          onChange={(selection) => replaceFilter(period, selection)}
        />
      </MountOnOpen>
      <MountOnOpen isOpen={page !== null}>
        <FilterSheet
          {...target}
          page={page}
          onPageChange={setPage}
          filters={filters}
          scope="global"
          onApply={applyFilters}
          getQueries={getQueries}
        />
      </MountOnOpen>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', minHeight: MIN_TOUCH_SIZE + 2 * BAR_PADDING, paddingVertical: BAR_PADDING },
});
