import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import IconArrowsMaximize from '@tabler/icons-react-native/IconArrowsMaximize';
import IconArrowsMinimize from '@tabler/icons-react-native/IconArrowsMinimize';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

interface EditorToolbarProps {
  widgetCount: number;
  isSaving: boolean;
  isCollapsed: boolean;
  onAddWidget: () => void;
  onCollapsedChange: (isCollapsed: boolean) => void;
}

export function EditorToolbar({
  widgetCount,
  isSaving,
  isCollapsed,
  onAddWidget,
  onCollapsedChange,
}: EditorToolbarProps) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isFull = widgetCount >= MAX_WIDGETS_PER_DASHBOARD;
  return (
    <View style={styles.toolbar}>
      <Button
        label={t('addWidget')}
        icon={IconPlus}
        variant="outline"
        isDisabled={isFull || isOffline || isSaving}
        onPress={onAddWidget}
        style={styles.addButton}
      />
      <Text
        variant="small"
        tone={isFull ? 'warning' : 'muted'}
        align="right"
        isTabular
        maxFontSizeMultiplier={1.3}
        style={styles.count}
      >
        {t('widgetUsage', { used: widgetCount, limit: MAX_WIDGETS_PER_DASHBOARD })}
      </Text>
      {widgetCount > 0 && (
        <IconButton
          icon={isCollapsed ? IconArrowsMaximize : IconArrowsMinimize}
          variant="outline"
          label={t(isCollapsed ? 'expandWidgets' : 'collapseWidgets')}
          onPress={() => onCollapsedChange(!isCollapsed)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  addButton: { flexShrink: 1 },
  count: { flexGrow: 1, flexBasis: 72 },
}));
