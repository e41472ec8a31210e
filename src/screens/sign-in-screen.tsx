import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PolicyLinks } from '@/components/settings/policy-links';
import { GrassChart } from '@/components/sign-in/grass-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Wordmark } from '@/components/ui/wordmark';
import { useSignIn } from '@/hooks/use-sign-in';
import { MAX_DIALOG_WIDTH, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

const ILLUSTRATION_HEIGHT_FRACTION = 0.26;

export function SignInScreen() {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const signIn = useSignIn();

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.main}>
        <Card style={styles.card}>
          <View style={styles.introduction}>
            <Wordmark size="large" />
            <Text role="heading" variant="headline" align="center" style={styles.headline}>
              {t('signIn.headline')}
            </Text>
            <Text tone="muted" align="center">
              {t('signIn.message')}
            </Text>
          </View>
          {signIn.isError && <Notice tone="danger" message={t('signIn.failure')} />}
          <Button label={t('signIn.button')} isBusy={signIn.isPending} onPress={signIn.start} />
          <Text variant="caption" tone="muted" align="center">
            {t('signIn.hint')}
          </Text>
        </Card>
        <PolicyLinks />
      </SafeAreaView>
      <GrassChart height={Math.round(height * ILLUSTRATION_HEIGHT_FRACTION)} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  main: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: { width: '100%', maxWidth: MAX_DIALOG_WIDTH, padding: spacing.sm },
  introduction: {
    alignSelf: 'center',
    maxWidth: 240,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  headline: { marginTop: spacing.lg },
}));
