import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import type { DraftWidget } from '@core/dashboards/dashboard-writes';
import { listOptionKeys } from '@core/widgets/widgets';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconTrash from '@tabler/icons-react-native/IconTrash';
import { useTranslation } from 'react-i18next';

import { METRIC_ICON } from '@/components/metrics/measure-select';
import { useMetricCreation } from '@/components/metrics/use-metric-creation';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { createDocumentId } from '@/lib/firebase';
import { showToast } from '@/lib/toast';

import { useWidgetTitle } from '../hooks/use-widget-title';
import { changeToMetric, createMetricSeed } from './controls/measure-edits';
import { insertWidget, moveWidget, removeWidget, upsertWidget } from './draft';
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
  const { t } = useTranslation(['editor', 'common', 'metrics']);
  const getWidgetTitle = useWidgetTitle();
  const { canCreateMetric, createMetric, metricSheet } = useMetricCreation();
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

  function listMetricActions(widget: DraftWidget): SheetAction[] {
    if (!listOptionKeys(widget.type).includes('metric') || widget.options.metric) return [];
    const { datasetId, key } = widget;
    const isDisabled = !canCreateMetric(datasetId);
    const onSaved = (name: string) =>
      setWidgets((current) => upsertWidget(current, { ...changeToMetric(widget, name), key }));
    return [
      {
        label: t('metrics:saveAs'),
        icon: METRIC_ICON,
        isDisabled,
        description: isDisabled ? t('metrics:ownerOnly') : undefined,
        onPress: () => createMetric({ datasetId, seed: createMetricSeed(widget), onSaved }),
      },
    ];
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
      ...listMetricActions(widget),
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
    <>
      <ActionSheet
        isOpen={selectedWidget !== null}
        title={selectedWidget ? getWidgetTitle(selectedWidget) : ''}
        actions={selectedWidget ? getActions(selectedWidget) : []}
        onClose={onClose}
      />
      {metricSheet}
    </>
  );
}
