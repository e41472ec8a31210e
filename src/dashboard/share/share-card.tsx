import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { TileFrame } from '@/components/ui/tile-frame';
import { Wordmark } from '@/components/ui/wordmark';
import { useWidgetTitle } from '../hooks/use-widget-title';
import type { WidgetSnapshot } from '../widget-actions';
import { getQueryModule } from '../widgets/widget-modules';
import { useFormatters } from '@/i18n/use-formatters';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useFilterSummary } from '../analysis/use-filter-summary';

/** Passed as "now", so that the stamp has its date even for today: the image is read on other days. */
const UNIX_EPOCH_MS = 0;

/** The image that is shared: the widget without its controls, stamped with its filters and data time. */
export function ShareCard({ snapshot, ref }: { snapshot: WidgetSnapshot; ref: Ref<View> }) {
  const { widget, filters, result } = snapshot;
  const { icon, accent, SharedImage } = getQueryModule(widget);
  const styles = useStyles();
  const { t } = useTranslation('analysis');
  const { formatTime } = useFormatters();
  const title = useWidgetTitle()(widget);
  const filterSummary = useFilterSummary(widget, filters, result.notApplied);

  const stamp = (
    <View style={styles.stamp}>
      <Text variant="caption">{filterSummary}</Text>
      <View style={styles.source}>
        <Text variant="caption" tone="muted" style={styles.dataTime}>
          {t('share.dataTime', { time: formatTime(result.dataUpdatedAt, UNIX_EPOCH_MS) })}
        </Text>
        <Wordmark size="small" />
      </View>
    </View>
  );

  return (
    <View ref={ref} collapsable={false} style={styles.canvas}>
      <TileFrame
        accent={accent}
        icon={icon}
        title={title}
        footer={stamp}
        style={styles.frame}
        bodyStyle={styles.body}
      >
        <SharedImage snapshot={snapshot} title={title} accent={accent} display="image" controls={undefined} />
      </TileFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Opaque, since chat apps draw transparent corners in black.
  canvas: { margin: -spacing.sm, padding: spacing.sm, backgroundColor: colors.card, pointerEvents: 'none' },
  frame: { boxShadow: 'none' },
  body: { paddingHorizontal: 0, paddingVertical: 0 },
  stamp: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dataTime: { flex: 1 },
}));
