import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconZoomIn from '@tabler/icons-react-native/IconZoomIn';
import IconZoomReset from '@tabler/icons-react-native/IconZoomReset';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatIsoDate } from '@core/time/calendar';

import { ChartText } from '@/components/ui/chart-text';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatters } from '@/i18n/use-formatters';

import type { ZoomControls } from './use-zoomed-read';

const BUTTON_SCALE = 2;

/** Names the zoomed days, and does by buttons all that two fingers do. */
export function ZoomBar({ zoom, scaleBy, shiftBy, reset }: ZoomControls) {
  const { t } = useTranslation('plots');
  const { formatDateRange } = useFormatters();
  if (!zoom && !scaleBy) return null;

  const text = zoom
    ? formatDateRange({
        from: formatIsoDate(Math.max(zoom.from, zoom.whole.from)),
        to: formatIsoDate(Math.min(zoom.to, zoom.whole.to)),
      })
    : t('zoom.hint');
  return (
    <View style={styles.bar}>
      {zoom && (
        <IconButton
          icon={IconChevronLeft}
          label={t('zoom.earlier')}
          isDisabled={!scaleBy || zoom.from <= zoom.whole.from}
          onPress={() => shiftBy(-1)}
        />
      )}
      <ChartText
        variant="caption"
        tone={zoom ? 'default' : 'muted'}
        align="center"
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </ChartText>
      {zoom && (
        <IconButton
          icon={IconChevronRight}
          label={t('zoom.later')}
          isDisabled={!scaleBy || zoom.to >= zoom.whole.to}
          onPress={() => shiftBy(1)}
        />
      )}
      <IconButton
        icon={IconZoomIn}
        label={t('zoom.in')}
        isDisabled={!scaleBy}
        onPress={() => scaleBy?.(BUTTON_SCALE)}
      />
      {zoom && <IconButton icon={IconZoomReset} label={t('zoom.reset')} onPress={reset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
