import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { QueryBoundary } from '@/components/screen/query-boundary';
import { Button } from '@/components/ui/button';
import { FieldRow } from '@/components/ui/field-row';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import type { DatasetQueryState } from '@/hooks/use-dataset-query';
import { spacing } from '@/theme/tokens';
import type { LookupMatch, LookupResult } from '@core/api/fields';
import { type Dataset, listFields } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';

import type { MatchFields } from './lookup-draft';
import { UnmatchedSheet } from './unmatched-sheet';

interface DatasetPair {
  dataset: Dataset;
  source: Dataset;
}

function toOptions(fields: readonly DatasetField[]) {
  return fields.map(({ name, type }) => ({ value: name, label: name, icon: FIELD_TYPE_ICONS[type] }));
}

function MatchSummary({ dataset, source, match }: DatasetPair & { match: LookupMatch }) {
  const { t } = useTranslation('fields');
  const [isListOpen, setIsListOpen] = useState(false);
  const { rowCount, unmatchedRowCount, lookupField, isUnique } = match;
  const keyNames = { field: lookupField, dataset: source.name };
  if (!isUnique) return <Notice tone="danger" message={t('lookups.notUnique', keyNames)} />;

  const matchedCount = rowCount - unmatchedRowCount;
  const summary =
    unmatchedRowCount === 0
      ? t('lookups.allMatched')
      : t('lookups.matched', { matchedCount, count: rowCount });
  return (
    <View style={styles.summary}>
      {rowCount > 0 && (
        <>
          <Text weight="medium">{summary}</Text>
          <ProgressBar fraction={matchedCount / rowCount} label={summary} />
        </>
      )}
      {source.key.length === 0 && (
        <Text variant="small" tone="muted">
          {t('lookups.becomesKey', keyNames)}
        </Text>
      )}
      {unmatchedRowCount > 0 && (
        <Button
          label={t('lookups.showUnmatched', { count: unmatchedRowCount })}
          variant="outline"
          size="small"
          onPress={() => setIsListOpen(true)}
          style={styles.button}
        />
      )}
      <UnmatchedSheet
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
        dataset={dataset}
        sourceName={source.name}
        match={match}
      />
    </View>
  );
}

interface MatchSectionProps extends DatasetPair {
  value: MatchFields;
  query: DatasetQueryState<LookupResult>;
  onChange: (changes: MatchFields) => void;
}

/** The two fields on which rows are matched, and how many rows they match. */
export function MatchSection({ dataset, source, value, query, onChange }: MatchSectionProps) {
  const { t } = useTranslation('fields');
  return (
    <>
      <Text role="heading" variant="subheading">
        {t('lookups.matchOn')}
      </Text>
      <FieldRow>
        <Select
          label={t('lookups.fieldIn', { dataset: dataset.name })}
          options={toOptions(listFields(dataset))}
          value={value.field}
          onChange={(field) => onChange({ field })}
        />
        <Select
          label={t('lookups.fieldIn', { dataset: source.name })}
          options={toOptions(source.fields)}
          value={value.lookupField}
          isDisabled={source.key.length > 0}
          onChange={(lookupField) => onChange({ lookupField })}
        />
      </FieldRow>
      <QueryBoundary query={query}>
        {({ match }) =>
          match ? (
            <MatchSummary dataset={dataset} source={source} match={match} />
          ) : (
            <Notice message={t('lookups.noProposal')} />
          )
        }
      </QueryBoundary>
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.sm }, button: { alignSelf: 'flex-start' } });
