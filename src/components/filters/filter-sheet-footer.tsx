import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FacetsResult } from '@core/api/facets';
import { MAX_FILTERS_PER_REQUEST } from '@core/common/limits';
import { isMetricFilter, MAX_METRIC_FILTERS } from '@core/queries/filters';
import { countsAllRows } from '@core/queries/metric-filters';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useFilterDescriber } from '@/hooks/use-filter-description';
import { useFormatters } from '@/i18n/use-formatters';
import { useIsNarrowLayout } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';

import type { FilterDraft } from './use-filter-draft';

/** Room for both lines of Apply, so that the footer keeps its height while a preview loads. */
const BUTTON_HEIGHT = 48;

interface FilterSheetFooterProps {
  draft: FilterDraft;
  /** Undefined until the server has counted the draft. */
  preview: Pick<FacetsResult, 'rowCount' | 'metric'> | undefined;
  /** False offline for filters whose results are not on the device. */
  isAvailable: boolean;
  onApply: () => void;
}

export function FilterSheetFooter({ draft, preview, isAvailable, onApply }: FilterSheetFooterProps) {
  const { t } = useTranslation(['filters', 'common', 'captions', 'sheet']);
  const { describeField, describeMetric } = useFilterDescriber();
  const { formatCompact } = useFormatters();
  const isNarrowLayout = useIsNarrowLayout();
  const { filters, clearableCount, invalidField } = draft;

  function getRefusal(): string | undefined {
    if (filters.length > MAX_FILTERS_PER_REQUEST)
      return t('tooManyFilters', { count: MAX_FILTERS_PER_REQUEST });
    if (filters.filter(isMetricFilter).length > MAX_METRIC_FILTERS)
      return t('sheet:metric.tooMany', { limit: MAX_METRIC_FILTERS });
    return isAvailable ? undefined : t('offline.unavailable');
  }

  const refusal = getRefusal();

  // What happens while typing is said on the button, since a notice would take the room left by the keyboard.
  function getApplyTexts(): { label: string; detail?: string } {
    if (invalidField) return { label: t('checkField', { field: describeField(invalidField) }) };
    if (!preview || refusal) return { label: t('common:apply') };
    const { metric } = preview;
    const count = metric?.notApplied.length === 0 ? metric.rowCount : preview.rowCount;
    if (!metric || metric.total === null || countsAllRows(metric.reference))
      return { label: count === null ? t('common:apply') : t('apply', { count }) };

    const { reference, total, rowCount, notApplied } = metric;
    const value = formatCompact(total, reference.format);
    const caveat =
      notApplied.length > 0 && t('captions:notApplied', { fields: notApplied.map(describeField).join(', ') });
    // Beside "Apply" the value would wrap on a narrow phone.
    const details = isNarrowLayout ? [value, caveat] : [caveat || t('common:rowCount', { count: rowCount })];
    return {
      label: isNarrowLayout ? t('common:apply') : t('sheet:apply', { value }),
      detail: [describeMetric(reference), ...details].filter(Boolean).join(' · '),
    };
  }

  return (
    <>
      {refusal && <Notice tone="warning" message={refusal} />}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={clearableCount > 0 ? t('clearWithCount', { count: clearableCount }) : t('common:clear')}
          isDisabled={clearableCount === 0}
          onPress={draft.clear}
          style={styles.clear}
        />
        <Button
          {...getApplyTexts()}
          isDisabled={refusal !== undefined || invalidField !== undefined}
          onPress={onApply}
          style={styles.apply}
        />
      </View>
    </>
  );
}

// Apply is the wider button, so that a six-digit count fits on one line.
const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  clear: { minWidth: '32%', minHeight: BUTTON_HEIGHT },
  apply: { flexGrow: 1, flexBasis: '50%', minHeight: BUTTON_HEIGHT },
});
