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

import { WIDGET_CATALOG } from '../../widget-catalog';

const MIN_CARD_WIDTH = 110;

/** Drawn in a 72 × 40 box: `fill` as a pale area, `stroke` on top of it. */
const SKETCH_PATHS: Record<WidgetType, { fill: string; stroke: string }> = {
  line: { fill: 'M2 32L16 24L28 28L42 12L54 18L70 4V40H2Z', stroke: 'M2 32L16 24L28 28L42 12L54 18L70 4' },
  bar: { fill: 'M2 2H70V12H2ZM2 15H50V25H2ZM2 28H30V38H2Z', stroke: 'M2 2V38' },
  kpi: { fill: 'M2 2H46V20H2ZM20 29H70V35H20Z', stroke: 'M3 37L13 27M6 27H13V34' },
  table: {
    fill: 'M2 2H70V12H2Z',
    stroke: 'M4 20H26M34 20H48M56 20H68M4 28H22M34 28H48M60 28H68M4 36H26M34 36H44M56 36H68',
  },
  image: {
    fill: 'M2 38L24 12L40 30L50 20L70 38ZM54 8A6 6 0 1 0 66 8A6 6 0 1 0 54 8',
    stroke: 'M2 38L24 12L40 30L50 20L70 38',
  },
};

function GalleryCard({ type, onPress }: { type: WidgetType; onPress: () => void }) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const { icon, accent } = WIDGET_CATALOG[type];
  const color = useTheme().accents[accent].base;
  const minWidth = MIN_CARD_WIDTH * useFontScale();

  return (
    <Touchable onPress={onPress} style={[styles.card, { minWidth }]}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.body}>
        <View style={styles.artwork}>
          <AccentIcon icon={icon} accent={accent} size="large" />
          <Svg width={58} height={32} viewBox="0 0 72 40">
            <Path d={SKETCH_PATHS[type].fill} fill={color} fillOpacity={0.25} />
            <Path
              d={SKETCH_PATHS[type].stroke}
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
