import IconClipboard from '@tabler/icons-react-native/IconClipboard';
import IconClipboardList from '@tabler/icons-react-native/IconClipboardList';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { NumberFacet, TextFacet } from '@core/api/facets';
import { MAX_VALUES_PER_FILTER } from '@core/common/limits';

import { EmptyState } from '@/components/ui/empty-state';
import { FormField, useInputBoxStyles } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { TextInput } from '@/components/ui/text-input';
import type { FacetQuery } from '@/hooks/use-facets';
import { useValueSearch } from '@/hooks/use-value-search';
import { showToast } from '@/lib/toast';
import { spacing } from '@/theme/tokens';

import { parsePastedList, toEntryValues } from './pasted-list';
import {
  createValueSelection,
  getPickedValues,
  omitSelection,
  type SelectionProps,
  setExclusion,
} from './selections';
import { ValueControls } from './value-controls';
import { ValueList } from './value-list';

const LOOKUP_DELAY_MS = 300;
const INPUT_HEIGHT = 88;

interface PastedListPageProps extends SelectionProps {
  facet: TextFacet | NumberFacet;
  query: FacetQuery;
}

/** Picks the values of a pasted list, and names the entries that the data lacks. */
export function PastedListPage({ facet, query, ...selectionProps }: PastedListPageProps) {
  const { t } = useTranslation('sheet');
  const inputStyles = useInputBoxStyles();
  const { selection, onChange } = selectionProps;
  const { name: field, type } = facet;
  const [initialText] = useState(() => getPickedValues(selection).join('\n'));
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? initialText;
  const entries = useMemo(() => parsePastedList(text, { name: field, type }), [text, field, type]);
  const [settledEntries] = useDebounce(entries, LOOKUP_DELAY_MS, { leading: true });
  const isTooLong = entries.length > MAX_VALUES_PER_FILTER;
  const valueSearch = useValueSearch(omitSelection(query, facet), {
    field,
    type,
    entries: settledEntries.slice(0, MAX_VALUES_PER_FILTER),
  });
  const isAnswered = valueSearch.isCurrent && settledEntries === entries && !isTooLong;
  const notFound = isAnswered ? valueSearch.notFound : undefined;

  /** Until the server has matched the entries, they apply as they are spelt. */
  function changeText(nextText: string) {
    setEditedText(nextText);
    const nextEntries = parsePastedList(nextText, facet);
    const filter = { field, type, op: 'in' as const, values: toEntryValues(nextEntries, facet) };
    onChange(nextEntries.length === 0 ? undefined : setExclusion(filter, selection?.exclude));
  }

  // A list without any match stays as it is, and so keeps no row. Without values it would keep all.
  const selectMatches = useEffectEvent(() => {
    const matches = valueSearch.values.map(({ value }) => value);
    if (editedText !== undefined && matches.length > 0)
      onChange(createValueSelection(facet, matches, selection?.exclude));
  });
  useEffect(() => {
    if (notFound) selectMatches();
  }, [notFound, entries]);

  async function pasteText() {
    // A refused permission reads as an empty clipboard, which is how iOS reports it too.
    const pastedText = await getStringAsync().catch(() => '');
    if (pastedText.trim() === '') showToast(t('list.clipboardEmpty'), { tone: 'info' });
    else changeText(`${text}\n${pastedText}`.trim());
  }

  const label = t('list.label', { field });
  return (
    <>
      {entries.length === 0 || isTooLong ? (
        <View style={styles.intro}>
          <EmptyState
            isCompact
            icon={IconClipboardList}
            title={t('list.title')}
            message={t('list.message')}
          />
        </View>
      ) : (
        <ValueList
          field={facet}
          valueSearch={valueSearch}
          header={
            notFound?.length ? (
              <Notice
                tone="warning"
                message={t('list.notFound', { count: notFound.length, entries: notFound.join(', ') })}
                style={styles.notice}
              />
            ) : undefined
          }
        />
      )}
      <ValueControls
        field={facet}
        hasModeSwitch={selection !== undefined}
        status={
          notFound &&
          entries.length > 0 &&
          t('list.found', { found: entries.length - notFound.length, total: entries.length })
        }
        {...selectionProps}
      >
        <FormField
          label={label}
          isLabelHidden
          error={
            isTooLong ? t('list.tooLong', { total: entries.length, limit: MAX_VALUES_PER_FILTER }) : undefined
          }
        >
          <View style={[inputStyles.box, isTooLong && inputStyles.invalid]}>
            <TextInput
              multiline
              aria-label={label}
              placeholder={label}
              autoCapitalize="none"
              autoCorrect={false}
              value={text}
              onChangeText={changeText}
              style={styles.input}
            />
            <IconButton
              icon={IconClipboard}
              label={t('list.paste')}
              onPress={() => void pasteText()}
              style={inputStyles.trailing}
            />
          </View>
        </FormField>
      </ValueControls>
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  // A native input would otherwise grow with its thousand lines.
  input: { height: INPUT_HEIGHT },
});
