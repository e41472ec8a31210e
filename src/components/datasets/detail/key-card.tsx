import IconCalendar from '@tabler/icons-react-native/IconCalendar';
import IconFingerprint from '@tabler/icons-react-native/IconFingerprint';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { setMainDate } from '@/services/datasets';
import { type Dataset, getKeyFields, getMainDateField, listDateFields } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { listKeyCandidates } from '@core/datasets/key-candidates';

import { KeySheet } from './key-sheet';

/** The dataset's key and main date. */
export function KeyCard({ dataset, isEditable }: { dataset: Dataset; isEditable: boolean }) {
  const { t } = useTranslation('loads');
  const canChange = !useIsOffline() && isEditable;
  const keySheet = useSheetState<string[]>();
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const saveMainDate = useWrite((field: string) => setMainDate({ datasetId: dataset.id, field }));
  const profiles = useDatasetProfile(dataset.rowCount > 0 ? dataset.id : null).data?.fields ?? [];

  const keyNames = getKeyFields(dataset).map((field) => field.name);
  const [candidate] = listKeyCandidates(dataset.fields, dataset.rowCount, ({ name }) =>
    findField(profiles, name),
  );
  const proposedName = isEditable && keyNames.length === 0 ? candidate?.name : undefined;
  const mainDate = getMainDateField(dataset);
  const dateFields = listDateFields(dataset);
  const canChooseDate = canChange && dateFields.length > 1;

  return (
    <Card isPadded={false}>
      <ListRows>
        <ListRow
          icon={IconFingerprint}
          title={`${t('key.label')}: ${keyNames.join(' + ') || t('key.none')}`}
          subtitle={proposedName ? t('key.proposal', { field: proposedName }) : t('key.description')}
          hasChevron={canChange}
          onPress={canChange ? () => keySheet.open(proposedName ? [proposedName] : keyNames) : undefined}
        />
        {mainDate && (
          <ListRow
            icon={IconCalendar}
            title={`${t('mainDate.label')}: ${mainDate.name}`}
            subtitle={t('mainDate.description')}
            hasChevron={canChooseDate}
            isDisabled={saveMainDate.isPending}
            onPress={canChooseDate ? () => setIsChoosingDate(true) : undefined}
          />
        )}
      </ListRows>
      {keySheet.subject && (
        <KeySheet
          key={keySheet.key}
          {...keySheet.control}
          dataset={dataset}
          initialNames={keySheet.subject}
          uniqueNames={profiles
            .filter(({ distinctCount, isFreeText }) => !isFreeText && distinctCount === dataset.rowCount)
            .map(({ name }) => name)}
        />
      )}
      <OptionSheet
        isOpen={isChoosingDate}
        onClose={() => setIsChoosingDate(false)}
        title={t('mainDate.label')}
        options={dateFields.map(({ name }) => ({ value: name, label: name }))}
        value={mainDate?.name}
        onChange={(name) => saveMainDate.mutate(name)}
      />
    </Card>
  );
}
