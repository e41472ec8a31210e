import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { Notice } from '@/components/ui/notice';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useDatasets } from '@/hooks/use-datasets';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/i18n/use-formatters';
import { previewFieldType } from '@/services/fields';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { CallableInput } from '@core/api/callables';
import type { RetypePreview } from '@core/api/fields';
import type { Dataset } from '@core/datasets/datasets';
import type { CellValue, DatasetField, FieldType } from '@core/datasets/fields';

import { FieldChangeDialog, type WidgetTitleProps } from '../field-change-dialog';
import { FieldUseList } from './field-use-list';
import { listFieldUses } from './field-uses';

const LISTED_VALUE_COUNT = 8;

interface RetypeDialogProps extends WidgetTitleProps {
  dataset: Dataset;
  field: DatasetField;
  type: FieldType;
  isBusy: boolean;
  onConfirm: (answers: Pick<CallableInput<'saveField'>, 'notation' | 'invalidValues'>) => void;
  onCancel: () => void;
}

/** Two columns of short texts in a box. */
function ValueTable({ rows }: { rows: [left: string, right: string][] }) {
  const styles = useStyles();
  if (rows.length === 0) return null;
  return (
    <View style={styles.table}>
      {rows.map(([left, right]) => (
        <View key={left} accessible style={styles.row}>
          <Text variant="small" numberOfLines={1} style={styles.leftCell}>
            {left}
          </Text>
          <Text variant="small" tone="muted" isTabular>
            {right}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Shows how a field's values would convert to `type`, and which would not, before anything changes. */
export function RetypeDialog({ dataset, field, type, onConfirm, ...dialogProps }: RetypeDialogProps) {
  const { t } = useTranslation(['fields', 'common']);
  const { formatCell } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const change = { datasetId: dataset.id, name: field.name, type };
  const {
    data: preview,
    error,
    refetch,
  } = useQuery({ queryKey: ['retype-preview', change], queryFn: () => previewFieldType(change), gcTime: 0 });
  const uses = listFieldUses(dataset, field, useDatasets().data ?? []);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const reading = preview?.readings[preview.readings.length === 1 ? 0 : (chosenIndex ?? -1)];
  const formatBefore = (value: CellValue) => formatCell(value, field.type, field.name);
  const formatAfter = (value: CellValue) => formatCell(value, type, field.name);

  function renderPreview({
    readings,
    valueCount,
    invalidRowCount,
    invalidValues,
    mergedValues,
  }: RetypePreview) {
    const unlistedRowCount = invalidValues
      .slice(0, LISTED_VALUE_COUNT)
      .reduce((count, { rowCount }) => count - rowCount, invalidRowCount);
    const invalidRows = invalidValues
      .slice(0, LISTED_VALUE_COUNT)
      .map(({ value, rowCount }): [string, string] => [
        formatBefore(value),
        t('common:rowCount', { count: rowCount }),
      ]);
    if (unlistedRowCount > 0) invalidRows.push(['…', t('common:rowCount', { count: unlistedRowCount })]);
    return (
      <>
        {readings.length > 1 && (
          <SegmentedField
            label={t('retype.ambiguous', { value: formatBefore(readings[0]?.samples[0]?.before ?? null) })}
            options={readings.map(({ samples }, index) => ({
              value: index,
              label: formatAfter(samples[0]?.after ?? null),
            }))}
            value={chosenIndex}
            onChange={setChosenIndex}
          />
        )}
        <ValueTable
          rows={
            reading?.samples.map(({ before, after }) => [formatBefore(before), `→ ${formatAfter(after)}`]) ??
            []
          }
        />
        {invalidRowCount > 0 ? (
          <Notice
            tone="warning"
            message={t('retype.invalid', { count: invalidRowCount, total: valueCount })}
          />
        ) : (
          <Notice tone="brand" message={t('retype.allValid')} />
        )}
        <ValueTable rows={invalidRows} />
        {mergedValues && (
          <Notice
            tone="warning"
            message={t('retype.merged', {
              first: formatBefore(mergedValues[0]),
              second: formatBefore(mergedValues[1]),
            })}
          />
        )}
      </>
    );
  }

  return (
    <FieldChangeDialog
      {...dialogProps}
      change={change}
      title={t('retype.title', { name: field.name, type: t(`common:fieldType.${type}`) })}
      message={t('retype.message')}
      confirmLabel={t('retype.confirm')}
      isConfirmDisabled={!reading}
      onConfirm={() =>
        onConfirm({ notation: reading?.notation, invalidValues: preview?.invalidRowCount ? 'blank' : null })
      }
    >
      {preview && renderPreview(preview)}
      {!preview &&
        (error ? (
          <ErrorState isCompact title={getErrorMessage(error)} onRetry={() => void refetch()} />
        ) : (
          <Spinner isCentered />
        ))}
      <FieldUseList uses={uses} />
    </FieldChangeDialog>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: {
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  leftCell: { flexGrow: 1, flexShrink: 1 },
}));
