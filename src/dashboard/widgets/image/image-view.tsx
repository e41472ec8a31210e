import { useNavigation } from '@react-navigation/native';
import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ImagePlaceholder } from '@/components/images/image-placeholder';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useStoredImage } from '@/hooks/use-stored-image';
import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import type { StaticViewProps } from '../widget-module';

export function ImageView({ widget, title, isInteractive }: StaticViewProps) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { caption } = widget.options;
  const imageUrl = widget.imageUrl ?? '';
  const read = useStoredImage(imageUrl);

  return (
    <>
      <View style={styles.frame}>
        {read.data ? (
          // The device cache is the only copy on disk, so that signing out removes it.
          <Image
            source={read.data}
            accessibilityLabel={caption ?? title}
            contentFit="contain"
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ImagePlaceholder read={read} />
        )}
        {read.data && isInteractive ? (
          <Touchable
            aria-label={t('openFullScreen', { title })}
            feedback="highlight"
            onPress={() => navigation.navigate('ImageViewer', { imageUrl, title, caption })}
            style={[StyleSheet.absoluteFill, styles.target]}
          >
            <View style={styles.expandIcon}>
              <IconArrowsMaximize size={iconSize.button} color={colors.onSolid} />
            </View>
          </Touchable>
        ) : null}
      </View>
      {caption ? (
        <Text variant="small" tone="muted" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { aspectRatio: 3 / 2, justifyContent: 'center', backgroundColor: colors.surface },
  target: { alignItems: 'flex-end', justifyContent: 'flex-end', padding: spacing.sm },
  expandIcon: { padding: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.scrim },
  caption: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
