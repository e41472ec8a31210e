import { WIDGET_TYPES, type WidgetType } from '@core/widgets/widgets';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFontScale } from '@/theme/font-scale';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { WIDGET_MODULES } from '@/dashboard/widgets/widget-modules';

const MIN_CARD_WIDTH = 110;
/** Line, bar, KPI, table and image always come first. */
const BASIC_TYPE_COUNT = 5;

function GalleryCard({
  type,
  isRecommended,
  onPress,
}: {
  type: WidgetType;
  isRecommended: boolean;
  onPress: () => void;
}) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const { icon, accent, sketch } = WIDGET_MODULES[type];
  const color = useTheme().accents[accent].base;
  const minWidth = MIN_CARD_WIDTH * useFontScale();

  return (
    <Touchable onPress={onPress} style={[styles.card, { minWidth, borderTopColor: color }]}>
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
        <Text weight="semibold">{t(`types.${type}.name`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`types.${type}.description`)}
        </Text>
        {isRecommended && (
          <Badge tone="brand" label={t('gallery.recommended', { ns: 'plots' })} style={styles.badge} />
        )}
      </View>
    </Touchable>
  );
}

interface WidgetGalleryProps {
  recommendedTypes: readonly WidgetType[];
  onSelect: (type: WidgetType) => void;
}

/** Recommendations arrive after the gallery has opened, so they must neither move nor resize a card. */
export function WidgetGallery({ recommendedTypes, onSelect }: WidgetGalleryProps) {
  const { t } = useTranslation('plots');
  const styles = useStyles();
  const renderCards = (types: readonly WidgetType[]) => (
    <View style={styles.gallery}>
      {types.map((type) => (
        <GalleryCard
          key={type}
          type={type}
          isRecommended={recommendedTypes.includes(type)}
          onPress={() => onSelect(type)}
        />
      ))}
    </View>
  );
  return (
    <>
      {renderCards(WIDGET_TYPES.slice(0, BASIC_TYPE_COUNT))}
      <Text role="heading" variant="subheading">
        {t('gallery.more')}
      </Text>
      {renderCards(WIDGET_TYPES.slice(BASIC_TYPE_COUNT))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  gallery: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  card: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'flex-start',
    borderWidth: 1,
    borderTopWidth: 4,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.input,
    boxShadow: shadows.card,
  },
  badge: { position: 'absolute', top: -spacing.md, right: spacing.sm },
  body: { gap: spacing.xxs, padding: spacing.md },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
}));
