import IconLink from '@tabler/icons-react-native/IconLink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Checkbox } from '@/components/ui/checkbox';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { showToast } from '@/lib/toast';
import { removeLookup, saveLookup } from '@/services/fields';
import type { Dataset } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';
import type { Lookup } from '@core/datasets/lookups';

import { FieldChangeDialog, type WidgetTitleProps } from '../field-change-dialog';
import { getInitialSelection, getMatchFields, listOfferedFields } from './lookup-draft';
import { MatchSection } from './match-section';
import { useLookupMatch } from './use-lookup-match';

interface LookupSheetProps extends SheetControl, WidgetTitleProps {
  dataset: Dataset;
  source: Dataset;
  /** Null adds one. */
  lookup: Lookup | null;
}

export function LookupSheet({ dataset, source, lookup, getWidgetTitle, isOpen, onClose }: LookupSheetProps) {
  const { t } = useTranslation(['fields', 'common']);
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const [chosenMatch, setChosenMatch] = useState(() => getMatchFields(dataset, source, lookup));
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const [unconfirmedFields, setUnconfirmedFields] = useState<DatasetField[] | null>(null);

  const query = useLookupMatch(dataset.id, source.id, chosenMatch);
  const match = query.data?.match;
  const { field = match?.field, lookupField = match?.lookupField } = chosenMatch;
  const offeredFields = listOfferedFields(source, lookupField, lookup);
  // The saved lookup's own fields would otherwise untick the list as the sheet closes.
  const [initialDataset] = useState(dataset);
  const selectedIds = editedIds ?? getInitialSelection(initialDataset, offeredFields, lookup);
  const selectedFields = offeredFields.filter(({ id }) => selectedIds.includes(id));

  /** Without `sourceFields`, the lookup is removed. */
  function writeLookup(sourceFields: DatasetField[]) {
    const datasetId = dataset.id;
    if (lookup && sourceFields.length === 0) return removeLookup({ datasetId, lookupId: lookup.id });
    const fields = sourceFields.map(({ name }) => name);
    return saveLookup({
      datasetId,
      lookupId: lookup?.id,
      lookupDatasetId: source.id,
      field: field ?? '',
      lookupField: lookupField ?? '',
      fields,
    });
  }
  const save = useWrite(writeLookup, {
    isErrorShownInline: true,
    onSuccess: (_result, sourceFields) => {
      onClose();
      showToast(t(sourceFields.length > 0 ? 'lookups.saved' : 'lookups.removed', { dataset: source.name }));
    },
  });

  function listDroppedNames(sourceFields: DatasetField[]): string[] {
    return (lookup?.fields ?? [])
      .filter(({ sourceFieldId }) => !sourceFields.some(({ id }) => id === sourceFieldId))
      .map(({ name }) => name);
  }

  /** Asks first if the dataset loses fields. */
  function submitFields(sourceFields: DatasetField[]) {
    if (listDroppedNames(sourceFields).length > 0) setUnconfirmedFields(sourceFields);
    else save.mutate(sourceFields);
  }

  const droppedNames = unconfirmedFields ? listDroppedNames(unconfirmedFields) : [];
  const [firstDroppedName, ...otherNames] = droppedNames;
  const footer = (
    <>
      {save.error && <Notice tone="danger" message={getErrorMessage(save.error)} />}
      <OfflineNotice />
      <ButtonRow>
        {lookup && (
          <Button
            label={t('common:remove')}
            variant="dangerOutline"
            isDisabled={isOffline || save.isPending}
            onPress={() => submitFields([])}
          />
        )}
        <Button
          label={lookup ? t('common:save') : t('lookups.addFields', { count: selectedFields.length })}
          isBusy={save.isPending}
          isDisabled={isOffline || query.isStale || !match?.isUnique || selectedFields.length === 0}
          onPress={() => submitFields(selectedFields)}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        size="tall"
        icon={IconLink}
        title={t('lookups.from', { dataset: source.name })}
        footer={footer}
      >
        <MatchSection
          dataset={dataset}
          source={source}
          value={{ field, lookupField }}
          query={query}
          onChange={(changes) => setChosenMatch({ ...chosenMatch, ...changes })}
        />
        <View>
          <Text role="heading" variant="subheading">
            {t('lookups.fields')}
          </Text>
          {offeredFields.map(({ id, name, type }) => (
            <Checkbox
              key={id}
              label={name}
              trailing={<Badge label={t(`common:fieldType.${type}`)} />}
              isChecked={selectedIds.includes(id)}
              onChange={(isChecked) =>
                setEditedIds(isChecked ? [...selectedIds, id] : selectedIds.filter((other) => other !== id))
              }
            />
          ))}
        </View>
        {selectedFields.some(({ type }) => type === 'number') && (
          <Text variant="small" tone="muted">
            {t('lookups.numberHint')}
          </Text>
        )}
      </Sheet>
      {unconfirmedFields && firstDroppedName && (
        <FieldChangeDialog
          change={{ datasetId: dataset.id, name: firstDroppedName, otherNames }}
          getWidgetTitle={getWidgetTitle}
          title={t('lookups.dropTitle', { count: droppedNames.length })}
          message={t('lookups.dropMessage', { names: droppedNames.join(', '), dataset: source.name })}
          confirmLabel={t('common:remove')}
          isBusy={save.isPending}
          onConfirm={() => save.mutate(unconfirmedFields, { onSettled: () => setUnconfirmedFields(null) })}
          onCancel={() => setUnconfirmedFields(null)}
        />
      )}
    </>
  );
}
