import IconSearch from '@tabler/icons-react-native/IconSearch';
import IconX from '@tabler/icons-react-native/IconX';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { PinnedFontScale } from '@/theme/font-scale';
import { iconSize } from '@/theme/tokens';

import { IconButton } from './icon-button';
import { TextField } from './text-field';
import type { TextInputProps } from './text-input';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Read by screen readers. Default: the placeholder. */
  label?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, placeholder, ...props }: SearchFieldProps) {
  const { t } = useTranslation();
  const prompt = placeholder ?? t('search');
  return (
    <PinnedFontScale>
      <TextField
        label={label ?? prompt}
        isLabelHidden
        placeholder={prompt}
        icon={IconSearch}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          props.value !== '' && (
            <IconButton
              icon={IconX}
              size={iconSize.button}
              label={t('clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          )
        }
        {...props}
      />
    </PinnedFontScale>
  );
}
