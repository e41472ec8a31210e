import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_SEARCH_LENGTH } from '@core/api/facets';
import { findField } from '@core/datasets/fields';
import { MAX_GROUP_NAME_LENGTH, type ValueGroup, valueGroupSchema } from '@core/datasets/value-groups';

import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { FormTextField } from '@/components/ui/text-field';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ValueChecklist } from './value-checklist';

interface ValueGroupSheetProps extends SheetControl {
  datasetId: string;
  fieldName: string;
  /** Undefined adds a group. */
  group: ValueGroup | undefined;
  otherGroups: readonly ValueGroup[];
  onApply: (group: ValueGroup) => void;
}

/** Names one group and picks its values. */
export function ValueGroupSheet({ group, onApply, isOpen, onClose, ...listProps }: ValueGroupSheetProps) {
  const { t } = useTranslation(['formulas', 'analysis']);
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const schema = valueGroupSchema.refine(({ name }) => !findField(listProps.otherGroups, name), {
    path: ['name'],
  });
  const { control, handleSubmit, getValues, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: group ?? { name: '', values: [] },
  });
  const { field: values } = useController({ control, name: 'values' });
  const count = values.value.length;
  const isNameTaken = formState.errors.name !== undefined && getValues('name').trim() !== '';

  function applyGroup(nextGroup: ValueGroup) {
    onApply(nextGroup);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        isScrollable={false}
        title={group?.name ?? t('groups.newTitle')}
        subtitle={listProps.fieldName}
        footer={
          <Button
            label={count > 0 ? t('groups.apply', { count }) : t('groups.pickValues')}
            isDisabled={count === 0}
            onPress={() => void handleSubmit(applyGroup)()}
          />
        }
      >
        <View style={styles.toolbar}>
          <FormTextField
            control={control}
            name="name"
            label={t('groups.name')}
            maxLength={MAX_GROUP_NAME_LENGTH}
            invalidMessage={isNameTaken ? t('groups.nameTaken') : t('analysis:formulas.nameRequired')}
          />
          <SearchField maxLength={MAX_SEARCH_LENGTH} value={searchText} onChangeText={setSearchText} />
        </View>
        <ValueChecklist
          {...listProps}
          searchText={searchText}
          pickedValues={values.value}
          onChange={values.onChange}
        />
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && isConfirmingDiscard}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
