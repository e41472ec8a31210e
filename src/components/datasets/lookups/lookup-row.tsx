import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import IconLink from '@tabler/icons-react-native/IconLink';
import IconUnlink from '@tabler/icons-react-native/IconUnlink';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { ChipGroup } from '@/components/filters/chip-group';
import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { spacing } from '@/theme/tokens';
import type { Dataset } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';
import type { Lookup, LookupField } from '@core/datasets/lookups';

import { findSourceField, getMatchFields } from './lookup-draft';
import { useLookupMatch } from './use-lookup-match';

interface LookupRowProps {
  dataset: Dataset;
  lookup: Lookup;
  /** Undefined once it is deleted. */
  source: Dataset | undefined;
  canChange: boolean;
  onOpenLookup: () => void;
  onOpenField: (field: DatasetField) => void;
}

function SourceRow({
  dataset,
  lookup,
  source,
  canChange,
  onOpenLookup,
}: LookupRowProps & { source: Dataset }) {
  const { t } = useTranslation('fields');
  const matchFields = getMatchFields(dataset, source, lookup);
  const unmatchedRowCount =
    useLookupMatch(dataset.id, source.id, matchFields).data?.match?.unmatchedRowCount ?? 0;
  return (
    <ListRow
      icon={IconLink}
      title={source.name}
      subtitle={t('lookups.matchedOn', { field: matchFields.field })}
      trailing={
        unmatchedRowCount > 0 && (
          <Badge tone="warning" label={t('lookups.unmatched', { count: unmatchedRowCount })} />
        )
      }
      hasChevron={canChange}
      onPress={canChange ? onOpenLookup : undefined}
    />
  );
}

/** One lookup, with a chip for each of its fields. */
export function LookupRow(props: LookupRowProps) {
  const { lookup, source, canChange, onOpenField } = props;
  const { t } = useTranslation('fields');
  const brokenNames = lookup.fields
    .filter((field) => !findSourceField(source, field))
    .map(({ name }) => name);

  function renderChip(field: LookupField) {
    const sourceField = findSourceField(source, field);
    const { type, format, valueOrder } = sourceField ?? field;
    const icon = field.isHidden ? IconEyeOff : FIELD_TYPE_ICONS[type];
    return (
      <Chip
        key={field.id}
        label={field.name}
        icon={sourceField ? icon : IconAlertTriangle}
        onPress={canChange ? () => onOpenField({ format, valueOrder, ...field, type }) : undefined}
      />
    );
  }

  return (
    <View>
      {source ? (
        <SourceRow {...props} source={source} />
      ) : (
        <ListRow icon={IconUnlink} title={t('lookups.sourceDeleted')} />
      )}
      <View style={styles.fields}>
        <ChipGroup>{lookup.fields.map(renderChip)}</ChipGroup>
        {brokenNames.length > 0 && (
          <Notice tone="warning" message={t('lookups.broken', { names: brokenNames.join(', ') })} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
