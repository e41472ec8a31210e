import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FILTERS_PER_REQUEST } from '@core/common/limits';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/theme/tokens';

interface FilterSheetFooterProps {
  filterCount: number;
  clearableCount: number;
  /** Undefined until the server has counted the draft, or if no dataset has all of its fields. */
  rowCount: number | undefined;
  /** The name of a field whose typed input cannot be applied. */
  invalidField: string | undefined;
  /** False offline for filters whose results are not on the device. */
  isAvailable: boolean;
  onClear: () => void;
  onApply: () => void;
}

export function FilterSheetFooter({
  filterCount,
  clearableCount,
  rowCount,
  invalidField,
  isAvailable,
  onClear,
  onApply,
}: FilterSheetFooterProps) {
  const { t } = useTranslation(['filters', 'common']);

  function getRefusal(): string | undefined {
    if (filterCount > MAX_FILTERS_PER_REQUEST) return t('tooManyFilters', { count: MAX_FILTERS_PER_REQUEST });
    return isAvailable ? undefined : t('offline.unavailable');
  }

  const refusal = getRefusal();

  // What happens while typing is said on the button, since a notice would take the room left by the keyboard.
  function getApplyLabel(): string {
    if (invalidField) return t('checkField', { field: invalidField });
    return rowCount === undefined || refusal ? t('common:apply') : t('apply', { count: rowCount });
  }

  return (
    <>
      {refusal && <Notice tone="warning" message={refusal} />}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={clearableCount > 0 ? t('clearWithCount', { count: clearableCount }) : t('common:clear')}
          isDisabled={clearableCount === 0}
          onPress={onClear}
          style={styles.clear}
        />
        <Button
          label={getApplyLabel()}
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
  clear: { minWidth: '32%' },
  apply: { flexGrow: 1, flexBasis: '50%' },
});
