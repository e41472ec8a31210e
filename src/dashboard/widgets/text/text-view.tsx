import { StyleSheet, View } from 'react-native';

import type { WidgetDefinition } from '@core/widgets/widgets';

import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import { THUMBNAIL_HEIGHT } from '../../portal/thumbnail-layout';

interface TextProps {
  widget: WidgetDefinition;
}

/** On a dashboard, where it stands between the tiles. */
export function TextBlock({ widget: { title, options } }: TextProps) {
  return (
    <View style={styles.block}>
      {title ? (
        <Text role="heading" variant="heading" style={styles.heading}>
          {title}
        </Text>
      ) : null}
      {options.note ? <Text selectable>{options.note}</Text> : null}
    </View>
  );
}

/** In the editor's tile, whose header has the title. */
export function TextView({ widget: { options } }: TextProps) {
  return options.note ? <Text style={styles.note}>{options.note}</Text> : null;
}

export function TextThumbnail({ widget: { title, options } }: TextProps) {
  return (
    <View style={styles.thumbnail}>
      {title ? (
        <Text variant="subheading" numberOfLines={1}>
          {title}
        </Text>
      ) : null}
      {options.note ? (
        <Text variant="small" tone="muted" numberOfLines={3}>
          {options.note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xxs, paddingHorizontal: spacing.xxs },
  heading: { marginTop: spacing.xs },
  note: { padding: spacing.md },
  thumbnail: { minHeight: THUMBNAIL_HEIGHT, justifyContent: 'center' },
});
