import { useNavigation } from '@react-navigation/native';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconLayoutDashboard from '@tabler/icons-react-native/IconLayoutDashboard';
import IconWand from '@tabler/icons-react-native/IconWand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { pickDataFile } from '@/services/data-files';
import { usePickedFileStore } from '@/services/picked-file';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useDatasetOptions } from './use-dataset-options';

interface StartOptionsProps {
  isProposing: boolean;
  /** Why the proposal for the selected dataset failed. */
  error: Error | null;
  onRetry: () => void;
  onSelectDataset: (datasetId: string) => void;
}

/** What the editor shows while it has no widgets. */
export function StartOptions({ isProposing, error, onRetry, onSelectDataset }: StartOptionsProps) {
  const { t } = useTranslation(['editor', 'proposals']);
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const datasetOptions = useDatasetOptions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const filePick = useWrite(pickDataFile, {
    onSuccess: (file) => {
      if (!file) return;
      usePickedFileStore.setState({ file });
      navigation.navigate('DatasetImport', { next: 'editor' });
    },
  });

  const hasNoDatasets = datasetOptions?.length === 0;
  return (
    <View style={styles.frame}>
      <EmptyState
        icon={IconLayoutDashboard}
        title={t('start.title')}
        message={t(hasNoDatasets ? 'noDatasets.message' : 'start.message')}
      >
        {!hasNoDatasets && (
          <Button
            label={t('start.fromDataset')}
            icon={IconWand}
            isBusy={isProposing}
            isDisabled={isOffline}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <Button
          variant={hasNoDatasets ? 'solid' : 'outline'}
          label={t('proposals:fromFile')}
          icon={IconFileImport}
          isBusy={filePick.isPending}
          isDisabled={isOffline || isProposing}
          onPress={filePick.mutate}
        />
        {hasNoDatasets && (
          <Button
            variant="outline"
            label={t('noDatasets.action')}
            onPress={() => navigation.navigate('Datasets')}
          />
        )}
      </EmptyState>
      {error && <ErrorState isCompact title={getErrorMessage(error)} onRetry={onRetry} />}
      <OptionSheet
        isOpen={isPickerOpen}
        title={t('start.fromDataset')}
        options={datasetOptions ?? []}
        value={null}
        onChange={onSelectDataset}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexGrow: 1,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.sheet,
  },
}));
