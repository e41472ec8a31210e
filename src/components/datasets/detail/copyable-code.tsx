import IconCopy from '@tabler/icons-react-native/IconCopy';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/lib/toast';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

interface CopyableCodeProps {
  title: string;
  code: string;
  /** Read by screen readers. */
  copyLabel: string;
}

export function CopyableCode({ title, code, copyLabel }: CopyableCodeProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  async function copyCode() {
    if (await setStringAsync(code)) showToast(t('copied'));
    else showToast(t('errorTitle'), { tone: 'error' });
  }

  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Button
          label={t('copy')}
          accessibilityLabel={copyLabel}
          icon={IconCopy}
          variant="link"
          size="small"
          onPress={() => void copyCode()}
        />
      </View>
      <Text selectable variant="caption" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: {
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1 },
  code: { padding: spacing.md, fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace', lineHeight: 18 },
}));
