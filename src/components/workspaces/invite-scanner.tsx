import { inviteCodeSchema } from '@core/workspaces/invites';
import { useIsFocused } from '@react-navigation/native';
import IconScan from '@tabler/icons-react-native/IconScan';
import { type BarcodeScanningResult, CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, Platform, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { playHaptic } from '@/lib/haptics';
import { radius } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

type ScannerState = 'idle' | 'scanning' | 'denied' | 'failed';

/** In a browser without a detector of its own, expo-camera would fetch one from a third-party host. */
const CAN_SCAN = Platform.OS !== 'web' || 'BarcodeDetector' in globalThis;

export function InviteScanner({
  onScan,
  isDisabled,
}: {
  onScan: (code: string) => void;
  isDisabled: boolean;
}) {
  const { t } = useTranslation(['teams', 'images']);
  const styles = useStyles();
  const [, requestPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<ScannerState>('idle');
  // The camera reports a code on every frame until it is unmounted.
  const hasScannedRef = useRef(false);
  const isFocused = useIsFocused();
  // A covered screen stays mounted, and would keep the camera running.
  if (!isFocused && state === 'scanning') setState('idle');

  async function startScanning() {
    Keyboard.dismiss();
    hasScannedRef.current = false;
    const { granted } = await requestPermission();
    setState(granted ? 'scanning' : 'denied');
  }

  function handleBarcode({ data }: BarcodeScanningResult) {
    const code = inviteCodeSchema.safeParse(data).data;
    if (!code || hasScannedRef.current) return;
    hasScannedRef.current = true;
    setState('idle');
    playHaptic('light');
    onScan(code);
  }

  if (!CAN_SCAN) return null;
  if (state === 'scanning') {
    return (
      <>
        <View style={styles.viewfinder}>
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={handleBarcode}
            onMountError={() => setState('failed')}
          />
        </View>
        <Text tone="muted" align="center">
          {t('join.scanHint')}
        </Text>
        <Button label={t('join.stopScanning')} variant="outline" onPress={() => setState('idle')} />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('join.scan')}
        icon={IconScan}
        variant="outline"
        isDisabled={isDisabled}
        onPress={() => void startScanning()}
      />
      {state === 'failed' && <Notice tone="warning" message={t('join.cameraFailed')} />}
      {state === 'denied' && <Notice tone="warning" message={t('join.cameraDenied')} />}
      {state === 'denied' && Platform.OS !== 'web' && (
        <Button label={t('images:openSettings')} variant="link" onPress={() => void Linking.openSettings()} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewfinder: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.scrim,
  },
}));
