import { StackActions, useNavigation } from '@react-navigation/native';
import IconDatabaseOff from '@tabler/icons-react-native/IconDatabaseOff';
import IconLock from '@tabler/icons-react-native/IconLock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDataset } from '@/hooks/use-datasets';
import { useLiveDocument } from '@/hooks/use-live-read';
import { getRoleScope } from '@/lib/cache/scopes';
import type { ReadState } from '@/lib/read-state';
import { type Dataset, datasetSchema } from '@core/datasets/datasets';
import { canModify } from '@core/workspaces/permissions';

interface DatasetBoundaryProps {
  datasetId: string;
  /** Refuses anyone but the dataset's owner and admins. */
  requiresOwner?: boolean;
  children: (dataset: Dataset) => ReactNode;
}

function useDatasetRead(datasetId: string, scope: string | undefined): ReadState<Dataset | null> {
  // The list's listener may not have received a dataset that was created a moment ago.
  const documentRead = useLiveDocument({
    collection: 'datasets',
    id: datasetId,
    schema: datasetSchema,
    scope,
  });
  const listRead = useDataset(datasetId);
  if (documentRead.data !== null) return documentRead;
  // Row rules close the document. The list holds the analyst's part of the dataset, unless reading that failed.
  return listRead.data || listRead.status === 'ready' ? listRead : { ...listRead, data: undefined };
}

/** Draws a screen about one dataset, or a screen that says why the dataset cannot be opened. */
export function DatasetBoundary({ datasetId, requiresOwner, children }: DatasetBoundaryProps) {
  const { t } = useTranslation('datasets');
  const navigation = useNavigation();
  const actor = useWorkspace();
  // An owner's access does not depend on groups, whose change would otherwise discard unsaved input.
  const read = useDatasetRead(datasetId, requiresOwner ? getRoleScope(actor.member) : undefined);
  const dataset =
    read.data?.workspaceId === actor.workspaceId && read.data.archivedAt === null ? read.data : null;

  if (dataset && (!requiresOwner || canModify(actor, dataset))) return children(dataset);

  const missingCause = read.data?.archivedAt ? 'archived' : 'notFound';
  const cause = dataset ? 'notOwner' : missingCause;
  return (
    <Screen title={dataset?.name ?? t('detail.title')}>
      <ReadBoundary read={read}>
        {() => (
          <EmptyState
            icon={dataset ? IconLock : IconDatabaseOff}
            tone="warning"
            title={t(`${cause}.title`)}
            message={t(`${cause}.message`)}
          >
            <Button
              label={t('showAll')}
              onPress={() => navigation.dispatch(StackActions.popTo('Datasets'))}
            />
          </EmptyState>
        )}
      </ReadBoundary>
    </Screen>
  );
}
