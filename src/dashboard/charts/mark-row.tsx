import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { DetailsPopover } from '../details/details-popover';
import { prefetchActions, type ValueDetails } from '../details/value-details';
import { DrillTarget } from './drill-target';
import { usePageBreakRef } from './page-breaks';

interface MarkRowProps {
  /** The row's text in reading order. */
  spokenLabel: string;
  getDetails: () => ValueDetails;
  onDrill: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a horizontal chart. A tap opens its tooltip, and a long press drills down. */
export function MarkRow({ spokenLabel, getDetails, onDrill, style, children }: MarkRowProps) {
  const [isSelected, setIsSelected] = useState(false);
  return (
    <View ref={usePageBreakRef()}>
      <DrillTarget
        aria-label={spokenLabel}
        feedback="highlight"
        onPress={() => setIsSelected(true)}
        onLongPress={onDrill}
        onDrillIntent={() => prefetchActions(getDetails().actions)}
        style={[styles.row, style]}
      >
        {children}
      </DrillTarget>
      {isSelected && <DetailsPopover details={getDetails()} onClose={() => setIsSelected(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.md, userSelect: 'none' } });
