import IconArrowsSplit from '@tabler/icons-react-native/IconArrowsSplit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Field } from '@core/datasets/fields';

import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getMeasureLabel } from '@/dashboard/measure-label';
import { isChartResult } from '@/dashboard/groups';
import { useWidgetPresenter } from '@/dashboard/hooks/use-widget-presenter';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { spacing } from '@/theme/tokens';

import { getPlainMeasure, getDatasetIds } from '../derived-widgets';
import { FieldPicker } from '../field-picker';
import { BarsSkeleton, QueryBoundary } from '@/components/screen/query-boundary';
import { useFilterSummary } from '../use-filter-summary';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { BreakdownChart, type BreakdownTarget } from './breakdown-chart';
import { listBreakdownFields } from './breakdown-fields';

interface BreakdownProps extends BreakdownTarget {
  fields: Field[];
  initialFieldName: string;
}

function Breakdown({ fields, initialFieldName, ...target }: BreakdownProps) {
  const { widget, result, groupFilters } = target.selection;
  const [fieldName, setFieldName] = useState(initialFieldName);
  const { t, formatExact } = useWidgetPresenter(getPlainMeasure(widget), result);
  const filters = [...target.selection.filters, ...groupFilters];
  const filterSummary = useFilterSummary(widget, filters, result.notApplied);
  const query = useDatasetQuery(
    { kind: 'widget', widgetId: widget.id, filters, breakdownBy: fieldName },
    { datasetIds: getDatasetIds(widget), definition: widget },
  );
  const measureLabel = getMeasureLabel(widget, t);

  return (
    <View style={styles.content}>
      <View>
        <Text variant="subheading">
          {query.data && isChartResult(query.data)
            ? `${measureLabel}: ${formatExact(query.data.total)}`
            : measureLabel}
        </Text>
        <Text variant="small" tone="muted">
          {filterSummary}
        </Text>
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
}: SheetControl & BreakdownTarget & { dashboardId: string }) {
  const { t } = useTranslation(['analysis', 'charts']);
  const datasetIds = getDatasetIds(target.selection.widget);
  const openFields = useDatasetQuery(
    { kind: 'facets', source: { dashboardId, datasetId: datasetIds[0] }, includeSuggested: true },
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
  body: { minHeight: 410 },
  content: { flexGrow: 1, gap: 6 },
  // Cancels the chart's own padding, so that its text lines up with the sheet's.
  chart: { flexGrow: 1, marginHorizontal: -spacing.md },
});
