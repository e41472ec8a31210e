import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartResult } from '@core/queries/results';

import { Button } from '@/components/ui/button';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { TrendSentence } from '../charts/trend-sentence';
import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import type { WidgetSnapshot } from '../widget-actions';
import { describeForecast } from './forecast-wording';

interface ForecastFooterProps {
  snapshot: WidgetSnapshot<ChartResult>;
  /** For an image: says nothing of a forecast that has not arrived. */
  isStatic: boolean;
}

/** What a line's forecast comes to and how far to trust it, or why it is missing. */
export function ForecastFooter({
  snapshot: { widget, result, missingForecast },
  isStatic,
}: ForecastFooterProps) {
  const styles = useStyles();
  const { t } = useTranslation(['forecast', 'common']);
  const presenter = useWidgetPresenter(widget, result);
  const sentence =
    missingForecast && !isStatic ? { text: t(missingForecast.reason) } : describeForecast(presenter);
  if (!sentence) return null;
  return (
    <View aria-busy={missingForecast?.reason === 'loading'} style={styles.footer}>
      <View style={styles.sentence}>
        <TrendSentence summary={sentence} isCaption />
      </View>
      {missingForecast?.reason === 'failed' && (
        <Button variant="link" size="small" label={t('common:retry')} onPress={missingForecast.retry} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    // Two lines, so that the tile keeps its height when the forecast arrives.
    minHeight: MIN_TOUCH_SIZE + spacing.xs,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  sentence: { flex: 1, paddingVertical: spacing.sm },
}));
