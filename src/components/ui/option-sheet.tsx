import { FlashList } from '@shopify/flash-list';
import type { Icon } from '@tabler/icons-react-native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { filterBySearch } from '@/utils/search';

import { ListRow, ListRows } from './list-row';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Not shown. The search matches them, as it does `label` and `description`. */
  keywords?: readonly string[];
  icon?: Icon;
  isDisabled?: boolean;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

/** A single choice from a list. A long list gets a search field. */
export function OptionSheet<const Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  function renderOption(option: Option<Value>) {
    return (
      <ListRow
        key={JSON.stringify([option.value])}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        isSelected={option.value === value}
        isDisabled={option.isDisabled}
        onPress={() => {
          sheetProps.onClose();
          onChange(option.value);
        }}
      />
    );
  }

  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  return (
    <Sheet {...sheetProps} isScrollable={!isSearchable}>
      {isSearchable ? (
        <SearchableOptions options={options} renderOption={renderOption} />
      ) : (
        <ListRows isFullBleed hasDividers={false}>
          {options.map(renderOption)}
        </ListRows>
      )}
    </Sheet>
  );
}

interface SearchableOptionsProps<Value> {
  options: readonly Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField value={searchText} onChangeText={setSearchText} style={styles.inset} />
      <FlashList
        data={filterBySearch(options, searchText, ({ label, description, keywords = [] }) =>
          [label, description, ...keywords].join('\n'),
        )}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text tone="muted" align="center" style={styles.inset}>
            {t('noMatches')}
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
