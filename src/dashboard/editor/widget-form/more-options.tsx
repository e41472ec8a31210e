import { AGGREGATIONS } from '@core/widgets/widgets';
import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { FormTextField } from '@/components/ui/text-field';
import { SIGNED_NUMBER_KEYBOARD } from '@/components/ui/text-input';
import { Touchable } from '@/components/ui/touchable';
import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { AggregationControl, BASIC_AGGREGATIONS } from './chart-fields';
import { ComparisonOptions } from './comparison-options';
import { type DefinitionControlsProps, FieldSelect } from './field-select';
import { FormatOptions } from './format-options';
import { GroupingOptions } from './grouping-options';
import type { OptionControlsProps } from './option-controls';
import { TableOptions } from './table-options';
import type { WidgetForm } from './use-widget-form';
import { changeOptions, getApplicableOptions, getDenominatorChoices } from './widget-edits';

const EXTRA_AGGREGATIONS = AGGREGATIONS.filter((aggregation) => !BASIC_AGGREGATIONS.includes(aggregation));

type MoreOptionsProps = DefinitionControlsProps & Pick<WidgetForm, 'control' | 'hasInvalidTarget'>;

function OptionFields({ definition, fields, onChange, control }: MoreOptionsProps) {
  const { t } = useTranslation('editor');
  const applicableOptions = getApplicableOptions(definition, fields);
  const optionProps: OptionControlsProps = {
    definition,
    fields,
    applicableOptions,
    onOptionsChange: (changes) => onChange(changeOptions(definition, changes, fields)),
  };
  if (definition.type === 'table') return <TableOptions {...optionProps} />;

  return (
    <>
      <AggregationControl
        label={t('options.extraAggregations')}
        aggregations={EXTRA_AGGREGATIONS}
        definition={definition}
        fields={fields}
        onChange={onChange}
      />
      {applicableOptions.has('denominator') && (
        <FieldSelect
          label={t('options.denominator')}
          fields={getDenominatorChoices(definition, fields)}
          value={definition.options.denominator}
          onChange={(name) => optionProps.onOptionsChange({ denominator: name ?? undefined })}
        />
      )}
      <GroupingOptions {...optionProps} />
      <FormatOptions {...optionProps} />
      {applicableOptions.has('target') && (
        <FormTextField
          control={control}
          name="target"
          label={t(
            definition.options.format?.style === 'percent' ? 'options.percentTarget' : 'options.target',
          )}
          placeholder={t('options.noTarget')}
          invalidMessage={t('options.targetInvalid')}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
        />
      )}
      <ComparisonOptions {...optionProps} />
    </>
  );
}

/** Everything beyond dimension, measure and aggregation, collapsed so that the plain form stays simple. */
export function MoreOptions(props: MoreOptionsProps) {
  const { definition, hasInvalidTarget } = props;
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(!BASIC_AGGREGATIONS.includes(definition.aggregation));
  if (hasInvalidTarget && !isExpanded) setIsExpanded(true);
  const Chevron = isExpanded ? IconChevronUp : IconChevronDown;

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <IconAdjustmentsHorizontal size={iconSize.list} color={colors.text} />
        <View style={styles.texts}>
          <Text weight="semibold">{t('form.more')}</Text>
          {definition.type !== 'image' && (
            <Text variant="caption" tone="muted">
              {t(`form.moreSummary.${definition.type}`)}
            </Text>
          )}
        </View>
        <Chevron size={iconSize.list} color={colors.mutedText} />
      </Touchable>
      {isExpanded && <OptionFields {...props} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
