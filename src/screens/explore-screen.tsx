import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import { greatest } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Dataset } from '@core/datasets/datasets';
import { listMetrics } from '@core/metrics/dataset-metrics';
import type { WidgetDefinition } from '@core/widgets/widgets';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { OptionSheet } from '@/components/ui/option-sheet';
import { useDatasetOptions } from '@/dashboard/editor/use-dataset-options';
import { Answer } from '@/dashboard/explore/answer';
import { AnswerFooter } from '@/dashboard/explore/answer-footer';
import { QuestionChips } from '@/dashboard/explore/question-chips';
import { createFirstQuestion } from '@/dashboard/explore/question-edits';
import { TypeChips } from '@/dashboard/explore/type-chips';
import { useDatasetProfile } from '@/hooks/use-dataset-profile';
import { useDatasets } from '@/hooks/use-datasets';
import type { ScreenProps } from '@/lib/routes';
import { spacing } from '@/theme/tokens';

interface DatasetProps {
  dataset: Dataset;
  onDatasetChange: (datasetId: string) => void;
}

function DatasetChip({ dataset, onDatasetChange }: DatasetProps) {
  const { t } = useTranslation('editor');
  const options = useDatasetOptions() ?? [];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        icon={IconDatabase}
        label={dataset.name}
        accessibilityLabel={`${t('form.dataset')}: ${dataset.name}`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('form.dataset')}
        options={options}
        value={dataset.id}
        onChange={onDatasetChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function DatasetExplorer(props: DatasetProps) {
  const { dataset } = props;
  const { t } = useTranslation('explore');
  const profileRead = useDatasetProfile(dataset.id);
  const profile = profileRead.data;
  const [editedQuestion, setQuestion] = useState<WidgetDefinition>();
  const question = useMemo(
    () => editedQuestion ?? (profile && createFirstQuestion(profile, listMetrics(dataset))),
    [editedQuestion, profile, dataset],
  );
  const datasetChip = <DatasetChip {...props} />;

  if (!profile || !question) {
    return (
      <Screen title={t('title')}>
        {datasetChip}
        <ReadBoundary read={profileRead}>{() => null}</ReadBoundary>
      </Screen>
    );
  }
  const questionProps = { question, onChange: setQuestion };
  return (
    <Screen title={t('title')} footer={<AnswerFooter {...questionProps} />} canRefresh>
      <View style={styles.content}>
        <Card isPadded={false} style={styles.question}>
          <QuestionChips
            {...questionProps}
            profile={profile}
            metrics={dataset.metrics}
            datasetChip={datasetChip}
          />
        </Card>
        <TypeChips {...questionProps} profile={profile} />
        <Answer {...questionProps} />
      </View>
    </Screen>
  );
}

export function ExploreScreen({ route, navigation }: ScreenProps<'Explore'>) {
  const { t } = useTranslation(['explore', 'editor']);
  const read = useDatasets();
  const datasets = read.data ?? [];
  // The largest dataset holds the facts, rather than a budget or a list that is looked up.
  const dataset =
    datasets.find(({ id }) => id === route.params?.datasetId) ??
    greatest(datasets, ({ rowCount }) => rowCount);
  if (dataset)
    return (
      <DatasetExplorer
        key={dataset.id}
        dataset={dataset}
        onDatasetChange={(datasetId) => navigation.setParams({ datasetId })}
      />
    );

  return (
    <Screen title={t('title')}>
      <ReadBoundary read={read}>
        {() => (
          <EmptyState
            icon={IconDatabase}
            title={t('editor:noDatasets.title')}
            message={t('editor:noDatasets.message')}
          >
            <Button label={t('editor:noDatasets.action')} onPress={() => navigation.navigate('Datasets')} />
          </EmptyState>
        )}
      </ReadBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  question: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
