import { useNavigation } from '@react-navigation/native';
import IconBellPlus from '@tabler/icons-react-native/IconBellPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type AlertCondition, alertConditionSchema, type AlertSpan } from '@core/alerts/alerts';
import { describeSpan } from '@core/alerts/describe-alert';
import { listReadings } from '@core/alerts/readings';
import type { AlertResult } from '@core/api/alerts';
import { DomainError } from '@core/errors/domain-error';
import type { ChartResult } from '@core/queries/results';
import { getTargetProgress } from '@core/wording/target-progress';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { QueryBoundary } from '@/components/screen/query-boundary';
import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Notice } from '@/components/ui/notice';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useResultDescription } from '@/hooks/use-result-description';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { createDocumentId } from '@/lib/firebase';
import { showToast } from '@/lib/toast';
import { saveAlert } from '@/services/alerts';
import { spacing } from '@/theme/tokens';

import { useWidgetPresenter } from '../hooks/use-widget-presenter';
import { useWidgetTitle } from '../hooks/use-widget-title';
import type { WidgetSnapshot } from '../widget-actions';
import { listAlertSpans } from './alert-spans';
import { ReadingPanel } from './reading-panel';
import { ThresholdField } from './threshold-field';

const PREVIEW_HEIGHT = 96;
const PREVIEW_STYLE = { gap: spacing.sm };
/** No value meets it, so it stands in while no threshold is typed. */
const EMPTY_CONDITION: AlertCondition = { kind: 'above', threshold: Infinity };

function AlertPreview({ result, condition }: { result: AlertResult; condition: AlertCondition | undefined }) {
  const { t } = useTranslation('alerts');
  const rule = { subject: result.subject, condition: condition ?? EMPTY_CONDITION };
  const reading = listReadings(result, rule.condition).at(-1);
  return (
    <>
      <ReadingPanel rule={rule} reading={reading} caption={useResultDescription()(result).filters} />
      {reading?.side && (
        <Text variant="caption" tone="muted">
          {t('form.alreadyMet')}
        </Text>
      )}
    </>
  );
}

interface NewAlertSheetProps extends SheetControl {
  snapshot: WidgetSnapshot<ChartResult>;
  widgetId: string;
}

export function NewAlertSheet({ snapshot, widgetId, isOpen, onClose }: NewAlertSheetProps) {
  const { widget, result } = snapshot;
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { workspaceId, calendar } = useWorkspace();
  const presenter = useWidgetPresenter(
    { ...widget, options: { ...widget.options, transform: undefined } },
    result,
  );
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const title = useWidgetTitle()(widget);
  // Fixed, so that a repeat after a lost answer creates no second alert.
  const [alertId] = useState(createDocumentId);
  const [{ spans, shown, period }] = useState(() => listAlertSpans(result, calendar));
  const [kind, setKind] = useState<AlertCondition['kind']>(
    presenter.widget.options.goodDirection === 'down' ? 'above' : 'below',
  );
  const [threshold, setThreshold] = useState<number | null>(null);
  const [chosenSpan, setChosenSpan] = useState(shown);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function listSpans(): AlertSpan[] {
    if (kind === 'unusual') return spans.filter((span) => span?.count === 1);
    if (kind !== 'behind-target') return spans;
    // A KPI's own target is for the one period that its tile shows it with.
    if (widget.options.target !== undefined)
      return [getTargetProgress(presenter)?.isForLatestPeriod ? period : shown];
    return spans.filter((span) => span !== null || period === null);
  }
  const spanOptions = listSpans();
  const [span = null] = [chosenSpan, period, ...spanOptions].filter((candidate) =>
    spanOptions.includes(candidate),
  );
  const periodHint = t(kind === 'behind-target' ? 'form.paceHint' : 'form.periodHint');
  const filters = snapshot.filters.filter(({ field }) => !result.notApplied.includes(field));
  const source = { widgetId, filters, span };
  const preview = useDatasetQuery<'alert'>(
    { kind: 'alert', ...source },
    { datasetIds: [result.datasetId], isEnabled: isOpen },
  );
  const { data: condition } = alertConditionSchema.safeParse({ kind, threshold });
  const kinds = (['below', 'above', 'behind-target', 'unusual'] as const).filter(
    (value) =>
      (value !== 'behind-target' || (result.target ?? widget.options.target) !== undefined) &&
      (value !== 'unusual' || period),
  );
  const save = useWrite(
    (validCondition: AlertCondition) =>
      saveAlert({ workspaceId, alertId, source, condition: validCondition }),
    {
      isErrorShownInline: true,
      onSuccess: () => {
        onClose();
        showToast(t('form.created'), {
          action: { label: t('form.show'), onPress: () => navigation.navigate('Alerts') },
        });
      },
    },
  );

  function submitForm() {
    setHasSubmitted(true);
    if (condition) save.mutate(condition);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={threshold === null ? onClose : () => setIsDiscarding(true)}
        icon={IconBellPlus}
        title={t('form.title')}
        subtitle={title}
        footer={
          <Button label={t('create')} isDisabled={isOffline} isBusy={save.isPending} onPress={submitForm} />
        }
      >
        <OfflineNotice />
        {save.error && <Notice tone="danger" message={getErrorMessage(save.error)} />}
        <Select
          label={t('form.condition')}
          options={kinds.map((value) => ({ value, label: t(`form.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
        {(kind === 'above' || kind === 'below') && (
          <ThresholdField
            format={presenter.format}
            value={threshold}
            onChange={setThreshold}
            isInvalid={hasSubmitted && !condition}
          />
        )}
        <Select
          label={t('form.span')}
          hint={span ? periodHint : t('form.totalHint')}
          options={spanOptions.map((value, index) => ({
            value: index,
            label: describeSpan(value, presenter.t),
          }))}
          value={spanOptions.indexOf(span)}
          onChange={(index) => setChosenSpan(spanOptions[index] ?? null)}
          isDisabled={spanOptions.length === 1}
        />
        <QueryBoundary query={preview} skeleton={<Skeleton height={PREVIEW_HEIGHT} />} style={PREVIEW_STYLE}>
          {(previewResult) =>
            kind === 'behind-target' && !previewResult.hasTarget ? (
              <Notice tone="warning" message={getErrorMessage(new DomainError('alertNeedsTarget'))} />
            ) : (
              <AlertPreview result={previewResult} condition={condition} />
            )
          }
        </QueryBoundary>
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && isDiscarding}
        onDiscard={onClose}
        onCancel={() => setIsDiscarding(false)}
      />
    </>
  );
}
