import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MetricChoice, NumberFacet, TextFacet } from '@core/api/facets';
import { removeFloatResidue } from '@core/common/float-residue';
import {
  CONDITION_KINDS,
  type Filter,
  isThresholdKind,
  MAX_CONDITION_COUNT,
  type MetricCondition,
  type MetricFilter,
} from '@core/queries/filters';
import { isSameMetric } from '@core/queries/metric-filters';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import type { FacetQuery } from '@/hooks/use-facets';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useValueSearch } from '@/hooks/use-value-search';
import { spacing } from '@/theme/tokens';

import { createCondition, listUsableMetrics } from './metric-selections';
import { NumberInput } from './number-input';
import { isValidSelection, type SelectionProps } from './selections';
import { ValueControls } from './value-controls';
import { ValueList } from './value-list';

interface MetricFilterPageProps extends SelectionProps {
  facet: TextFacet | NumberFacet;
  query: FacetQuery;
  metrics: readonly MetricChoice[];
  selection: MetricFilter;
  onRemove: (filter: Filter) => void;
}

function isDateFilter({ type }: Filter): boolean {
  return type === 'date';
}

/** Lists the values by the condition's own metric. Inactive ones are shown with their figures of all time. */
function createListQuery(query: FacetQuery, { kind, metric }: MetricCondition): FacetQuery {
  const order = query.order === 'name' ? 'name' : kind === 'bottom' ? 'smallest' : 'largest';
  const omitDates = (filters: Filter[]) =>
    filters.filter((filter) => kind !== 'inactive' || !isDateFilter(filter));
  return {
    ...query,
    metric,
    order,
    filters: omitDates(query.filters),
    selections: omitDates(query.selections),
  };
}

/** Keeps the values of a field by what their rows add up to, and lists them. */
export function MetricFilterPage({
  facet,
  query,
  metrics,
  selection,
  onChange,
  onRemove,
}: MetricFilterPageProps) {
  const { t } = useTranslation(['sheet', 'filters']);
  const { describeMetric } = useFilterDescriber();
  const { condition } = selection;
  const { kind, value, metric } = condition;
  const valueSearch = useValueSearch(createListQuery(query, condition), {
    field: facet.name,
    type: facet.type,
    onlySelected: true,
  });
  const dateFilters = [...query.filters, ...query.selections].filter(isDateFilter);
  const references = listUsableMetrics(metrics, kind);
  const isThreshold = isThresholdKind(kind);
  const isPercent = isThreshold && metric.format?.style === 'percent';
  const scale = isPercent ? 100 : 1;
  const isValid = isValidSelection(selection);
  const valueError = isThreshold
    ? t('filters:range.notNumber')
    : t('metric.countError', { limit: MAX_CONDITION_COUNT });

  function changeCondition(changes: Partial<MetricCondition>) {
    onChange({ ...selection, condition: { ...condition, ...changes } });
  }

  return (
    <>
      <ValueList
        field={facet}
        valueSearch={valueSearch}
        emptyMessage={t('metric.noMatches')}
        header={
          kind === 'inactive' && dateFilters.length > 0 ? (
            <View style={styles.notice}>
              <Notice message={t('metric.inactiveWithDates')} />
              <Button
                variant="outline"
                label={t('metric.removeDates')}
                onPress={() => dateFilters.forEach((filter) => onRemove(filter))}
              />
            </View>
          ) : undefined
        }
      />
      <ValueControls
        field={facet}
        hasModeSwitch
        status={isValid && valueSearch.isCurrent && t('keptValues', { count: valueSearch.matchCount })}
        selection={selection}
        onChange={onChange}
      >
        <ChipRow role="radiogroup" label={t('metric.condition')}>
          {CONDITION_KINDS.flatMap((candidate) => createCondition(candidate, metrics, condition) ?? []).map(
            (next) => (
              <Chip
                key={next.kind}
                role="radio"
                label={t(`metric.kinds.${next.kind}`)}
                isSelected={next.kind === kind}
                onPress={() => {
                  if (next.kind !== kind) changeCondition(next);
                }}
              />
            ),
          )}
        </ChipRow>
        <View style={styles.inputs}>
          <NumberInput
            key={kind}
            label={t(isPercent ? 'metric.percent' : `metric.values.${kind}`)}
            keyboardType={isThreshold ? SIGNED_NUMBER_KEYBOARD : 'number-pad'}
            selectTextOnFocus
            value={removeFloatResidue(value * scale)}
            error={isValid ? undefined : valueError}
            onChange={(typedValue) =>
              changeCondition({ value: removeFloatResidue((typedValue ?? NaN) / scale) })
            }
            style={styles.value}
          />
          <Select
            label={t(kind === 'inactive' ? 'metric.rowsOf' : 'metric.label')}
            placeholder={describeMetric(metric)}
            options={references.map((reference) => ({ value: reference, label: describeMetric(reference) }))}
            value={references.find((reference) => isSameMetric(reference, metric))}
            onChange={(reference) => changeCondition({ metric: reference })}
            style={styles.metric}
          />
        </View>
      </ValueControls>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  inputs: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  value: { flex: 2 },
  metric: { flex: 3 },
});
