import { MAX_CAPTION_LENGTH } from '@core/common/limits';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconPhotoPlus from '@tabler/icons-react-native/IconPhotoPlus';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { FormTextField } from '@/components/ui/text-field';
import { useErrorMessage } from '@/hooks/use-error-message';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { StaticFormProps, TextOption } from '../widget-module';
import { usePhotoPicker } from './use-photo-picker';

export function PictureField({ definition, dashboardId, onChange }: StaticFormProps) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const getErrorMessage = useErrorMessage();
  const picker = usePhotoPicker(dashboardId, (imageUrl) => onChange({ ...definition, imageUrl }));
  const buttonProps = { icon: IconPhotoPlus, isBusy: picker.isPending, onPress: picker.mutate };

  return (
    <>
      {definition.imageUrl ? (
        <Button {...buttonProps} label={t('replace')} variant="outline" />
      ) : (
        <View style={styles.placeholder}>
          <EmptyState
            isCompact
            icon={IconPhoto}
            tone="neutral"
            title={t('emptyTitle')}
            message={t('privacy')}
          >
            <Button {...buttonProps} label={t('choose')} style={styles.chooseButton} />
          </EmptyState>
        </View>
      )}
      {picker.error && <Notice tone="danger" message={getErrorMessage(picker.error)} />}
      {picker.data === 'denied' && (
        <>
          <Notice tone="warning" message={t('permissionDenied')} />
          <Button
            label={t('openSettings')}
            icon={IconSettings}
            variant="outline"
            onPress={() => void Linking.openSettings()}
          />
        </>
      )}
    </>
  );
}

export const CAPTION_OPTION: TextOption = {
  formatText: ({ options }) => options.caption ?? '',
  parseText: (text) => (text.length > MAX_CAPTION_LENGTH ? null : { caption: text.trim() || undefined }),
};

export function CaptionField({ control }: StaticFormProps) {
  const { t } = useTranslation('images');
  return (
    <FormTextField
      control={control}
      name="caption"
      label={t('caption')}
      hint={t('captionHint')}
      maxLength={MAX_CAPTION_LENGTH}
      multiline
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    paddingVertical: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
  },
  chooseButton: { marginTop: spacing.md },
}));
