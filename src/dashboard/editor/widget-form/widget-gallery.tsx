import { WIDGET_TYPES, type WidgetType } from '@core/widgets/widgets';
import { Fragment } from 'react';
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

export function WidgetGallery({ recommendedTypes, onSelect }: WidgetGalleryProps) {
  const { t } = useTranslation('plots');
  const styles = useStyles();
  const furtherTypes = WIDGET_TYPES.slice(BASIC_TYPE_COUNT);
  const sections = [
    { title: '', types: WIDGET_TYPES.slice(0, BASIC_TYPE_COUNT) },
    { title: t('gallery.suited'), types: furtherTypes.filter((type) => recommendedTypes.includes(type)) },
    { title: t('gallery.more'), types: furtherTypes.filter((type) => !recommendedTypes.includes(type)) },
  ];
  return sections
    .filter(({ types }) => types.length > 0)
    .map(({ title, types }) => (
      <Fragment key={title}>
        {title ? (
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        ) : null}
        <View style={styles.gallery}>
          {types.map((type) => (
            <GalleryCard
              key={type}
              type={type}
              isRecommended={!title && recommendedTypes.includes(type)}
              onPress={() => onSelect(type)}
            />
          ))}
        </View>
      </Fragment>
    ));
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
  badge: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
  stripe: { height: 4 },
  body: { gap: spacing.xxs, padding: spacing.md },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
}));
