import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGroupKey } from '@core/queries/group-key';

import { spacing } from '@/theme/tokens';

import { ChartText } from '@/components/ui/chart-text';
import { DetailsPopover } from '../details/details-popover';
import { describeGroup } from '../details/value-details';
import { getAxisGroups } from '../groups';
import type { ChartProps } from './chart-props';
import type { ChartSeries } from './chart-series';
import { DrillTarget } from './drill-target';

/** Other and the blanks, which belong to the total but have no position on the axis. */
export function OffAxisGroups({
  presenter,
  getActions,
  onDrill,
  seriesList,
}: ChartProps & { seriesList: ChartSeries[] }) {
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const groups = presenter.result.groups.slice(getAxisGroups(presenter.result).length);
  if (groups.length === 0) return null;

  return (
    <View style={styles.captions}>
      {groups.map((group) => (
        <View key={getGroupKey(group)} style={styles.caption}>
          <DrillTarget
            onPress={() => setSelectedKey(getGroupKey(group))}
            onLongPress={onDrill && (() => onDrill(group))}
          >
            <ChartText variant="caption" tone="muted" align="center">
              {presenter.formatGroupLabel(group)}:{' '}
              <ChartText variant="caption" weight="semibold">
                {presenter.formatShort(group.value)}
              </ChartText>
            </ChartText>
          </DrillTarget>
          {selectedKey === getGroupKey(group) && (
            <DetailsPopover
              details={describeGroup(presenter, group, seriesList, getActions(group))}
              onClose={() => setSelectedKey(null)}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  caption: { maxWidth: '100%' },
});
