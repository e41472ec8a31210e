import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findField } from '@core/datasets/fields';
import { isPlainMeasure, type Measure } from '@core/metrics/measures';
import { GOOD_DIRECTIONS, type NamedMetric } from '@core/metrics/metrics';
import { AGGREGATION_TRAITS } from '@core/queries/aggregations';
import { type Calculation, CALCULATIONS } from '@core/queries/crosstab';
import { listCalculations, type WidgetMeasure } from '@core/widgets/crosstab-options';
import { listWidgetMeasures } from '@core/widgets/widget-measures';

import { ChipGroup } from '@/components/filters/chip-group';
import { FormatFields } from '@/components/format-fields';
import { MeasurePicker } from '@/components/metrics/measure-select';
import { createDefinition } from '@/components/metrics/metric-definition';
import { useMetricCreation } from '@/components/metrics/use-metric-creation';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { SegmentedField } from '@/components/ui/segmented-control';
import { spacing } from '@/theme/tokens';

import type { DefinitionControlsProps } from '../../editor/controls/field-select';
import { toWidgetMeasure } from '../../proposals/measure-choices';
import { setMeasure } from './crosstab-edits';

/** What a measure does in a chart. It takes the place of a table's columns. */
export interface MeasureRole {
  describe: (entry: WidgetMeasure, index: number) => string;
  renderControl?: (
    entry: WidgetMeasure,
    index: number,
    changeEntry: (changes: Partial<WidgetMeasure>) => void,
  ) => ReactNode;
}

interface MeasureEditorProps extends DefinitionControlsProps {
  measureRole?: MeasureRole;
  index: number;
  metrics: readonly NamedMetric[];
  onMove: (newIndex: number) => void;
}

/** The calculations that can have a value for `measure`. */
function listPossibleCalculations(
  measure: Measure,
  { fields, metrics }: Pick<MeasureEditorProps, 'fields' | 'metrics'>,
): Calculation[] {
  const metric = isPlainMeasure(measure) ? undefined : findField(metrics, measure.metric);
  const hasDate = fields.some(({ type }) => type === 'date');
  const isPossible: Record<Calculation, boolean> = {
    value: true,
    target: Boolean(metric?.target),
    variance: Boolean(metric?.target),
    'previous-period': hasDate,
    'previous-year': hasDate,
    share: (isPlainMeasure(measure) ? AGGREGATION_TRAITS[measure.aggregation] : metric)?.isAdditive ?? false,
  };
  return CALCULATIONS.filter((calculation) => isPossible[calculation]);
}

/** The measure at `index` with its columns, format and position. */
export function MeasureEditor(props: MeasureEditorProps) {
  const { definition, fields, metrics, index, measureRole, onChange, onMove } = props;
  const { datasetId } = definition;
  const { t } = useTranslation(['crosstabs', 'editor']);
  const { canCreateMetric, createMetric, metricSheet } = useMetricCreation();
  const measures = listWidgetMeasures(definition);
  const entry = measures[index]!;
  const chosen = listCalculations(entry);
  const possible = listPossibleCalculations(entry.measure, props);
  const changeEntry = (changes: Partial<WidgetMeasure>) =>
    onChange(setMeasure(definition, index, { ...entry, ...changes }));

  function selectMeasure(measure: Measure) {
    const kept = listPossibleCalculations(measure, props).filter((calculation) =>
      chosen.includes(calculation),
    );
    onChange(
      setMeasure(definition, index, {
        ...toWidgetMeasure(measure, fields),
        ...(entry.mark && { mark: entry.mark }),
        calculations: kept.length > 0 ? kept : undefined,
      }),
    );
  }

  function defineMetric() {
    const { measure, format, goodDirection } = entry;
    const seed = { name: '', definition: createDefinition(measure), format, goodDirection, target: null };
    createMetric({ datasetId, seed, onSaved: (metric) => selectMeasure({ metric }) });
  }

  return (
    <View style={styles.editor}>
      <MeasurePicker
        label={t('editor:form.measure')}
        fields={fields}
        metrics={metrics}
        value={entry.measure}
        onChange={selectMeasure}
        onCreateMetric={canCreateMetric(datasetId) ? defineMetric : undefined}
      />
      {measureRole ? (
        measureRole.renderControl?.(entry, index, changeEntry)
      ) : (
        <FormField
          label={t('form.calculations')}
          hint={possible.includes('target') ? undefined : t('form.targetHint')}
        >
          <ChipGroup>
            {CALCULATIONS.filter(
              (calculation) => possible.includes(calculation) || chosen.includes(calculation),
            ).map((calculation) => {
              const isSelected = chosen.includes(calculation);
              const calculations = isSelected
                ? chosen.filter((other) => other !== calculation)
                : [...chosen, calculation];
              return (
                <Chip
                  key={calculation}
                  role="checkbox"
                  label={t(`calculations.${calculation}`)}
                  isSelected={isSelected}
                  onPress={() =>
                    changeEntry({ calculations: calculations.length > 0 ? calculations : undefined })
                  }
                />
              );
            })}
          </ChipGroup>
        </FormField>
      )}
      {isPlainMeasure(entry.measure) && (
        <>
          <FormatFields value={entry.format} onChange={(format) => changeEntry({ format })} />
          <SegmentedField
            label={t('editor:options.goodDirection')}
            options={GOOD_DIRECTIONS.map((value) => ({ value, label: t(`editor:goodDirections.${value}`) }))}
            value={entry.goodDirection ?? 'up'}
            onChange={(goodDirection) => changeEntry({ goodDirection })}
          />
        </>
      )}
      {measures.length > 1 && (
        <ButtonRow>
          <Button
            variant="outline"
            size="small"
            icon={IconArrowUp}
            label={t('editor:moveUp')}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <Button
            variant="outline"
            size="small"
            icon={IconArrowDown}
            label={t('editor:moveDown')}
            isDisabled={index === measures.length - 1}
            onPress={() => onMove(index + 1)}
          />
        </ButtonRow>
      )}
      {metricSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.lg, padding: spacing.md, paddingTop: spacing.xs },
});
