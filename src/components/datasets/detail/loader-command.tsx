import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildLoaderCommand } from '@/services/datasets';
import { spacing } from '@/theme/tokens';
import type { LoadMode } from '@core/datasets/datasets';

import { LoadModeControl } from '../load-mode-control';
import { CopyableCode } from './copyable-code';

export function LoaderCommand({ datasetId, loaderKey }: { datasetId: string; loaderKey?: string }) {
  const { t } = useTranslation('datasets');
  const [mode, setMode] = useState<LoadMode>('append');
  return (
    <View style={styles.command}>
      <LoadModeControl value={mode} onChange={setMode} />
      <CopyableCode
        title={t('loader.command')}
        copyLabel={t('loader.copyCommand')}
        code={buildLoaderCommand(datasetId, mode, loaderKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ command: { gap: spacing.sm } });
