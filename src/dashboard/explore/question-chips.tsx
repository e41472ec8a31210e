import IconCategory from '@tabler/icons-react-native/IconCategory';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedMetric } from '@core/metrics/metrics';
import { listWidgetMeasures } from '@core/widgets/widget-measures';
import { hasDimension, type WidgetDefinition } from '@core/widgets/widgets';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { ChipGroup } from '@/components/filters/chip-group';
import { LocalFilterField } from '@/components/filters/local-filter-field';
import { METRIC_ICON } from '@/components/metrics/measure-select';
import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { describeMeasure } from '@core/wording/measure-description';

import { MeasureSheet } from '../editor/controls/measure-sheet';
import { rankFields } from '../proposals/field-ranking';
import type { DatasetProfile } from '../proposals/widget-defaults';
import { changeGrouping, changeLeadMeasure } from './question-edits';

export interface QuestionProps {
  question: WidgetDefinition;
  profile: DatasetProfile;
  onChange: (question: WidgetDefinition) => void;
}

interface QuestionChipsProps extends QuestionProps {
  metrics: readonly NamedMetric[];
  datasetChip: ReactNode;
}

/** The question as a sentence of chips: "Orders", "Revenue", "by Region", and its filters. */
export function QuestionChips({ question, profile, metrics, datasetChip, onChange }: QuestionChipsProps) {
  const { datasetId, fields } = profile;
  const { t } = useTranslation('explore');
  const { t: translateChart } = useTranslation('charts');
  const [openSheet, setOpenSheet] = useState<'measure' | 'dimension' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const measure = listWidgetMeasures(question)[0]?.measure;
  const dimension = hasDimension(question) ? question.dimension : null;
  const { timeAxes, categories } = rankFields(fields);
  const dimensions = new Set([...timeAxes, ...categories, ...fields.filter(({ isHidden }) => !isHidden)]);

  return (
    <ChipGroup>
      {datasetChip}
      {measure && (
        <>
          <Chip
            icon={METRIC_ICON}
            label={describeMeasure(measure, translateChart)}
            accessibilityLabel={`${t('measure')}: ${describeMeasure(measure, translateChart)}`}
            hasChevron
            onPress={() => setOpenSheet('measure')}
          />
          <Chip
            icon={IconCategory}
            label={dimension ? t('byDimension', { dimension }) : t('noDimension')}
            accessibilityLabel={`${t('dimension')}: ${dimension ?? t('noDimension')}`}
            hasChevron
            onPress={() => setOpenSheet('dimension')}
          />
        </>
      )}
      <LocalFilterField
        isLabelHidden
        hint={undefined}
        datasetId={datasetId}
        value={question.localFilters}
        onChange={(localFilters) => onChange({ ...question, localFilters })}
      />
      <MeasureSheet
        isOpen={openSheet === 'measure'}
        title={t('measure')}
        fields={fields}
        metrics={metrics}
        value={measure}
        onChange={(entry) => onChange(changeLeadMeasure(question, entry))}
        onClose={closeSheet}
      />
      <OptionSheet<string | null>
        isOpen={openSheet === 'dimension'}
        title={t('dimension')}
        options={[
          { value: null, label: t('noDimension'), icon: METRIC_ICON },
          ...Array.from(dimensions, ({ name, type }) => ({
            value: name,
            label: name,
            icon: FIELD_TYPE_ICONS[type],
          })),
        ]}
        value={dimension}
        onChange={(name) => onChange(changeGrouping(question, name, profile))}
        onClose={closeSheet}
      />
    </ChipGroup>
  );
}
