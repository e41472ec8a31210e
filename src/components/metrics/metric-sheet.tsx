import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dataset } from '@core/datasets/datasets';
import type { DomainError } from '@core/errors/domain-error';
import type { NamedMetric } from '@core/metrics/metrics';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { Sheet } from '@/components/ui/sheet';
import { useAllDatasets } from '@/hooks/use-datasets';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { saveMetric } from '@/services/metrics';
import { spacing } from '@/theme/tokens';

import { METRIC_ICON } from './measure-select';
import { formatDefinition, isWritable, type MetricDefinition } from './metric-definition';
import {
  createTargetDraft,
  getDraftFormat,
  type MetricDraft,
  parseTargetDraft,
  suggestName,
} from './metric-draft';
import { DraftValue, MetricForm } from './metric-form';

/** What the form starts with. It has an `id` if it is a saved metric. */
export type MetricSeed = Partial<Omit<NamedMetric, 'formula'>> & { definition: MetricDefinition };

interface MetricSheetProps extends SheetControl {
  dataset: Dataset;
  /** It is read once: give each opening its own `key`. */
  seed: MetricSeed;
  onSaved?: (name: string) => void;
}

export function MetricSheet({ dataset, seed, onSaved, isOpen, onClose }: MetricSheetProps) {
  const { definition, name: seedName = '', format = null, goodDirection = 'up', target = null } = seed;
  const savedName = seed.id === undefined ? undefined : seedName;
  const { t } = useTranslation(['metrics', 'analysis', 'common']);
  const { t: translateChart } = useTranslation('charts');
  const formatters = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const datasets = useAllDatasets().data ?? [];
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm<MetricDraft>({
    defaultValues: {
      name: seedName,
      definition,
      format,
      goodDirection,
      target: createTargetDraft(
        target,
        getDraftFormat({ format, definition }, dataset),
        datasets,
        formatters,
      ),
    },
  });
  const save = useWrite(saveMetric, {
    isErrorShownInline: true,
    onSuccess: (_result, { name, newName = name }) => {
      onClose();
      onSaved?.(newName);
      showToast(t('analysis:formulas.saved', { name: newName }));
    },
  });

  function showRefusal(error: DomainError) {
    const message = getErrorMessage(error);
    if (error.reason === 'metricNameTaken')
      setError('name', { type: 'server', message }, { shouldFocus: true });
    else showToast(message, { tone: 'error' });
  }

  function submitDraft(draft: MetricDraft) {
    const name = (draft.name.trim() || suggestName(draft.definition, translateChart)).normalize('NFC');
    const draftFormat = getDraftFormat(draft, dataset);
    const draftTarget = parseTargetDraft(draft.target, draftFormat, formatters);
    if (name === '') return setError('name', { type: 'required' }, { shouldFocus: true });
    if (draftTarget === undefined) return setError('target', { type: 'validate' });
    if (!isWritable(draft.definition)) return showToast(t('filterUnsupported'), { tone: 'error' });
    save.mutate(
      {
        datasetId: dataset.id,
        ...(savedName === undefined ? { name, isNew: true } : { name: savedName, newName: name }),
        formula: formatDefinition(draft.definition),
        format: draftFormat,
        goodDirection: draft.goodDirection,
        target: draftTarget,
      },
      { onError: showRefusal },
    );
  }

  const footer = (
    <>
      <OfflineNotice />
      <View style={styles.footer}>
        <View style={styles.value}>
          <DraftValue dataset={dataset} control={control} />
        </View>
        <Button
          label={t('common:save')}
          isBusy={save.isPending}
          isDisabled={isOffline}
          onPress={() => void handleSubmit(submitDraft)()}
          style={styles.save}
        />
      </View>
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        size="tall"
        icon={METRIC_ICON}
        title={savedName ?? t('newTitle')}
        subtitle={savedName === undefined ? dataset.name : t('analysis:formulas.editSubtitle')}
        footer={footer}
      >
        <MetricForm dataset={dataset} savedName={savedName} control={control} />
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && isConfirmingDiscard}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  value: { flex: 1 },
  save: { minWidth: '33%' },
});
