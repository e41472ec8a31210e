import IconDeviceMobile from '@tabler/icons-react-native/IconDeviceMobile';
import IconDeviceMobileRotated from '@tabler/icons-react-native/IconDeviceMobileRotated';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';

/** The shorter side of a tablet's window, whose orientation the system does not let an app choose. */
const MIN_TABLET_SIZE = 600;

/** Whether the window is that of a phone on its side. */
export function useIsPhoneLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height < MIN_TABLET_SIZE;
}

/** Turns the screen even while the phone's rotation is locked. A browser cannot. */
export function RotateButton({ onRotate }: { onRotate: (orientation: 'landscape' | 'portrait_up') => void }) {
  const { t } = useTranslation('plots');
  const { width, height } = useWindowDimensions();
  if (Platform.OS === 'web' || Math.min(width, height) >= MIN_TABLET_SIZE) return null;
  return width > height ? (
    <IconButton icon={IconDeviceMobile} label={t('zoom.portrait')} onPress={() => onRotate('portrait_up')} />
  ) : (
    <IconButton
      icon={IconDeviceMobileRotated}
      label={t('zoom.landscape')}
      onPress={() => onRotate('landscape')}
    />
  );
}
