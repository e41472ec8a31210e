import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Field } from '@core/datasets/fields';
import { DomainError } from '@core/errors/domain-error';

import { ResultCaption } from '@/components/captions/result-caption';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { isChartResult } from '@/dashboard/groups';
import { getWidgetQuery } from '@/dashboard/widget-query';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFreshness } from '@/hooks/use-freshness';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing, typography } from '@/theme/tokens';
import { getMeasureLabel } from '@core/wording/measure-label';
import { createWidgetPresenter } from '@core/wording/widget-presenter';

import { BarsSkeleton, QueryBoundary } from '@/components/screen/query-boundary';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { getPlainMeasure, getDatasetIds } from '../derived-widgets';
import { FieldPicker } from '../field-picker';
import { BreakdownChart, type BreakdownTarget } from './breakdown-chart';
import { listBreakdownFields } from './breakdown-fields';

interface BreakdownProps extends BreakdownTarget {
  fields: Field[];
  initialFieldName: string;
}

function Breakdown({ fields, initialFieldName, ...target }: BreakdownProps) {
  const { widget, groupFilters, metricIndex } = target.selection;
  const [fieldName, setFieldName] = useState(initialFieldName);
  const { t } = useTranslation('charts');
  const formatters = useFormatters();
  const filters = [...target.selection.filters, ...groupFilters];
  const query = useDatasetQuery(
    { ...getWidgetQuery(widget, filters), breakdownBy: fieldName, metricIndex },
    { datasetIds: getDatasetIds(widget), definition: widget },
  );
  const freshness = useFreshness()(query);
  const getErrorMessage = useErrorMessage();
  const measure = getPlainMeasure(widget, metricIndex);
  const measureLabel = getMeasureLabel(measure, t);

  // The group's field was closed while the sheet was open, so the answer covers all groups.
  const skippedFilter = groupFilters.find(({ field }) => query.data?.notApplied.includes(field));
  if (skippedFilter) {
    return (
      <Notice message={getErrorMessage(new DomainError('fieldNotOpen', { field: skippedFilter.field }))} />
    );
  }

  return (
    <View style={styles.content}>
      <View>
        <Text variant="subheading">
          {query.data && isChartResult(query.data)
            ? `${measureLabel}: ${createWidgetPresenter(measure, query.data, t, formatters).formatExact(query.data.total)}`
            : measureLabel}
        </Text>
        <View style={styles.caption}>
          {query.data && <ResultCaption result={query.data} variant="full" freshness={freshness} />}
        </View>
      </View>
      <FieldPicker
        label={t('actions.breakDown')}
        fields={fields}
        fieldName={fieldName}
        onChange={setFieldName}
      />
      <QueryBoundary query={query} skeleton={<BarsSkeleton />} style={styles.chart}>
        {(breakdown) => isChartResult(breakdown) && <BreakdownChart {...target} result={breakdown} />}
      </QueryBoundary>
    </View>
  );
}

export function BreakdownSheet({
  dashboardId,
  isOpen,
  onClose,
  ...target
}: SheetControl & BreakdownTarget & { dashboardId?: string }) {
  const { t } = useTranslation(['analysis', 'charts']);
  const datasetIds = getDatasetIds(target.selection.widget);
  const [datasetId = ''] = datasetIds;
  const openFields = useDatasetQuery(
    {
      kind: 'facets',
      source: dashboardId ? { dashboardId, datasetId } : { datasetId },
      includeSuggested: true,
    },
    { datasetIds, isEnabled: isOpen },
  );

  return (
    <Sheet isOpen={isOpen} onClose={onClose} icon={IconArrowsSplit} title={t('charts:actions.breakDown')}>
      <View style={styles.body}>
        <ReadBoundary read={openFields} skeleton={<BarsSkeleton />} isCompact>
          {(facets) => {
            const fields = listBreakdownFields(facets, target.selection);
            return fields[0] ? (
              <Breakdown {...target} fields={fields} initialFieldName={fields[0].name} />
            ) : (
              <EmptyState
                isCompact
                tone="neutral"
                icon={IconArrowsSplit}
                title={t('breakdown.noFields')}
                message={t('breakdown.noFieldsHint')}
              />
            );
          }}
        </ReadBoundary>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for six bars, so that the chips stay under the thumb from one small field to the next.
  body: { minHeight: 424 },
  caption: { minHeight: 2 * typography.caption.lineHeight },
  content: { flexGrow: 1, gap: 6 },
  // Cancels the chart's own padding, so that its text lines up with the sheet's.
  chart: { flexGrow: 1, marginHorizontal: -spacing.md },
});
