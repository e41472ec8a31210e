import IconCategory from '@tabler/icons-react-native/IconCategory';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import { useTranslation } from 'react-i18next';

import { MAX_FIELDS_PER_DATASET } from '@core/common/limits';
import { type CalculatedField, type Dataset, listFieldRenames, listFields } from '@core/datasets/datasets';
import { createNameMapper, listReferences, mapFormulaFields } from '@core/datasets/field-references';
import { MAX_CALCULATED_FIELDS } from '@core/datasets/formulas';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldRow } from '@/components/ui/field-row';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { iconSize } from '@/theme/tokens';

import { useSheetState } from '@/hooks/use-sheet-state';
import type { WidgetTitleProps } from '../field-change-dialog';
import { FieldSheet } from '../fields/field-sheet';
import { CalculatedFieldSheet } from './calculated-field-sheet';
import { GroupedFieldSheet } from './grouped-field-sheet';

const MIN_BUTTON_WIDTH = 220;

interface CalculatedFieldsCardProps extends WidgetTitleProps {
  dataset: Dataset;
  isEditable: boolean;
}

export function CalculatedFieldsCard({ dataset, isEditable, getWidgetTitle }: CalculatedFieldsCardProps) {
  const toName = createNameMapper(listFieldRenames(dataset));
  const calculatedFields = dataset.calculatedFields.map((field) => ({
    ...field,
    formula: mapFormulaFields(field.formula, toName),
  }));
  const { t } = useTranslation(['analysis', 'formulas', 'fields']);
  const isOffline = useIsOffline();
  const sheet = useSheetState<CalculatedField | null>();
  const groupingSheet = useSheetState<CalculatedField | null>();
  const settingsSheet = useSheetState<CalculatedField>();
  if (!isEditable && calculatedFields.length === 0) return null;

  const isFull =
    calculatedFields.length >= MAX_CALCULATED_FIELDS || listFields(dataset).length >= MAX_FIELDS_PER_DATASET;

  const hasTextField = listFields(dataset).some(({ type, isHidden }) => type === 'text' && !isHidden);

  function describeField({ formula, valueGroups }: CalculatedField): string {
    if (!valueGroups) return formula;
    const groups = valueGroups.groups.map(({ name }) => name).concat(valueGroups.otherName ?? []);
    return t('formulas:groups.summary', {
      field: listReferences(formula, mapFormulaFields).join(),
      groups: groups.join(', '),
    });
  }

  const renderField = (field: CalculatedField) => (
    <ListRow
      key={field.name}
      icon={FIELD_TYPE_ICONS[field.type]}
      title={field.name}
      subtitle={describeField(field)}
      onPress={
        isEditable && !isOffline ? () => (field.valueGroups ? groupingSheet : sheet).open(field) : undefined
      }
      iconActions={
        isEditable && (
          <IconButton
            icon={IconSettings}
            size={iconSize.list}
            label={t('fields:settingsOf', { name: field.name })}
            isDisabled={isOffline}
            onPress={() => settingsSheet.open(field)}
          />
        )
      }
    />
  );

  return (
    <Card title={t('formulas.title')} description={t('formulas.description')}>
      {calculatedFields.length > 0 && <ListRows isFullBleed>{calculatedFields.map(renderField)}</ListRows>}
      {isEditable &&
        (isFull ? (
          <Text variant="small" tone="muted">
            {t('formulas.full', { limit: MAX_CALCULATED_FIELDS, fieldLimit: MAX_FIELDS_PER_DATASET })}
          </Text>
        ) : (
          <FieldRow minFieldWidth={MIN_BUTTON_WIDTH}>
            <Button
              variant="outline"
              icon={IconPlus}
              label={t('formulas.add')}
              isDisabled={isOffline}
              onPress={() => sheet.open(null)}
            />
            {hasTextField && (
              <Button
                variant="outline"
                icon={IconCategory}
                label={t('formulas:groups.open')}
                isDisabled={isOffline}
                onPress={() => groupingSheet.open(null)}
              />
            )}
          </FieldRow>
        ))}
      {sheet.subject !== undefined && (
        <CalculatedFieldSheet
          key={sheet.key}
          {...sheet.control}
          dataset={dataset}
          field={sheet.subject}
          getWidgetTitle={getWidgetTitle}
        />
      )}
      {settingsSheet.subject && (
        <FieldSheet
          key={`settings-${settingsSheet.key}`}
          {...settingsSheet.control}
          dataset={dataset}
          field={settingsSheet.subject}
          getWidgetTitle={getWidgetTitle}
        />
      )}
      {groupingSheet.subject !== undefined && (
        <GroupedFieldSheet
          key={`grouping-${groupingSheet.key}`}
          {...groupingSheet.control}
          dataset={dataset}
          field={groupingSheet.subject}
        />
      )}
    </Card>
  );
}
