import IconBulb from '@tabler/icons-react-native/IconBulb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChangeBreakdown, ChangeResult, Contributor } from '@core/api/analysis';
import type { Filter } from '@core/queries/filters';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useWidgetPresenter } from '@/dashboard/hooks/use-widget-presenter';
import type { ChangeSelection } from '@/dashboard/widget-actions';
import { useDatasetQuery } from '@/hooks/use-dataset-query';

import { getPlainMeasure, getDatasetIds } from '../derived-widgets';
import { FieldPicker } from '../field-picker';
import { BarsSkeleton, QueryBoundary } from '@/components/screen/query-boundary';
import type { RowScope } from '../rows/row-scope';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { ChangeHeadline } from './change-headline';
import { type ChangePresenter, createChangePresenter } from './change-presenter';
import { ContributorBars, getContributorKey } from './contributor-bars';
import { getChangeRowScope, getContributorFilters } from './contributor-filters';
import { MixAndRateSummary } from './mix-and-rate';

/** What the user tapped. Names, not indexes, since new rows can reorder the result. */
interface Choice {
  fieldName?: string;
  contributorKey?: string;
}

interface Focus {
  breakdown: ChangeBreakdown;
  contributor: Contributor;
}

/** Defaults to the best explanation. Undefined when no field splits the rows. */
function findFocus({ breakdowns }: ChangeResult, { fieldName, contributorKey }: Choice): Focus | undefined {
  const breakdown = breakdowns.find(({ field }) => field.name === fieldName) ?? breakdowns[0];
  if (!breakdown) return undefined;
  const { contributors } = breakdown;
  const contributor =
    contributors.find((candidate) => getContributorKey(candidate) === contributorKey) ?? contributors[0];
  return contributor && { breakdown, contributor };
}

function ContributionSentence({
  presenter,
  contributor,
}: {
  presenter: ChangePresenter;
  contributor: Contributor;
}) {
  const sentence = presenter.describeContribution(contributor);
  const name = presenter.formatContributor(contributor);
  // In each language, a sentence about a contribution starts with the contributor's name.
  const subject = contributor.contribution === null ? '' : name;
  return (
    <Text aria-live="polite">
      <Text weight="semibold">{subject}</Text>
      {sentence.slice(subject.length)}
    </Text>
  );
}

interface ExplanationProps {
  presenter: ChangePresenter;
  choice: Choice;
  onChoiceChange: (choice: Choice) => void;
}

function Explanation({ presenter, choice, onChoiceChange }: ExplanationProps) {
  const { t } = useTranslation('analysis');
  const focus = findFocus(presenter.result, choice);
  if (!focus) return <Notice tone="neutral" message={t('change.noFields')} />;

  const { breakdown, contributor } = focus;
  const fieldName = breakdown.field.name;
  return (
    <>
      <ContributionSentence presenter={presenter} contributor={contributor} />
      <FieldPicker
        label={t('change.explainBy')}
        fields={presenter.result.breakdowns.map(({ field }) => field)}
        fieldName={fieldName}
        onChange={(name) => onChoiceChange({ fieldName: name })}
      />
      <ContributorBars
        presenter={presenter}
        breakdown={breakdown}
        selectedContributor={contributor}
        onSelect={(contributorKey) => onChoiceChange({ fieldName, contributorKey })}
      />
      {breakdown.effects && (
        <MixAndRateSummary presenter={presenter} fieldName={fieldName} effects={breakdown.effects} />
      )}
    </>
  );
}

interface ChangeSheetProps extends SheetControl {
  selection: ChangeSelection;
  onDrill: (filters: Filter[]) => void;
  /** Absent for viewers. */
  onShowRows?: (scope: RowScope) => void;
}

export function ChangeSheet({ selection, onDrill, onShowRows, ...control }: ChangeSheetProps) {
  const { widget, filters, dateField, current, previous } = selection;
  const { t } = useTranslation('analysis');
  const [choice, setChoice] = useState<Choice>({});
  const measure = useWidgetPresenter(getPlainMeasure(widget), selection.result);
  const query = useDatasetQuery(
    { kind: 'change', widgetId: widget.id, filters, dateField, current, previous },
    { datasetIds: getDatasetIds(widget), definition: widget, isEnabled: control.isOpen },
  );

  function renderFooter(result: ChangeResult) {
    const focus = findFocus(result, choice);
    if (!focus && !onShowRows) return null;
    const { periodNames, formatContributor } = createChangePresenter(result, measure, t);
    const focusFilters = focus ? getContributorFilters(focus.breakdown, focus.contributor) : [];
    return (
      <ButtonRow>
        {onShowRows && (
          <Button
            variant="outline"
            label={measure.t('actions.showRows')}
            onPress={() => onShowRows(getChangeRowScope(selection, result, periodNames, focusFilters))}
          />
        )}
        {focus && (
          <Button
            label={t('change.focus', { group: formatContributor(focus.contributor) })}
            onPress={() => onDrill(focusFilters)}
          />
        )}
      </ButtonRow>
    );
  }

  const skeleton = (
    <>
      <Skeleton width="70%" height={16} />
      <Skeleton width="40%" height={34} />
      <Skeleton width="85%" height={20} />
      <BarsSkeleton />
    </>
  );

  return (
    <Sheet
      {...control}
      icon={IconBulb}
      title={measure.t('actions.explainChange')}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryBoundary query={query} skeleton={skeleton} style={styles.content}>
        {(result) => {
          const presenter = createChangePresenter(result, measure, t);
          return (
            <>
              <ChangeHeadline presenter={presenter} />
              <Explanation presenter={presenter} choice={choice} onChoiceChange={setChoice} />
            </>
          );
        }}
      </QueryBoundary>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 6 } });
