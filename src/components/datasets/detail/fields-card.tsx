import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useFormatters } from '@/i18n/use-formatters';
import type { Dataset } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import type { FieldProfile } from '@core/dashboards/viewer-fields';

import { ExpandableRows } from '../expandable-rows';

export function FieldsCard({ dataset }: { dataset: Dataset }) {
  const { t } = useTranslation(['datasets', 'common']);
  const { formatCell } = useFormatters();
  const read = useDatasetProfile(dataset.rowCount > 0 ? dataset.id : null);
  const profiles = read.data?.fields ?? [];
  const hasFailed = read.status === 'error' || read.status === 'timeout';

  function describeProfile({ name, type, min, max, distinctCount, blankCount }: FieldProfile): string {
    const blanksText = blankCount > 0 ? t('profile.blanks', { count: blankCount }) : t('profile.noBlanks');
    const countsText = `${t('profile.distinct', { count: distinctCount })} · ${blanksText}`;
    if (min === null) return countsText;
    const rangeText =
      min === max
        ? formatCell(min, type, name)
        : t('profile.range', { min: formatCell(min, type, name), max: formatCell(max, type, name) });
    return `${rangeText}\n${countsText}`;
  }

  const retryButton = <Button label={t('common:retry')} variant="link" onPress={read.retry} />;
  return (
    <Card
      title={t('fields.title')}
      description={hasFailed ? t('profile.unavailable') : undefined}
      headerAction={hasFailed ? retryButton : read.isFetching && <Spinner />}
      isPadded={false}
    >
      <ExpandableRows collapsedCount={4}>
        {dataset.fields.map(({ name, type }) => {
          const profile = findField(profiles, name);
          return (
            <ListRow
              key={name}
              icon={FIELD_TYPE_ICONS[type]}
              title={name}
              subtitle={profile && describeProfile(profile)}
              trailing={<Badge label={t(`common:fieldType.${type}`)} />}
            />
          );
        })}
      </ExpandableRows>
    </Card>
  );
}
