import type { DraftWidget } from '@core/dashboards/dashboard-writes';
import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { showToast } from '@/lib/toast';
import { createDocumentId } from '@/lib/firebase';

import { useWidgetTitle } from '../hooks/use-widget-title';
import { insertWidget, moveWidget, removeWidget } from './draft';
import type { DraftState } from './use-dashboard-draft';

interface WidgetMenuProps {
  /** Null closes the menu. */
  selectedWidget: DraftWidget | null;
  draft: DraftState;
  onEdit: (widget: DraftWidget) => void;
  onClose: () => void;
}

export function WidgetMenu({
  selectedWidget,
  draft: { widgets, setWidgets },
  onEdit,
  onClose,
}: WidgetMenuProps) {
  const { t } = useTranslation(['editor', 'common']);
  const getWidgetTitle = useWidgetTitle();
  const isFull = widgets.length >= MAX_WIDGETS_PER_DASHBOARD;

  function removeWithUndo(widget: DraftWidget, index: number) {
    setWidgets(removeWidget(widgets, widget));
    showToast(t('toasts.widgetRemoved', { title: getWidgetTitle(widget) }), {
      tone: 'info',
      action: {
        label: t('common:undo'),
        onPress: () => setWidgets((current) => insertWidget(current, widget, index)),
      },
    });
  }

  function getActions(widget: DraftWidget): SheetAction[] {
    const index = widgets.findIndex(({ key }) => key === widget.key);
    return [
      { label: t('common:edit'), icon: IconPencil, onPress: () => onEdit(widget) },
      {
        label: t('duplicate'),
        icon: IconCopy,
        isDisabled: isFull,
        description: isFull ? t('widgetLimit', { limit: MAX_WIDGETS_PER_DASHBOARD }) : undefined,
        onPress: () => setWidgets(insertWidget(widgets, { ...widget, key: createDocumentId() }, index + 1)),
      },
      {
        label: t('moveUp'),
        icon: IconArrowUp,
        isDisabled: index === 0,
        onPress: () => setWidgets(moveWidget(widgets, widget, index - 1)),
      },
      {
        label: t('moveDown'),
        icon: IconArrowDown,
        isDisabled: index === widgets.length - 1,
        onPress: () => setWidgets(moveWidget(widgets, widget, index + 1)),
      },
      {
        label: t('common:remove'),
        icon: IconTrash,
        isDestructive: true,
        onPress: () => removeWithUndo(widget, index),
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={selectedWidget !== null}
      title={selectedWidget ? getWidgetTitle(selectedWidget) : ''}
      actions={selectedWidget ? getActions(selectedWidget) : []}
      onClose={onClose}
    />
  );
}
