import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRows } from '@/components/ui/list-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasets } from '@/hooks/use-datasets';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';
import type { Dataset } from '@core/datasets/datasets';
import type { DatasetField } from '@core/datasets/fields';
import { listLookupDatasetIds, type Lookup, MAX_LOOKUPS_PER_DATASET } from '@core/datasets/lookups';
import { canModify } from '@core/workspaces/permissions';

import type { WidgetTitleProps } from '../field-change-dialog';
import { FieldSheet } from '../fields/field-sheet';
import { LookupRow } from './lookup-row';
import { LookupSheet } from './lookup-sheet';

interface LookupsCardProps extends WidgetTitleProps {
  dataset: Dataset;
  isEditable: boolean;
}

export function LookupsCard({ dataset, isEditable, getWidgetTitle }: LookupsCardProps) {
  const { t } = useTranslation(['fields', 'common']);
  const actor = useWorkspace();
  const isOffline = useIsOffline();
  const otherDatasets = useDatasets().data?.filter(({ id }) => id !== dataset.id) ?? [];
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const lookupSheet = useSheetState<{ sourceId: string; lookup: Lookup | null }>();
  const fieldSheet = useSheetState<DatasetField>();
  const { lookups } = dataset;
  const canAdd = isEditable && otherDatasets.length > 0 && lookups.length < MAX_LOOKUPS_PER_DATASET;
  if (!canAdd && lookups.length === 0) return null;

  const findSource = (sourceId: string | undefined) => otherDatasets.find(({ id }) => id === sourceId);
  const openSource = findSource(lookupSheet.subject?.sourceId);

  /** Why `source` cannot be looked up, if that is known before it is tried. */
  function findRefusalReason(source: Dataset) {
    if (listLookupDatasetIds(source).includes(dataset.id)) return 'cycle';
    if (source.key.length > 1) return 'compositeKey';
    return source.key.length === 0 && !canModify(actor, source) ? 'noKey' : undefined;
  }

  function toOption(source: Dataset): Option<string> {
    const reason = findRefusalReason(source);
    return {
      value: source.id,
      label: source.name,
      description: reason
        ? t(`lookups.unavailable.${reason}`)
        : t('common:rowCount', { count: source.rowCount }),
      isDisabled: reason !== undefined,
    };
  }

  return (
    <Card title={t('lookups.title')} description={t('lookups.description')}>
      {lookups.length > 0 && (
        <ListRows isFullBleed>
          {lookups.map((lookup) => (
            <LookupRow
              key={lookup.id}
              dataset={dataset}
              lookup={lookup}
              source={findSource(lookup.datasetId)}
              canChange={isEditable && !isOffline}
              onOpenLookup={() => lookupSheet.open({ sourceId: lookup.datasetId, lookup })}
              onOpenField={fieldSheet.open}
            />
          ))}
        </ListRows>
      )}
      {canAdd && (
        <Button
          variant="outline"
          icon={IconPlus}
          label={t('lookups.add')}
          isDisabled={isOffline}
          onPress={() => setIsChoosingSource(true)}
        />
      )}
      <OptionSheet
        isOpen={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        title={t('lookups.chooseSource')}
        options={otherDatasets.map(toOption)}
        value={null}
        onChange={(sourceId) => lookupSheet.open({ sourceId, lookup: null })}
      />
      {lookupSheet.subject && openSource && (
        <LookupSheet
          key={`lookup-${lookupSheet.key}`}
          {...lookupSheet.control}
          dataset={dataset}
          source={openSource}
          lookup={lookupSheet.subject.lookup}
          getWidgetTitle={getWidgetTitle}
        />
      )}
      {fieldSheet.subject && (
        <FieldSheet
          key={`field-${fieldSheet.key}`}
          {...fieldSheet.control}
          dataset={dataset}
          field={fieldSheet.subject}
          getWidgetTitle={getWidgetTitle}
        />
      )}
    </Card>
  );
}
