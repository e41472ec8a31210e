import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Timeline } from '@core/queries/results';
import type { TimeGrain } from '@core/time/date-time';

import { IconButton } from '@/components/ui/icon-button';
import { useIsOffline } from '@/hooks/use-is-offline';
import { createThemedStyles } from '@/theme/use-theme';

import type { WidgetRead } from '../hooks/use-widget-read';
import { GrainSwitch } from './grain-switch';

interface TimeControlsProps {
  read: WidgetRead;
  timeline: Timeline;
  onGrainChange: (grain: TimeGrain) => void;
}

/** The grain switch, between the arrows that page through a long history. */
export function TimeControls({ read, timeline, onGrainChange }: TimeControlsProps) {
  const styles = useStyles();
  const { t } = useTranslation('charts');
  const isOffline = useIsOffline();
  const { pageIndex, setPageIndex, isStale } = read;
  const hasPages = timeline.hasEarlierPage || pageIndex > 0;
  const hasGrainChoice = timeline.grains.length > 1;
  if (!hasPages && !hasGrainChoice) return null;

  return (
    <View style={styles.controls}>
      {hasPages && (
        <IconButton
          icon={IconChevronLeft}
          label={t('time.earlier')}
          isDisabled={!timeline.hasEarlierPage || isStale || isOffline}
          onPress={() => setPageIndex(pageIndex + 1)}
        />
      )}
      {hasGrainChoice && (
        <GrainSwitch grains={timeline.grains} value={read.grain ?? timeline.grain} onChange={onGrainChange} />
      )}
      {hasPages && (
        <IconButton
          icon={IconChevronRight}
          label={t('time.later')}
          isDisabled={pageIndex === 0}
          onPress={() => setPageIndex(pageIndex - 1)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
