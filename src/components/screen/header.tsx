import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import IconArrowLeft from '@tabler/icons-react-native/IconArrowLeft';
import IconMenu2 from '@tabler/icons-react-native/IconMenu2';
import { memo, type ReactNode, startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { openMenu } from '@/stores/menu-store';
import { iconSize, MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import { estimateMaxTextWidth, estimateTextWidth } from '@/utils/text-width';

const MAX_TITLE_SCALE = 1.3;

export const Header = memo(function Header({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation(['shell', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const canGoBack = useNavigationState((state) => state.routes[0]?.key !== route.key);
  const [actionsWidth, setActionsWidth] = useState(MIN_TOUCH_SIZE);
  const { width, fontScale } = useWindowDimensions();
  const slotWidth = width - insets.left - insets.right - 2 * spacing.xs - MIN_TOUCH_SIZE - actionsWidth;
  const titleScale = Math.min(fontScale, MAX_TITLE_SCALE);
  const isTitleLong = estimateTextWidth(title, typography.heading.fontSize * titleScale) > slotWidth;
  const longTitleFontSize = typography.body.fontSize * titleScale;
  const canWrap = isTitleLong && estimateMaxTextWidth(title.split(' '), longTitleFontSize) <= slotWidth;

  useEffect(() => {
    // It renders the navigator again, which must not delay the screen.
    startTransition(() => navigation.setOptions({ title }));
  }, [navigation, title]);

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.row}>
        <View style={styles.backSlot}>
          {canGoBack && (
            <IconButton
              icon={IconArrowLeft}
              size={iconSize.navigation}
              label={t('common:back')}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
        <View style={styles.titleSlot}>
          {/* Centres the title on the screen, and gives way before a long title wraps. */}
          <View style={[styles.spacer, { width: actionsWidth - MIN_TOUCH_SIZE }]} />
          <Text
            role="heading"
            variant={isTitleLong ? 'body' : 'heading'}
            weight="semibold"
            align="center"
            numberOfLines={canWrap ? 2 : 1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <View
          style={styles.actions}
          onLayout={({ nativeEvent: { layout } }) => {
            // A screen under another one reports no size.
            if (layout.width > 0) setActionsWidth(Math.max(MIN_TOUCH_SIZE, layout.width));
          }}
        >
          {action}
          <IconButton icon={IconMenu2} size={iconSize.navigation} label={t('menu.open')} onPress={openMenu} />
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: { borderBottomWidth: 1, borderColor: colors.rule, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: spacing.xs },
  backSlot: { width: MIN_TOUCH_SIZE },
  titleSlot: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  spacer: { flexShrink: 1 },
  title: { flexShrink: 0, maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center' },
}));
