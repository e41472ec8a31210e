import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconKeyboard from '@tabler/icons-react-native/IconKeyboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DatasetList } from '@/components/datasets/list/dataset-list';
import { DeletedDatasetsCard } from '@/components/datasets/list/deleted-datasets-card';
import { OfflineNotice } from '@/components/screen/offline-notice';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '@/components/ui/floating-add-button';
import { Skeleton } from '@/components/ui/skeleton';
import { useAllDatasets } from '@/hooks/use-datasets';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ScreenProps } from '@/lib/routes';

const SKELETON = [0, 1, 2].map((index) => <Skeleton key={index} height={64} />);

export function DatasetsScreen({ navigation }: ScreenProps<'Datasets'>) {
  const { t } = useTranslation('datasets');
  const isOffline = useIsOffline();
  const read = useAllDatasets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const activeDatasets = read.data?.filter((dataset) => dataset.archivedAt === null) ?? [];

  const importAction = {
    label: t('list.importFile'),
    icon: IconFileImport,
    isDisabled: isOffline,
    onPress: () => navigation.navigate('DatasetImport'),
  };
  const typeAction = {
    label: t('list.typeRows'),
    icon: IconKeyboard,
    isDisabled: isOffline,
    onPress: () => navigation.navigate('DatasetCreate'),
  };

  const addButton = activeDatasets.length > 0 && (
    <FloatingAddButton
      label={t('create.submit')}
      isDisabled={isOffline}
      onPress={() => setIsMenuOpen(true)}
    />
  );

  return (
    <>
      <Screen title={t('list.title')} width="form" floatingButton={addButton}>
        <OfflineNotice />
        <ReadBoundary read={read} skeleton={SKELETON}>
          {(datasets) => (
            <>
              {activeDatasets.length > 0 ? (
                <DatasetList datasets={activeDatasets} />
              ) : (
                <EmptyState icon={IconDatabase} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
                  <Button {...importAction} />
                  <Button {...typeAction} variant="outline" />
                </EmptyState>
              )}
              <DeletedDatasetsCard datasets={datasets} />
            </>
          )}
        </ReadBoundary>
        <View style={styles.clearance} />
      </Screen>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('create.submit')}
        actions={[
          { ...importAction, description: t('list.importDescription') },
          { ...typeAction, description: t('list.typeRowsDescription') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ clearance: { height: FLOATING_BUTTON_CLEARANCE } });
