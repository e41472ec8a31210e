import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** `fade` suits controls with a shape of their own; `highlight` suits full-width rows. */
  feedback?: 'fade' | 'highlight';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button of at least 44 points with pressed and disabled states. */
export function Touchable({ feedback = 'fade', isDisabled = false, style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  fade: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  highlight: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.5 },
}));
