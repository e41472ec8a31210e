import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useMaxFontSizeMultiplier } from '@/theme/font-scale';
import { fontFamily, MIN_TOUCH_SIZE, spacing, typography } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

/** The number pads of iOS have no minus sign and no return key. */
export const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// The library types its ref as gesture-handler's wrapper, which forwards it to the native input.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** A themed input without a box. Inside a sheet it makes the sheet avoid the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const maxFontSizeMultiplier = useMaxFontSizeMultiplier(typography.bodyLarge.fontSize);
  const isInSheet = useBottomSheetInternal(true) !== null;
  // BottomSheetTextInput calls TextInput.State.currentlyFocusedInput, which react-native-web lacks.
  const Input = isInSheet && Platform.OS !== 'web' ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.success}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 0,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: fontFamily.regular,
    fontSize: typography.bodyLarge.fontSize,
    // The surrounding box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
