import { MAX_TITLE_LENGTH } from '@core/common/limits';
import type { DraftWidget, StoredDashboard } from '@core/dashboards/dashboard-writes';
import type { WidgetDefinition } from '@core/widgets/widgets';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { Screen } from '@/components/screen/screen';
import { FormTextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { createDocumentId } from '@/lib/firebase';
import { useIsMotionReduced } from '@/theme/reduced-motion';
import { spacing } from '@/theme/tokens';

import { DashboardStart, type ProposalRequest } from './dashboard-start';
import { DefaultViewField } from './default-view-field';
import { upsertWidget } from './draft';
import { EditorFooter } from './editor-footer';
import { EditorToolbar } from './editor-toolbar';
import { SortableWidgets } from './sortable-widgets';
import { useDashboardDraft } from './use-dashboard-draft';
import { useDraftSave } from './use-draft-save';
import { WidgetSheet } from './widget-form/widget-sheet';
import { WidgetMenu } from './widget-menu';

/** An added tile grows in steps as it is measured and loaded. The list scrolls along for this long. */
const FOLLOW_DURATION_MS = 1_500;

export interface EditorRequest extends ProposalRequest {
  /** Appended to the draft when the editor opens. */
  addedWidget?: WidgetDefinition;
  isPublishRequested?: boolean;
}

interface DashboardEditorProps extends EditorRequest {
  /** Null for a new dashboard. */
  stored: StoredDashboard | null;
}

interface WidgetSheetState {
  isOpen: boolean;
  openCount: number;
  widget: DraftWidget | null;
}

export function DashboardEditor({
  stored,
  datasetId,
  budgetMetric,
  addedWidget,
  isPublishRequested = false,
}: DashboardEditorProps) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const draft = useDashboardDraft(stored, addedWidget);
  const { widgets, setWidgets } = draft;
  const datasetIds = [...new Set(widgets.flatMap((widget) => widget.datasetId ?? []))];
  const save = useDraftSave(draft);
  const { discardDialog, releaseGuard } = useDiscardGuard(draft.hasChanges);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [menuWidget, setMenuWidget] = useState<DraftWidget | null>(null);
  const [sheet, setSheet] = useState<WidgetSheetState>({ isOpen: false, openCount: 0, widget: null });
  const isMotionReduced = useIsMotionReduced();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const followUntilMsRef = useRef(0);
  useEffect(() => {
    if (addedWidget) followUntilMsRef.current = Date.now() + FOLLOW_DURATION_MS;
  }, [addedWidget]);

  const openSheet = useCallback((widget: DraftWidget | null) => {
    setSheet(({ openCount }) => ({ isOpen: true, openCount: openCount + 1, widget }));
  }, []);
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function submitWidget(definition: WidgetDefinition) {
    if (!sheet.widget) followUntilMsRef.current = Date.now() + FOLLOW_DURATION_MS;
    setWidgets(upsertWidget(widgets, { ...definition, key: sheet.widget?.key ?? createDocumentId() }));
    closeSheet();
  }

  function openDashboard(dashboardId: string) {
    releaseGuard();
    navigation.dispatch(StackActions.popTo('Dashboard', { dashboardId }));
  }

  return (
    <Screen
      title={t(stored ? 'editDashboard' : 'newDashboard')}
      width="form"
      isScrollable={false}
      toolbar={
        <EditorToolbar
          widgetCount={widgets.length}
          isSaving={save.isSaving}
          isCollapsed={isCollapsed}
          onAddWidget={() => openSheet(null)}
          onCollapsedChange={setIsCollapsed}
        />
      }
      footer={
        <EditorFooter
          draft={draft}
          save={save}
          isPublishRequested={isPublishRequested}
          onFinish={openDashboard}
        />
      }
    >
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        // A successful save may leave the editor, which would drop an edit that was made meanwhile.
        style={save.isSaving && styles.locked}
        contentContainerStyle={styles.content}
        onContentSizeChange={() => {
          if (Date.now() < followUntilMsRef.current)
            scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
        }}
      >
        <FormTextField
          control={draft.titleControl}
          name="title"
          label={t('dashboardTitle')}
          placeholder={t('dashboardTitlePlaceholder')}
          invalidMessage={t('dashboardTitleRequired')}
          maxLength={MAX_TITLE_LENGTH}
          readOnly={save.isSaving}
          enterKeyHint="done"
        />
        <DashboardStart key={datasetId} draft={draft} datasetId={datasetId} budgetMetric={budgetMetric} />
        {datasetIds.length > 0 && (
          <DefaultViewField
            datasetIds={datasetIds}
            value={draft.defaultView}
            onChange={draft.setDefaultView}
          />
        )}
        {widgets.length > 0 && (
          <SortableWidgets
            widgets={widgets}
            filters={draft.defaultView.filters}
            scrollRef={scrollRef}
            isCollapsed={isCollapsed}
            onReorder={setWidgets}
            onEdit={openSheet}
            onOpenMenu={setMenuWidget}
          />
        )}
      </Animated.ScrollView>
      <WidgetMenu
        selectedWidget={menuWidget}
        draft={draft}
        onEdit={openSheet}
        onClose={() => setMenuWidget(null)}
      />
      <WidgetSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        dashboardId={draft.dashboardId}
        widget={sheet.widget}
        usedDatasetId={widgets.flatMap((widget) => widget.datasetId ?? []).at(-1)}
        defaultFilters={draft.defaultView.filters}
        onSubmit={submitWidget}
        onClose={closeSheet}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  locked: { pointerEvents: 'none', opacity: 0.6 },
});
