import IconArrowsExchange from '@tabler/icons-react-native/IconArrowsExchange';
import IconColumnInsertRight from '@tabler/icons-react-native/IconColumnInsertRight';
import IconColumnsOff from '@tabler/icons-react-native/IconColumnsOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import type { ColumnChoice } from '@core/datasets/column-choices';
import { FIELD_TYPES } from '@core/datasets/fields';

import { ReadingRow } from './reading-row';

const ICONS_BY_ACTION = { map: IconArrowsExchange, add: IconColumnInsertRight, skip: IconColumnsOff };

interface ColumnChoiceRowProps {
  choice: ColumnChoice;
  /** The dataset's fields that no other column of the file goes into. */
  freeFieldNames: string[];
  onChange: (choice: ColumnChoice) => void;
}

function isSameChoice(left: ColumnChoice, right: ColumnChoice): boolean {
  if (left.action === 'map' && right.action === 'map') return left.field === right.field;
  return left.action === right.action && left.column.type === right.column.type;
}

/** Says what becomes of a column that has no field's name, and offers the alternatives. */
export function ColumnChoiceRow({ choice, freeFieldNames, onChange }: ColumnChoiceRowProps) {
  const { t } = useTranslation(['fields', 'imports', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const { action, column } = choice;
  const options: Option<ColumnChoice>[] = [
    { value: { action: 'skip', column }, icon: ICONS_BY_ACTION.skip, label: t('columns.option.skip') },
    ...freeFieldNames.map((field): Option<ColumnChoice> => ({
      value: { action: 'map', column, field },
      icon: ICONS_BY_ACTION.map,
      label: t('columns.option.map', { field }),
    })),
    ...FIELD_TYPES.map((type): Option<ColumnChoice> => ({
      value: { action: 'add', column: type === column.type ? column : { name: column.name, type } },
      icon: FIELD_TYPE_ICONS[type],
      label: t('columns.option.add', { type: t(`common:fieldType.${type}`) }),
    })),
  ];

  return (
    <>
      <ReadingRow
        icon={ICONS_BY_ACTION[action]}
        title={t(`columns.title.${action}`, {
          column: column.name,
          field: action === 'map' ? choice.field : '',
        })}
        subtitle={
          action === 'add'
            ? t('columns.addHint', { type: t(`common:fieldType.${column.type}`) })
            : t('columns.remembered')
        }
        actionLabel={t('imports:change')}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={column.name}
        options={options}
        value={options.find(({ value }) => isSameChoice(value, choice))?.value}
        onChange={onChange}
      />
    </>
  );
}
