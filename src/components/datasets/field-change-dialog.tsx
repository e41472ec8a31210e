import { flatGroup } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoredDefinition } from '@core/widgets/stored-widgets';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { type FieldChange, useBrokenWidgets } from '@/hooks/use-broken-widgets';

import { AffectedViewList, NameGroup } from './fields/field-use-list';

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

/** Asks before a field is deleted or changes its type, and names what this breaks. */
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
        <NameGroup
          key={dashboardTitle}
          title={dashboardTitle}
          names={entries.map(({ widget }) => getWidgetTitle(widget))}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="small" tone="muted">
          {t('brokenWidgets.hidden', { count: hiddenCount })}
        </Text>
      )}
      {data && <AffectedViewList views={data.views} />}
    </ConfirmDialog>
  );
}
