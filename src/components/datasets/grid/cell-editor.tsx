import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SystemDatePicker } from '@/components/ui/system-date-picker';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { spacing } from '@/theme/tokens';
import { MAX_CELL_LENGTH } from '@core/common/limits';
import { type Field, isDateType } from '@core/datasets/fields';
import type { IsoDate } from '@core/time/calendar';

import { CELL_KEYBOARDS } from './cell-keyboards';
import { type CellAddress, getNextCell, setCellText } from './grid-rows';
import type { RowGridState } from './use-row-grid';

interface CellEditorProps {
  grid: RowGridState;
  cell: CellAddress;
  field: Field;
  onPasteCells: () => void;
}

/** The grid's only text input. It sits above the keyboard, which stays open from cell to cell. */
export function CellEditor({ grid, cell, field, onPasteCells }: CellEditorProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const { parseDateTime, formatDateInput } = grid.formatters;
  const example = grid.examples[field.type];
  const inputRef = useRef<TextInput>(null);
  // Half-typed text is not reported as an error.
  const [cellBeingTyped, setCellBeingTyped] = useState<CellAddress | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const text = grid.rows[cell.rowIndex]?.[cell.columnIndex] ?? '';
  const isInvalid = grid.parseCell(text, field.type) === undefined;
  const [typedDate = null, typedTime] = parseDateTime(text)?.split(' ') ?? [];
  const label = t('grid.cell', { row: cell.rowIndex + 1, field: field.name });
  const error = t(`grid.error.${field.type}`, { example, limit: MAX_CELL_LENGTH });

  useEffect(() => {
    inputRef.current?.focus();
  }, [cell]);

  function changeText(newText: string) {
    // A tab arrives only by pasting several cells, whose line breaks a single-line input has dropped.
    if (newText.includes('\t') && !text.includes('\t')) {
      onPasteCells();
      return;
    }
    setCellBeingTyped(cell);
    grid.setRows((rows) => setCellText(rows, cell, newText));
  }

  function pickDate(date: IsoDate) {
    changeText(formatDateInput(field.type === 'datetime' && typedTime ? `${date} ${typedTime}` : date));
  }

  function moveToNextCell() {
    if (isInvalid) setCellBeingTyped(null);
    else grid.selectCell(getNextCell(cell, grid.fields.length));
  }

  return (
    <View style={styles.editor}>
      <View style={styles.header}>
        <Text variant="label" numberOfLines={1} style={styles.fill}>
          {label}
        </Text>
        <IconButton
          icon={IconTrash}
          label={t('grid.deleteRow', { row: cell.rowIndex + 1 })}
          onPress={() => grid.deleteRow(cell.rowIndex)}
        />
        <Button label={t('common:done')} variant="link" onPress={() => grid.selectCell(null)} />
      </View>
      <View style={styles.inputRow}>
        <TextField
          // An input that has focus does not change its keyboard.
          key={field.type}
          ref={inputRef}
          label={label}
          isLabelHidden
          value={text}
          placeholder={example}
          error={isInvalid && cellBeingTyped !== cell ? error : undefined}
          keyboardType={CELL_KEYBOARDS[field.type]}
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="next"
          submitBehavior="submit"
          // react-native-web does not read `submitBehavior`.
          blurOnSubmit={false}
          onChangeText={changeText}
          onSubmitEditing={moveToNextCell}
          trailing={
            isDateType(field.type) &&
            Platform.OS !== 'web' && (
              <IconButton
                icon={IconCalendar}
                label={t('common:pickDate')}
                onPress={() => setIsPickerOpen(true)}
              />
            )
          }
          style={styles.fill}
        />
        <Button label={t('grid.next')} onPress={moveToNextCell} style={styles.next} />
      </View>
      <SystemDatePicker
        isOpen={isPickerOpen}
        title={label}
        value={typedDate}
        onPick={pickDate}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { marginTop: -spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fill: { flex: 1 },
  next: { marginTop: 1 },
});
