import IconEyeOff from '@tabler/icons-react-native/IconEyeOff';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useFormatters } from '@/i18n/use-formatters';
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import type { Dataset } from '@core/datasets/datasets';
import { type DatasetField, findField } from '@core/datasets/fields';

import { ExpandableRows } from '../expandable-rows';
import type { WidgetTitleProps } from '../field-change-dialog';
import { FieldSheet } from './field-sheet';

interface FieldsCardProps extends WidgetTitleProps {
  dataset: Dataset;
  isEditable: boolean;
}

/** The stored fields. Each opens its settings. */
export function FieldsCard({ dataset, isEditable, getWidgetTitle }: FieldsCardProps) {
  const { t } = useTranslation(['datasets', 'fields', 'common']);
  const { formatCell } = useFormatters();
  const isOffline = useIsOffline();
  const sheet = useSheetState<DatasetField | null>();
  const read = useDatasetProfile(dataset.rowCount > 0 ? dataset.id : null);
  const profiles = read.data?.fields ?? [];
  const hasFailed = read.status === 'error' || read.status === 'timeout';
  const canChange = isEditable && !isOffline;

  function describeProfile({
    name,
    type,
    min,
    max,
    distinctCount,
    blankCount,
    isFreeText,
  }: FieldProfile): string {
    const blanksText = blankCount > 0 ? t('profile.blanks', { count: blankCount }) : t('profile.noBlanks');
    const valuesText = isFreeText ? t('profile.freeText') : t('profile.distinct', { count: distinctCount });
    const countsText = `${valuesText} · ${blanksText}`;
    if (min === null) return countsText;
    const rangeText =
      min === max
        ? formatCell(min, type, name)
        : t('profile.range', { min: formatCell(min, type, name), max: formatCell(max, type, name) });
    return `${rangeText}\n${countsText}`;
  }

  function renderField(field: DatasetField) {
    const profile = findField(profiles, field.name);
    return (
      <ListRow
        key={field.id}
        icon={FIELD_TYPE_ICONS[field.type]}
        title={field.name}
        subtitle={profile && describeProfile(profile)}
        trailing={
          field.isHidden ? (
            <Badge icon={IconEyeOff} label={t('fields:hidden')} />
          ) : (
            <Badge label={t(`common:fieldType.${field.type}`)} />
          )
        }
        hasChevron={canChange}
        onPress={canChange ? () => sheet.open(field) : undefined}
      />
    );
  }

  function renderAction() {
    if (hasFailed) return <Button label={t('common:retry')} variant="link" onPress={read.retry} />;
    if (!isEditable) return read.isFetching && <Spinner />;
    return (
      <IconButton
        icon={IconPlus}
        label={t('fields:newField')}
        isDisabled={isOffline}
        onPress={() => sheet.open(null)}
      />
    );
  }

  return (
    <Card
      title={t('fields.title')}
      description={hasFailed ? t('profile.unavailable') : undefined}
      headerAction={renderAction()}
      isPadded={false}
    >
      <ExpandableRows collapsedCount={4}>{dataset.fields.map(renderField)}</ExpandableRows>
      {sheet.subject !== undefined && (
        <FieldSheet
          key={sheet.key}
          {...sheet.control}
          dataset={dataset}
          field={sheet.subject}
          getWidgetTitle={getWidgetTitle}
        />
      )}
    </Card>
  );
}
