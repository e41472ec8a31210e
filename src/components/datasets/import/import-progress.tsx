import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { useFormatters } from '@/i18n/use-formatters';
import type { DataFile } from '@/services/data-files';
import { spacing } from '@/theme/tokens';

import { FileCard } from './file-card';

interface ImportProgressProps {
  file: DataFile;
  status: string;
  /** From 0 to 1, for a step whose progress is known. */
  fraction?: number;
  isCancelling?: boolean;
  onCancel: () => void;
}

export function ImportProgress({ file, status, fraction, isCancelling, onCancel }: ImportProgressProps) {
  const { t } = useTranslation(['imports', 'common']);
  const { formatPercent } = useFormatters();
  useWakeLock();
  return (
    <Screen title={t('title')} width="form">
      <FileCard
        file={file}
        action={
          <Button
            label={t('common:cancel')}
            variant="outline"
            size="small"
            isBusy={isCancelling}
            onPress={onCancel}
          />
        }
      >
        <View style={styles.row}>
          <Spinner />
          <Text variant="label" aria-live="polite" style={styles.fill}>
            {status}
          </Text>
        </View>
        {fraction !== undefined && (
          <View style={styles.row}>
            <View style={styles.fill}>
              <ProgressBar fraction={fraction} label={status} />
            </View>
            <Text tone="muted" isTabular>
              {formatPercent(fraction, 0)}
            </Text>
          </View>
        )}
      </FileCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
