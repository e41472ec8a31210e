import { isEqual } from 'ohash';
import { useTranslation } from 'react-i18next';

import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { isPlainMeasure, type Measure } from '@core/metrics/measures';
import type { NamedMetric } from '@core/metrics/metrics';
import type { WidgetMeasure } from '@core/widgets/crosstab-options';

import { OptionSheet } from '@/components/ui/option-sheet';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { describeMeasure } from '@core/wording/measure-description';

import { listMeasureChoices, toWidgetMeasure } from '../../proposals/measure-choices';

interface MeasureSheetProps extends SheetControl {
  title: string;
  fields: readonly FieldProfile[];
  metrics: readonly NamedMetric[];
  value?: Measure;
  onChange: (entry: WidgetMeasure) => void;
}

/** Picks a metric, or a field together with its aggregation, in one tap. */
export function MeasureSheet({ fields, metrics, value, onChange, ...sheetProps }: MeasureSheetProps) {
  const { t } = useTranslation('charts');
  const measures = listMeasureChoices(fields, metrics);
  return (
    <OptionSheet
      {...sheetProps}
      options={measures.map((measure) => ({
        value: measure,
        label: describeMeasure(measure, t),
        description: isPlainMeasure(measure)
          ? t(`aggregations.${measure.aggregation}`)
          : t('metric', { ns: 'metrics' }),
      }))}
      value={measures.find((measure) => isEqual(measure, value))}
      onChange={(measure) => onChange(toWidgetMeasure(measure, fields))}
    />
  );
}
