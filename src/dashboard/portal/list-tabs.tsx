import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HorizontalScrollView } from '@/components/ui/horizontal-scroll-view';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { PinnedFontScale } from '@/theme/font-scale';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import type { PortalList } from './portal-lists';

interface ListTabsProps {
  lists: readonly PortalList[];
  selectedKey: string;
  /** False while only a part of the portal is known. */
  showsCount: boolean;
  onSelect: (key: string) => void;
}

export function ListTabs({ lists, selectedKey, showsCount, onSelect }: ListTabsProps) {
  const { t } = useTranslation('portal');
  const styles = useStyles();

  function getLabel({ kind, name, dashboards }: PortalList) {
    if (kind === 'collection') return name;
    return kind === 'all' && showsCount
      ? t('lists.counted', { total: dashboards.length })
      : t(`lists.${kind}`);
  }

  return (
    <HorizontalScrollView role="tablist" aria-label={t('lists.label')} contentContainerStyle={styles.tabs}>
      {lists.map((list) => {
        const isSelected = list.key === selectedKey;
        return (
          <Touchable
            key={list.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(list.key)}
            style={styles.tab}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <PinnedFontScale>
                <Text weight={isSelected ? 'semibold' : 'medium'} tone={isSelected ? 'brand' : 'muted'}>
                  {getLabel(list)}
                </Text>
              </PinnedFontScale>
            </View>
          </Touchable>
        );
      })}
    </HorizontalScrollView>
  );
}

const TAB_PADDING = 10;

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: { paddingHorizontal: spacing.lg - TAB_PADDING },
  tab: { paddingHorizontal: TAB_PADDING },
  label: { paddingVertical: spacing.xs, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedLabel: { borderColor: colors.brandText },
}));
