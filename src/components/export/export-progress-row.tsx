import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useWakeLock } from '@/hooks/use-wake-lock';
import { spacing } from '@/theme/tokens';

interface ExportProgressRowProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

/** Shows a running export, and keeps the phone awake meanwhile. */
export function ExportProgressRow({ label, fraction, onCancel }: ExportProgressRowProps) {
  useWakeLock();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="small" tone="muted" isTabular>
          {label}
        </Text>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <Button variant="outline" label={t('cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  progress: { flex: 1, gap: 6 },
});
