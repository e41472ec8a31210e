import { use, useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import type { Filter } from '@core/queries/filters';
import { getWidgetTraits, mergeOptions } from '@core/widgets/widgets';

import { Sheet } from '@/components/ui/sheet';

import { AnalysisProvider } from '../analysis/analysis-provider';
import { WidgetBody } from '../components/widget-body';
import { WidgetCard } from '../components/widget-card';
import { useWidgetControls } from '../hooks/use-widget-controls';
import { useWidgetRead } from '../hooks/use-widget-read';
import { useWidgetTitle } from '../hooks/use-widget-title';
import { WidgetActionsContext, type WidgetControls } from '../widget-actions';
import { getQueryModule } from '../widgets/widget-modules';
import type { QuestionProps } from './question-chips';
import { addDrillFilters } from './question-edits';

type AnswerProps = Omit<QuestionProps, 'profile'>;

const WIDGET_KEY = 'answer';
const NO_FILTERS: Filter[] = [];

/** Controls that edit the question, where those of a dashboard change the reader's view. */
function useQuestionControls({ question, onChange }: AnswerProps): WidgetControls {
  const view = useMemo(
    (): Parameters<typeof useWidgetControls>[0] => ({
      addDrill: (filters, _result, grains) =>
        onChange(addDrillFilters(question, filters, grains?.[WIDGET_KEY])),
      setGrain: (_widgetKey, grain) => onChange(mergeOptions(question, { grain })),
      clearFilters: () => onChange({ ...question, localFilters: [] }),
    }),
    [question, onChange],
  );
  return useWidgetControls(view, WIDGET_KEY);
}

function AnswerTile({ question, onChange }: AnswerProps) {
  const read = useWidgetRead(question, NO_FILTERS);
  const title = useWidgetTitle()(question);
  const actions = use(WidgetActionsContext);
  const [mode, setMode] = useState<'chart' | 'table' | null>(null);
  const controls = useQuestionControls({ question, onChange });
  const tileControls = useMemo(() => ({ ...controls, openFullScreen: setMode }), [controls]);
  const { icon } = getQueryModule(question);
  const { isTabular } = getWidgetTraits(question.type);

  function closeFullScreen() {
    setMode(null);
    if (isTabular) read.setPageIndex(0);
  }

  return (
    <View>
      <WidgetCard read={read} controls={tileControls} />
      <Sheet isOpen={mode !== null} isScrollable={false} icon={icon} title={title} onClose={closeFullScreen}>
        <WidgetActionsContext value={actions}>
          {isTabular || mode === 'table' ? (
            <WidgetBody read={read} display="table" controls={controls} />
          ) : (
            <ScrollView>
              <WidgetBody read={read} display="chart" controls={controls} />
            </ScrollView>
          )}
        </WidgetActionsContext>
      </Sheet>
    </View>
  );
}

/** The live answer, with all that a dashboard's tile offers. */
export function Answer(props: AnswerProps) {
  return (
    <AnalysisProvider onDrill={(filters) => props.onChange(addDrillFilters(props.question, filters))}>
      <AnswerTile {...props} />
    </AnalysisProvider>
  );
}
