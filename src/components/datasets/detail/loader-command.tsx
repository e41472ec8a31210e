import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildLoaderCommand } from '@/services/datasets';
import { spacing } from '@/theme/tokens';
import type { Dataset } from '@core/datasets/datasets';
import type { LoadMode } from '@core/datasets/loads';

import { CopyableCode } from './copyable-code';
import { LoadModeSelect } from './load-mode-select';

export function LoaderCommand({ dataset, loaderKey }: { dataset: Dataset; loaderKey?: string }) {
  const { t } = useTranslation('datasets');
  const [mode, setMode] = useState<LoadMode>('append');
  return (
    <View style={styles.command}>
      <LoadModeSelect dataset={dataset} value={mode} onChange={setMode} />
      <CopyableCode
        title={t('loader.command')}
        copyLabel={t('loader.copyCommand')}
        code={buildLoaderCommand(dataset.id, mode, loaderKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ command: { gap: spacing.sm } });
