import { flatGroup } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoredDefinition } from '@core/widgets/stored-widgets';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { type FieldChange, useBrokenWidgets } from '@/hooks/use-broken-widgets';

export interface WidgetTitleProps {
  getWidgetTitle: (widget: StoredDefinition) => string;
}

interface FieldChangeDialogProps extends WidgetTitleProps {
  change: FieldChange;
  title: string;
  message: string;
  confirmLabel: string;
  isBusy: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Drawn above the widgets. */
  children?: ReactNode;
}

/** Asks before a field is deleted or changes its type, and names the widgets that this breaks. */
export function FieldChangeDialog({
  change,
  getWidgetTitle,
  isConfirmDisabled,
  children,
  ...dialogProps
}: FieldChangeDialogProps) {
  const { t } = useTranslation('analysis');
  const { data, isPending } = useBrokenWidgets(change);
  const { widgets = [], hiddenCount = 0 } = data ?? {};
  const count = widgets.length + hiddenCount;

  function renderSummary() {
    if (isPending) return <Notice message={t('brokenWidgets.checking')} />;
    if (!data) return <Notice tone="warning" message={t('brokenWidgets.unknown')} />;
    if (count === 0) return <Notice message={t('brokenWidgets.none')} />;
    return <Notice tone="warning" message={t('brokenWidgets.count', { count })} />;
  }

  return (
    <ConfirmDialog {...dialogProps} isOpen isDestructive isConfirmDisabled={isPending || isConfirmDisabled}>
      {children}
      {renderSummary()}
      {flatGroup(widgets, ({ dashboardTitle }) => dashboardTitle).map(([dashboardTitle, entries]) => (
        <View key={dashboardTitle} accessible>
          <Text weight="semibold">{dashboardTitle}</Text>
          <Text variant="small" tone="muted">
            {entries.map(({ widget }) => getWidgetTitle(widget)).join(' · ')}
          </Text>
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="small" tone="muted">
          {t('brokenWidgets.hidden', { count: hiddenCount })}
        </Text>
      )}
    </ConfirmDialog>
  );
}
