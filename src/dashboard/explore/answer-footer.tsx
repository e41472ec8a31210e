import { StackActions, useNavigation } from '@react-navigation/native';
import IconAdjustmentsHorizontal from '@tabler/icons-react-native/IconAdjustmentsHorizontal';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_WIDGETS_PER_DASHBOARD } from '@core/common/limits';
import type { Filter } from '@core/queries/filters';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { canModify } from '@core/workspaces/permissions';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { type Option, OptionSheet } from '@/components/ui/option-sheet';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDashboardList } from '@/hooks/use-dashboard-list';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSheetState } from '@/hooks/use-sheet-state';

import { getDashboardAppearance } from '../dashboard-appearance';
import { WidgetSheet } from '../editor/widget-form/widget-sheet';
import type { QuestionProps } from './question-chips';

const NO_FILTERS: Filter[] = [];

/** A new dashboard, and those that the user may edit. */
function useDashboardOptions(): Option<string | undefined>[] {
  const { t } = useTranslation('editor');
  const actor = useWorkspace();
  const dashboards =
    useDashboardList().data?.filter(
      (dashboard) => dashboard.archivedAt === null && canModify(actor, dashboard),
    ) ?? [];
  return [
    { value: undefined, label: t('newDashboard'), icon: IconPlus },
    ...dashboards.map((dashboard) => {
      const isFull = dashboard.widgetIds.length >= MAX_WIDGETS_PER_DASHBOARD;
      const stateName = t(dashboard.state === 'published' ? 'states.published' : 'states.draft');
      return {
        value: dashboard.id,
        label: dashboard.title,
        description: isFull ? t('widgetLimit', { limit: MAX_WIDGETS_PER_DASHBOARD }) : stateName,
        icon: getDashboardAppearance(dashboard).icon,
        isDisabled: isFull,
      };
    }),
  ];
}

/** The whole widget form, and the way into a dashboard. That goes through the editor, so nothing is published unseen. */
export function AnswerFooter({ question, onChange }: Omit<QuestionProps, 'profile'>) {
  const { t } = useTranslation('explore');
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const dashboardOptions = useDashboardOptions();
  const form = useSheetState<WidgetDefinition>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <ButtonRow>
        <Button
          variant="outline"
          icon={IconAdjustmentsHorizontal}
          label={t('options')}
          isDisabled={isOffline}
          onPress={() => form.open(question)}
        />
        <Button label={t('addToDashboard')} isDisabled={isOffline} onPress={() => setIsPickerOpen(true)} />
      </ButtonRow>
      <OptionSheet
        isOpen={isPickerOpen}
        title={t('addToDashboard')}
        options={dashboardOptions}
        value={null}
        onChange={(dashboardId) =>
          navigation.dispatch(StackActions.push('Editor', { dashboardId, addedWidget: question }))
        }
        onClose={() => setIsPickerOpen(false)}
      />
      {form.subject && (
        <WidgetSheet
          key={form.key}
          {...form.control}
          widget={form.subject}
          defaultFilters={NO_FILTERS}
          onSubmit={(definition) => {
            form.control.onClose();
            onChange(definition);
          }}
        />
      )}
    </>
  );
}
