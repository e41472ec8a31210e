import type { Ref } from 'react';
import { View } from 'react-native';

import { ResultCaption } from '@/components/captions/result-caption';
import { TileFrame } from '@/components/ui/tile-frame';
import { Wordmark } from '@/components/ui/wordmark';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { useWidgetTitle } from '../hooks/use-widget-title';
import type { SharedView } from '../widget-actions';
import { getQueryModule } from '../widgets/widget-modules';

/** The image that is shared: the widget without its controls, stamped with its filters and data time. */
export function ShareCard({ view, ref }: { view: SharedView; ref: Ref<View> }) {
  const { icon, accent, SharedImage } = getQueryModule(view.widget);
  const styles = useStyles();
  const title = useWidgetTitle()(view.widget);
  const display = view.display === 'table' ? 'table-image' : 'image';

  const stamp = (
    <View style={styles.stamp}>
      <ResultCaption result={view.result} variant="full" style={styles.caption} />
      <Wordmark size="small" />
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
        <SharedImage snapshot={view} title={title} accent={accent} display={display} controls={undefined} />
      </TileFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Opaque, since chat apps draw transparent corners in black.
  canvas: { margin: -spacing.sm, padding: spacing.sm, backgroundColor: colors.card, pointerEvents: 'none' },
  frame: { boxShadow: 'none' },
  body: { paddingHorizontal: 0, paddingVertical: 0 },
  stamp: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  caption: { flex: 1 },
}));
