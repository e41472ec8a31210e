import { WIDGET_TYPES, type WidgetType } from '@core/widgets/widgets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFontScale } from '@/theme/font-scale';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { WIDGET_MODULES } from '@/dashboard/widgets/widget-modules';

const MIN_CARD_WIDTH = 110;

function GalleryCard({ type, onPress }: { type: WidgetType; onPress: () => void }) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const { icon, accent, sketch } = WIDGET_MODULES[type];
  const color = useTheme().accents[accent].base;
  const minWidth = MIN_CARD_WIDTH * useFontScale();

  return (
    <Touchable onPress={onPress} style={[styles.card, { minWidth }]}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.body}>
        <View style={styles.artwork}>
          <AccentIcon icon={icon} accent={accent} size="large" />
          <Svg width={58} height={32} viewBox="0 0 72 40">
            <Path d={sketch.fill} fill={color} fillOpacity={0.25} />
            <Path
              d={sketch.stroke}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <Text variant="subheading">{t(`types.${type}.name`)}</Text>
        <Text variant="small" tone="muted">
          {t(`types.${type}.description`)}
        </Text>
      </View>
    </Touchable>
  );
}

export function WidgetGallery({ onSelect }: { onSelect: (type: WidgetType) => void }) {
  const styles = useStyles();
  return (
    <View style={styles.gallery}>
      {WIDGET_TYPES.map((type) => (
        <GalleryCard key={type} type={type} onPress={() => onSelect(type)} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.input,
    boxShadow: shadows.card,
  },
  stripe: { height: 4 },
  body: { gap: spacing.xxs, padding: spacing.md },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
}));
