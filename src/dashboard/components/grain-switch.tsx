import type { TimeGrain } from '@core/time/date-time';
import { sum } from 'd3-array';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MIN_TOUCH_SIZE, typography } from '@/theme/tokens';

import { useChartFontScale } from '@/hooks/use-chart-font-scale';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { estimateTextWidth } from '@/utils/text-width';

/** A segment's padding and border. */
const SEGMENT_INSETS = 17;

interface GrainSwitchProps {
  grains: readonly TimeGrain[];
  value: TimeGrain;
  onChange: (grain: TimeGrain) => void;
}

/** Each result brings a list of its own, usually of the same grains. */
function areEqual(first: GrainSwitchProps, second: GrainSwitchProps): boolean {
  return (
    first.value === second.value && first.onChange === second.onChange && shallow(first.grains, second.grains)
  );
}

/** One segment per grain, or a chip that opens a list where the segments would not fit. */
export const GrainSwitch = memo(function GrainSwitch({ grains, value, onChange }: GrainSwitchProps) {
  const { t } = useTranslation('charts');
  const { width, layoutProps } = useLayoutSize();
  const fontSize = typography.caption.fontSize * useChartFontScale();
  const [isListOpen, setIsListOpen] = useState(false);

  const label = t('time.grain');
  const getGrainName = (grain: TimeGrain) => t(`grain.${grain}`, { ns: 'common' });
  const options = grains.map((grain) => ({ value: grain, label: getGrainName(grain) }));
  const segmentsWidth = sum(options, (option) =>
    Math.max(MIN_TOUCH_SIZE, estimateTextWidth(option.label, fontSize) + SEGMENT_INSETS),
  );

  return (
    <View {...layoutProps} style={styles.slot}>
      {width > 0 && segmentsWidth > width ? (
        <>
          <Chip
            hasChevron
            label={getGrainName(value)}
            accessibilityLabel={`${label}: ${getGrainName(value)}`}
            onPress={() => setIsListOpen(true)}
          />
          <OptionSheet
            isOpen={isListOpen}
            onClose={() => setIsListOpen(false)}
            title={label}
            options={options}
            value={value}
            onChange={onChange}
          />
        </>
      ) : (
        <SegmentedControl size="compact" label={label} options={options} value={value} onChange={onChange} />
      )}
    </View>
  );
}, areEqual);

const styles = StyleSheet.create({ slot: { flex: 1, flexDirection: 'row', justifyContent: 'center' } });
