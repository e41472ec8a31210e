import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TextFacet } from '@core/api/facets';

import { useInputBoxStyles } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { iconSize, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { SelectionRow } from './selection-row';
import { getPickedValues, isValueList, type SelectionProps } from './selections';
import { ValueRow } from './value-row';
import { getMaxMagnitude, pinValues } from './value-rows';

/** The search page lists the rest. */
const MAX_PINNED_ROWS = 8;

interface TopValuesProps extends SelectionProps {
  facet: TextFacet;
  /** How many of the first values are listed below the picked ones. */
  rowCount: number;
  onSearch: () => void;
}

/** The picked and the first values of a field, and the way to its search page. */
export function TopValues({ facet, rowCount, selection, onChange, onSearch }: TopValuesProps) {
  const { t } = useTranslation('filters');
  const { colors } = useTheme();
  const inputStyles = useInputBoxStyles();
  if (selection && !isValueList(selection)) return <SelectionRow selection={selection} onPress={onSearch} />;

  const topValues = facet.values.slice(0, rowCount);
  // A listed value stays where it is when picked, so that no row moves under the finger.
  const pinnedValues = getPickedValues(selection)
    .filter((picked) => !topValues.some(({ value }) => value === picked))
    .slice(0, MAX_PINNED_ROWS);
  const rows = pinValues(pinnedValues, topValues, facet.pinnedValues);

  return (
    <View>
      {facet.valueCount > topValues.length && (
        <Touchable onPress={onSearch} style={[inputStyles.box, styles.search]}>
          <IconSearch size={iconSize.list} color={colors.mutedText} />
          <Text tone="muted" numberOfLines={1} style={inputStyles.value}>
            {t('values.search', { count: facet.valueCount })}
          </Text>
        </Touchable>
      )}
      {rows.map((row) => (
        <ValueRow
          key={JSON.stringify(row.value)}
          row={row}
          field={facet}
          maxMagnitude={getMaxMagnitude(rows)}
          selection={selection}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: spacing.lg, marginBottom: spacing.xs } });
