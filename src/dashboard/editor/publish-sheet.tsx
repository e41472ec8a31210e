import type { Dataset } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';
import { type FieldProfile, isOpenToViewersByDefault } from '@core/dashboards/viewer-fields';
import type { WidgetDefinition } from '@core/widgets/widgets';
import IconWorldUpload from '@tabler/icons-react-native/IconWorldUpload';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasets } from '@/hooks/use-datasets';
import { useIsOffline } from '@/hooks/use-is-offline';
import { ReadBoundary } from '@/components/screen/read-boundary';

import { FieldChips } from './field-chips';
import type { DraftState } from './use-dashboard-draft';

interface ViewerFieldsProps {
  dataset: Dataset;
  /** The dashboard's widgets on this dataset. */
  widgets: WidgetDefinition[];
  /** Undefined stands for the default list, which follows the widgets and the data. */
  names: string[] | undefined;
  onChange: (names: string[] | undefined) => void;
}

function ViewerFields({ dataset, widgets, names, onChange }: ViewerFieldsProps) {
  const { t } = useTranslation('editor');
  const profileRead = useDatasetProfile(dataset.id);
  const getOpenFields = (fields: FieldProfile[]) =>
    names?.flatMap((name) => findField(fields, name) ?? []) ??
    fields.filter((field) => isOpenToViewersByDefault(field, widgets));

  return (
    <FormField label={t('publishSheet.fieldsOf', { dataset: dataset.name })}>
      <ReadBoundary read={profileRead} isCompact>
        {({ fields }) => (
          <FieldChips
            fields={fields}
            selectedNames={getOpenFields(fields).map(({ name }) => name)}
            onChange={onChange}
          />
        )}
      </ReadBoundary>
      {names && (
        <Button
          label={t('publishSheet.reset')}
          variant="link"
          size="small"
          onPress={() => onChange(undefined)}
          style={styles.reset}
        />
      )}
    </FormField>
  );
}

interface PublishSheetProps {
  isOpen: boolean;
  draft: DraftState;
  isBusy: boolean;
  onPublish: () => void;
  onClose: () => void;
}

/** Shows what viewers will be able to reach. For a dashboard that is already published, it only edits that. */
export function PublishSheet({ isOpen, draft, isBusy, onPublish, onClose }: PublishSheetProps) {
  const { widgets, viewerFields, isPublished, setViewerFields } = draft;
  const { t } = useTranslation(['editor', 'common']);
  const isOffline = useIsOffline();
  const getWidgets = (dataset: Dataset) => widgets.filter(({ datasetId }) => datasetId === dataset.id);
  const datasets = useDatasets().data?.filter((dataset) => getWidgets(dataset).length > 0) ?? [];

  function changeFields(datasetId: string, names: string[] | undefined) {
    const otherEntries = Object.entries(viewerFields).filter(([id]) => id !== datasetId);
    setViewerFields({ ...Object.fromEntries(otherEntries), ...(names && { [datasetId]: names }) });
  }

  const footer = isPublished ? (
    <Button label={t('common:done')} onPress={onClose} />
  ) : (
    <ButtonRow>
      <Button label={t('common:cancel')} variant="outline" isDisabled={isBusy} onPress={onClose} />
      <Button label={t('publish')} isBusy={isBusy} isDisabled={isOffline} onPress={onPublish} />
    </ButtonRow>
  );

  return (
    <Sheet
      isOpen={isOpen}
      title={t(isPublished ? 'viewerAccess' : 'publishSheet.title')}
      subtitle={t('publishSheet.audience')}
      icon={IconWorldUpload}
      footer={footer}
      onClose={onClose}
    >
      {datasets.map((dataset) => (
        <ViewerFields
          key={dataset.id}
          dataset={dataset}
          widgets={getWidgets(dataset)}
          names={viewerFields[dataset.id]}
          onChange={(names) => changeFields(dataset.id, names)}
        />
      ))}
      <Text variant="small" tone="muted">
        {t(datasets.length > 0 ? 'publishSheet.explanation' : 'publishSheet.noData')}
      </Text>
      {widgets.some(({ type }) => type === 'table') && (
        <Notice tone="warning" message={t('publishSheet.tableWarning')} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ reset: { alignSelf: 'flex-start' } });
