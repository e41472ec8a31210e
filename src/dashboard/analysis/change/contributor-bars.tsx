import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangeBreakdown, Contributor } from '@core/api/analysis';

import { RankedBars } from '@/dashboard/charts/ranked-bars';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import type { ChangePresenter } from './change-presenter';
import { getContributorKey } from './focus';

interface ContributorBarsProps {
  presenter: ChangePresenter;
  breakdown: ChangeBreakdown;
  selectedContributor: Contributor | undefined;
  /** Receives `getContributorKey` of the tapped contributor. */
  onSelect: (key: string) => void;
}

export function ContributorBars({
  presenter,
  breakdown,
  selectedContributor,
  onSelect,
}: ContributorBarsProps) {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  const { goodDirection, formatShort } = presenter.measure;
  const { field, contributors } = breakdown;
  const goodSign = goodDirection === 'down' ? -1 : 1;
  const barValues = contributors.map(presenter.getBarValue);
  const periodValues = contributors.flatMap(({ previous, current }) => [previous, current]);

  const bars = contributors.map((contributor) => {
    const key = getContributorKey(contributor);
    const value = presenter.getBarValue(contributor);
    const end = value ?? 0;
    return {
      key,
      label: presenter.formatContributor(contributor, field),
      caption: t('change.fromTo', {
        previous: formatShort(contributor.previous, periodValues),
        current: formatShort(contributor.current, periodValues),
      }),
      valueText: presenter.formatDifference(value, barValues),
      segments: [{ key, from: 0, to: end, color: end * goodSign > 0 ? colors.success : colors.dangerText }],
      isBlank: contributor.label === null,
    };
  });

  return (
    <View role="radiogroup" aria-label={field.name} style={styles.bars}>
      <RankedBars
        bars={bars}
        selectedKey={selectedContributor ? getContributorKey(selectedContributor) : ''}
        onPress={({ key }) => onSelect(key)}
      />
    </View>
  );
}

// Cancels the rows' own padding, so that their text lines up with the sheet's.
const styles = StyleSheet.create({ bars: { marginHorizontal: -spacing.md } });
