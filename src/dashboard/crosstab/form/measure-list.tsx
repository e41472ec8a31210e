import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findField } from '@core/datasets/fields';
import { isPlainMeasure } from '@core/metrics/measures';
import { MAX_METRICS } from '@core/queries/query';
import { listCalculations } from '@core/widgets/crosstab-options';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { getWidgetTraits } from '@core/widgets/widgets';

import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { useDataset } from '@/hooks/use-datasets';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import { describeMeasure } from '@core/wording/measure-description';

import type { DefinitionControlsProps } from '../../editor/controls/field-select';
import { MeasureSheet } from '../../editor/controls/measure-sheet';
import { moveMeasure, removeMeasure, setMeasure } from './crosstab-edits';
import { MeasureEditor, type MeasureRole } from './measure-editor';

/** A widget's measures, of which one at a time is expanded for editing. */
export function MeasureList(props: DefinitionControlsProps & { measureRole?: MeasureRole }) {
  const { definition, fields, measureRole, onChange } = props;
  const { min: minCount = 1, max: maxCount = MAX_METRICS } =
    getWidgetTraits(definition.type).measureCounts ?? {};
  const { t } = useTranslation(['crosstabs', 'metrics', 'common']);
  const { t: translateChart } = useTranslation('charts');
  const styles = useStyles();
  const dataset = useDataset(definition.datasetId).data;
  const metrics = dataset?.metrics ?? [];
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const measures = listWidgetMeasures(definition);
  const missingName = measures
    .flatMap(({ measure }) => (isPlainMeasure(measure) ? [] : measure.metric))
    .find((name) => !findField(metrics, name));

  function applyChange(changed: typeof definition, indexToExpand: number | null) {
    setExpandedIndex(indexToExpand);
    onChange(changed);
  }

  return (
    <FormField
      label={t('form.measures')}
      error={dataset && missingName ? t('metrics:missing', { name: missingName }) : undefined}
    >
      <View style={styles.list}>
        <ListRows>
          {measures.map((entry, index) => {
            const label = describeMeasure(entry.measure, translateChart);
            const isExpanded = index === expandedIndex;
            return (
              <View key={index}>
                <ListRow
                  icon={isExpanded ? IconChevronDown : IconChevronRight}
                  title={label}
                  subtitle={
                    measureRole?.describe(entry, index) ??
                    listCalculations(entry)
                      .map((calculation) => t(`calculations.${calculation}`))
                      .join(' · ')
                  }
                  onPress={() => setExpandedIndex(isExpanded ? null : index)}
                  iconActions={
                    measures.length > minCount && (
                      <IconButton
                        icon={IconX}
                        label={t('common:removeItem', { label })}
                        onPress={() => applyChange(removeMeasure(definition, index), null)}
                      />
                    )
                  }
                  style={styles.row}
                />
                {isExpanded && (
                  <MeasureEditor
                    {...props}
                    index={index}
                    metrics={metrics}
                    onMove={(newIndex) => applyChange(moveMeasure(definition, index, newIndex), newIndex)}
                  />
                )}
              </View>
            );
          })}
          {(!measureRole || measures.length < maxCount) && (
            <ListRow
              icon={IconPlus}
              title={t('form.addMeasure')}
              subtitle={measures.length < maxCount ? undefined : t('form.measureLimit', { limit: maxCount })}
              isDisabled={measures.length >= maxCount}
              onPress={() => setIsSheetOpen(true)}
              style={styles.row}
            />
          )}
        </ListRows>
      </View>
      <MeasureSheet
        isOpen={isSheetOpen}
        title={t('form.addMeasure')}
        fields={fields}
        metrics={metrics}
        onChange={(entry) => applyChange(setMeasure(definition, measures.length, entry), null)}
        onClose={() => setIsSheetOpen(false)}
      />
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radius.control },
  row: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
}));
