import { WORKSPACE_CALLABLES } from '@core/api/workspaces';
import { MAX_WORKSPACE_NAME_LENGTH, MIN_WORKSPACE_NAME_LENGTH } from '@core/common/limits';
import { JANUARY, MONTHS_PER_YEAR, WEEK_STARTS } from '@core/time/calendar';
import { zodResolver } from '@hookform/resolvers/zod';
import { range } from 'd3-array';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';
import { SwitchRow } from '@/components/ui/switch-row';
import { FormTextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useWorkspace } from '@/contexts/workspace-context';
import { useDatasets } from '@/hooks/use-datasets';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useSettingsForm } from '@/hooks/use-settings-form';
import { useLanguage } from '@/i18n/language-store';
import { useFormatters } from '@/i18n/use-formatters';
import { updateWorkspace } from '@/services/workspaces';

import { listTimeZoneOptions } from './time-zone-options';

// The server validates the zone: an older phone does not know every zone name.
const formSchema = WORKSPACE_CALLABLES.updateWorkspace.input.required().extend({ timeZone: z.string() });

const MONTHS = range(JANUARY, MONTHS_PER_YEAR + 1);

export function WorkspaceForm() {
  const { t } = useTranslation(['teams', 'shell', 'alerts', 'common']);
  const { workspace, workspaceId } = useWorkspace();
  const { name, weekStart, fiscalYearStartMonth, timeZone, mailShowsFigures } = workspace;
  const { formatMonthName } = useFormatters();
  const isOffline = useIsOffline();
  const hasRows = useDatasets().data?.some(({ rowCount }) => rowCount > 0);
  const { control, hasChanges, isSaving, submitForm } = useSettingsForm({
    resolver: zodResolver(formSchema),
    storedValues: { workspaceId, name, weekStart, fiscalYearStartMonth, timeZone, mailShowsFigures },
    saveValues: updateWorkspace,
    savedMessage: t('workspace.saved'),
  });
  const language = useLanguage();
  const timeZoneOptions = useMemo(() => listTimeZoneOptions(timeZone, language), [timeZone, language]);
  const weekStartField = useController({ control, name: 'weekStart' }).field;
  const fiscalYearField = useController({ control, name: 'fiscalYearStartMonth' }).field;
  const timeZoneField = useController({ control, name: 'timeZone' }).field;
  const figuresField = useController({ control, name: 'mailShowsFigures' }).field;
  const { discardDialog } = useDiscardGuard(hasChanges);

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('shell:workspaces.name')}
        invalidMessage={t('shell:workspaces.nameInvalid', {
          min: MIN_WORKSPACE_NAME_LENGTH,
          max: MAX_WORKSPACE_NAME_LENGTH,
        })}
        autoCapitalize="words"
        readOnly={isSaving}
      />
      <SegmentedField
        label={t('workspace.weekStart')}
        options={WEEK_STARTS.map((value) => ({ value, label: t(`workspace.weekdays.${value}`) }))}
        value={weekStartField.value}
        onChange={weekStartField.onChange}
      />
      <Select
        label={t('workspace.fiscalYear')}
        hint={t('workspace.fiscalYearHint')}
        options={MONTHS.map((value) => ({ value, label: formatMonthName(value) }))}
        value={fiscalYearField.value}
        onChange={fiscalYearField.onChange}
      />
      <Select
        label={t('shell:workspaces.timeZone')}
        hint={t('workspace.timeZoneHint')}
        options={timeZoneOptions}
        value={timeZoneField.value}
        onChange={timeZoneField.onChange}
        isDisabled={hasRows}
      />
      <SwitchRow
        label={t('alerts:mail.figures')}
        description={t('alerts:mail.figuresHint')}
        value={figuresField.value}
        onChange={figuresField.onChange}
      />
      <Button
        label={t('common:save')}
        isDisabled={isOffline || !hasChanges}
        isBusy={isSaving}
        onPress={submitForm}
      />
      {discardDialog}
    </Card>
  );
}
