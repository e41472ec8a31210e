import { FlashList } from '@shopify/flash-list';
import IconSearchOff from '@tabler/icons-react-native/IconSearchOff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ValueGroup } from '@core/datasets/value-groups';

import { ReadFailure } from '@/components/filters/read-failure';
import { useCountLabels } from '@/components/filters/use-count-labels';
import { Checkbox } from '@/components/ui/checkbox';
import { EmptyState } from '@/components/ui/empty-state';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useValueSearch } from '@/hooks/use-value-search';
import { spacing } from '@/theme/tokens';
import { truncateText } from '@core/common/truncate-text';

const MAX_LABEL_LENGTH = 80;

interface ValueChecklistProps {
  datasetId: string;
  fieldName: string;
  searchText: string;
  otherGroups: readonly ValueGroup[];
  pickedValues: string[];
  onChange: (pickedValues: string[]) => void;
}

/** The values of a text field. Those picked at the start come first, even if no row has them any more. */
export function ValueChecklist({
  datasetId,
  fieldName,
  searchText,
  otherGroups,
  pickedValues,
  onChange,
}: ValueChecklistProps) {
  const { t } = useTranslation(['formulas', 'filters', 'common']);
  const getCountLabels = useCountLabels();
  const [pinnedValues] = useState(pickedValues);
  const { search, values, isCurrent, isTruncated, lastPage, loadNextPage } = useValueSearch(
    { source: { datasetId }, datasetIds: [datasetId], filters: [], selections: [] },
    { field: fieldName },
    searchText,
  );
  const rowCounts = new Map(values.map(({ value, count }) => [value, count]));
  const listedValues = [...new Set([...(search === '' ? pinnedValues : []), ...rowCounts.keys()])].filter(
    (value) => typeof value === 'string',
  );

  function renderValue({ item: value }: { item: string }) {
    const label = truncateText(value, MAX_LABEL_LENGTH);
    const { countText, accessibilityLabel } = getCountLabels(label, rowCounts.get(value));
    const otherGroup = otherGroups.find((group) => group.values.includes(value));
    const description = otherGroup && t('groups.inGroup', { name: otherGroup.name });
    return (
      <Checkbox
        label={label}
        description={description}
        accessibilityLabel={[accessibilityLabel, description].filter(Boolean).join('. ')}
        isChecked={pickedValues.includes(value)}
        onChange={(isChecked) =>
          onChange(isChecked ? [...pickedValues, value] : pickedValues.filter((picked) => picked !== value))
        }
        trailing={
          <Text variant="small" tone="muted" isTabular>
            {countText}
          </Text>
        }
        style={styles.row}
      />
    );
  }

  return (
    <FlashList
      key={search}
      data={listedValues}
      keyExtractor={(value) => value}
      renderItem={renderValue}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListFooterComponent={
        <View style={styles.footer}>
          {lastPage.status === 'loading' && <Spinner />}
          <ReadFailure read={lastPage} />
          {isCurrent && listedValues.length === 0 && (
            <EmptyState isCompact icon={IconSearchOff} tone="neutral" title={t('common:noMatches')} />
          )}
          {isTruncated && (
            <Text variant="small" tone="muted" align="center">
              {t('filters:values.searchForMore')}
            </Text>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg }, footer: { padding: spacing.lg } });
