import IconTrash from '@tabler/icons-react-native/IconTrash';
import IconUsersGroup from '@tabler/icons-react-native/IconUsersGroup';
import { isEqual } from 'ohash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OWN_EMAIL, type RowRule } from '@core/access/row-rules';
import type { Dataset } from '@core/datasets/datasets';

import { LocalFilterField } from '@/components/filters/local-filter-field';
import { Button } from '@/components/ui/button';
import { DiscardDialog } from '@/components/ui/discard-dialog';
import { IconButton } from '@/components/ui/icon-button';
import type { Option } from '@/components/ui/option-sheet';
import { SegmentedField } from '@/components/ui/segmented-control';
import { Select } from '@/components/ui/select';
import { Sheet } from '@/components/ui/sheet';
import type { SheetControl } from '@/hooks/use-sheet-state';

import { createValueFilter, findBrokenFilter, isOwnEmailFilter, listTextFieldNames } from './rule-drafts';

interface RuleSheetProps extends SheetControl {
  dataset: Dataset;
  groupOptions: readonly Option<string>[];
  /** Undefined adds a rule. */
  rule: RowRule | undefined;
  /** Receives null if the rule is to be removed. */
  onApply: (rule: RowRule | null) => void;
}

function createFormValues(rule: RowRule | undefined) {
  const emailFilter = rule?.filters.find(isOwnEmailFilter);
  return {
    groupId: rule?.groupId,
    // A choice of its own, so that removing the last filter does not open every row.
    hasAllRows: rule?.filters.length === 0,
    valueFilters: rule?.filters.filter((filter) => filter !== emailFilter) ?? [],
    emailField: emailFilter?.field ?? '',
  };
}

export function RuleSheet({ dataset, groupOptions, rule, onApply, isOpen, onClose }: RuleSheetProps) {
  const { t } = useTranslation(['access', 'common']);
  const [values, setValues] = useState(() => createFormValues(rule));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { groupId, hasAllRows, valueFilters, emailField } = values;
  const emailFilters = emailField ? [createValueFilter(emailField, OWN_EMAIL)] : [];
  const filters = hasAllRows ? [] : [...valueFilters, ...emailFilters];
  const brokenFilter = findBrokenFilter(filters, dataset);

  function applyRule(nextRule: RowRule | null) {
    onApply(nextRule);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isEqual(values, createFormValues(rule)) ? onClose : () => setIsConfirmingDiscard(true)}
        icon={IconUsersGroup}
        title={t(rule ? 'rules.edit' : 'rules.add')}
        subtitle={dataset.name}
        headerAction={
          rule && <IconButton icon={IconTrash} label={t('rules.remove')} onPress={() => applyRule(null)} />
        }
        footer={
          <Button
            label={t('common:done')}
            isDisabled={!groupId || brokenFilter !== undefined || (!hasAllRows && filters.length === 0)}
            onPress={() => groupId && applyRule({ groupId, filters })}
          />
        }
      >
        <Select
          label={t('rules.group')}
          hint={t('rules.groupHint')}
          options={groupOptions}
          value={groupId}
          onChange={(value) => setValues({ ...values, groupId: value })}
        />
        <SegmentedField
          label={t('rules.sees')}
          options={[
            { value: false, label: t('rules.someRows') },
            { value: true, label: t('rules.allRows') },
          ]}
          value={hasAllRows}
          onChange={(value) => setValues({ ...values, hasAllRows: value })}
        />
        {!hasAllRows && (
          <>
            <LocalFilterField
              datasetId={dataset.id}
              label={t('rules.filters')}
              hint={t('rules.filtersHint')}
              error={brokenFilter && t('rules.brokenField', { field: brokenFilter.field })}
              value={valueFilters}
              onChange={(value) => setValues({ ...values, valueFilters: value })}
            />
            <Select
              label={t('rules.emailField')}
              hint={t('shortcuts.ownRowsHint')}
              options={[
                { value: '', label: t('rules.noEmailField') },
                ...listTextFieldNames(dataset).map((name) => ({ value: name, label: name })),
              ]}
              value={emailField}
              onChange={(value) => setValues({ ...values, emailField: value })}
            />
          </>
        )}
      </Sheet>
      <DiscardDialog
        isOpen={isOpen && isConfirmingDiscard}
        onDiscard={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
