import IconBulb from '@tabler/icons-react-native/IconBulb';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ChangeResult } from '@core/api/analysis';
import type { QueryRequest } from '@core/api/queries';
import type { Filter } from '@core/queries/filters';
import type { DateRange } from '@core/time/calendar';

import { ResultCaption } from '@/components/captions/result-caption';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useWording } from '@/dashboard/hooks/use-wording';
import type { ChangeSelection } from '@/dashboard/widget-actions';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useFreshness } from '@/hooks/use-freshness';

import { BarsSkeleton, QueryBoundary } from '@/components/screen/query-boundary';
import type { SheetControl } from '@/hooks/use-sheet-state';
import { getDatasetIds } from '../derived-widgets';
import { FieldPicker } from '../field-picker';
import type { RowScope } from '../rows/row-scope';
import { ChangeHeadline } from './change-headline';
import { type ChangePresenter, createChangePresenter } from './change-presenter';
import { ContributorBars } from './contributor-bars';
import { getChangeRowScope } from './contributor-filters';
import { type Choice, findBreakdown, findFocus, type Focus, getFocusFilters } from './focus';
import { MixAndRateSummary } from './mix-and-rate';

function Finding({ presenter, focus }: { presenter: ChangePresenter; focus: Focus | undefined }) {
  const sentences = [focus && presenter.describeContribution(focus), presenter.describeVerdict(focus)];
  const text = sentences.filter(Boolean).join(' ');
  // In each language, a sentence about a contribution starts with the contributor's name.
  const subject = focus && presenter.result.change !== null ? presenter.formatFocus(focus) : '';
  return (
    <Text aria-live="polite">
      <Text weight="semibold">{subject}</Text>
      {text.slice(subject.length)}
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
  const breakdown = findBreakdown(presenter.result, choice);
  if (!breakdown) {
    const messageKey = presenter.result.hasIndivisibleTarget ? 'change.noTargetFields' : 'change.noFields';
    return <Notice tone="neutral" message={t(messageKey)} />;
  }

  const focus = findFocus(presenter.result, choice);
  const fieldName = breakdown.field.name;
  return (
    <>
      <Finding presenter={presenter} focus={focus ?? findFocus(presenter.result, {})} />
      <FieldPicker
        label={t('change.explainBy')}
        fields={presenter.result.breakdowns.map(({ field }) => field)}
        fieldName={fieldName}
        onChange={(name) => onChoiceChange({ fieldName: name })}
      />
      <ContributorBars
        presenter={presenter}
        breakdown={breakdown}
        selectedContributor={focus?.contributor}
        onSelect={(contributorKey) => onChoiceChange({ fieldName, contributorKey })}
      />
      {presenter.methodNote && (
        <Text variant="caption" tone="muted">
          {presenter.methodNote}
        </Text>
      )}
      {breakdown.effects && (
        <MixAndRateSummary presenter={presenter} fieldName={fieldName} effects={breakdown.effects} />
      )}
    </>
  );
}

function getChangeRequest(selection: ChangeSelection): QueryRequest<'change'> {
  const { widget, filters, groupFilters, metricIndex, dateField, ranges, cutsAlike } = selection;
  // A comparison's ranges also hold its values, which must not become part of the cache key.
  const getDates = ({ from, to }: DateRange) => ({ from, to });
  return {
    kind: 'change',
    ...(widget.id ? { widgetId: widget.id } : { widget }),
    filters: [...filters, ...groupFilters],
    metricIndex,
    dateField,
    ...(ranges && { current: getDates(ranges.current), previous: getDates(ranges.previous) }),
    cutsAlike,
  };
}

interface ChangeSheetProps extends SheetControl {
  selection: ChangeSelection;
  onDrill: (filters: Filter[]) => void;
  /** Absent for viewers. */
  onShowRows?: (scope: RowScope) => void;
}

export function ChangeSheet({ selection, onDrill, onShowRows, ...control }: ChangeSheetProps) {
  const { widget } = selection;
  const { t } = useTranslation('analysis');
  const [choice, setChoice] = useState<Choice>({});
  const wording = useWording();
  const query = useDatasetQuery<'change'>(getChangeRequest(selection), {
    datasetIds: getDatasetIds(widget),
    definition: widget,
    isEnabled: control.isOpen,
  });
  const freshness = useFreshness()(query);

  function renderFooter(result: ChangeResult) {
    const focus = findFocus(result, choice);
    if (!focus && !onShowRows) return null;
    const { periodNames, formatFocus } = createChangePresenter(result, selection, wording, t);
    const focusFilters = focus ? getFocusFilters(focus) : [];
    return (
      <ButtonRow>
        {onShowRows && (
          <Button
            variant="outline"
            label={wording.t('actions.showRows')}
            onPress={() => onShowRows(getChangeRowScope(selection, result, periodNames, focusFilters))}
          />
        )}
        {focus && (
          <Button
            label={t('change.focus', { group: formatFocus(focus) })}
            onPress={() => onDrill([...selection.groupFilters, ...focusFilters])}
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
      title={wording.t('actions.explainChange')}
      footer={query.data && renderFooter(query.data)}
    >
      <QueryBoundary query={query} skeleton={skeleton} style={styles.content}>
        {(result) => {
          const presenter = createChangePresenter(result, selection, wording, t);
          if (result.verdict === 'incomparable') {
            return <Notice tone="neutral" message={t('change.incomparable', presenter.periodNames)} />;
          }
          return (
            <>
              <ChangeHeadline presenter={presenter} />
              <ResultCaption result={result} variant="full" freshness={freshness} />
              <Explanation presenter={presenter} choice={choice} onChoiceChange={setChoice} />
            </>
          );
        }}
      </QueryBoundary>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 6 } });
