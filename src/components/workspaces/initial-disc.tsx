import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

export function InitialDisc({ name }: { name: string }) {
  const styles = useStyles();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={styles.disc}>
      <Text variant="subheading" tone="onSolid" maxFontSizeMultiplier={1.2}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
