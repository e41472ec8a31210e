import IconWand from '@tabler/icons-react-native/IconWand';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Text } from '@/components/ui/text';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { saveMetric } from '@/services/metrics';
import { spacing } from '@/theme/tokens';

import type { MetricSuggestion } from '../proposals/metric-suggestions';

interface SuggestedMetricsCardProps {
  datasetId: string;
  suggestions: MetricSuggestion[];
  /** Called once `metrics` are part of the dataset. */
  onAdded: (metrics: MetricSuggestion[]) => void;
  onDismiss: () => void;
}

/** Offers metrics with their values over all rows. The dataset changes only if the author accepts. */
export function SuggestedMetricsCard({
  datasetId,
  suggestions,
  onAdded,
  onDismiss,
}: SuggestedMetricsCardProps) {
  const { t } = useTranslation('proposals');
  const { formatCompact } = useFormatters();
  const isOffline = useIsOffline();
  const [declined, setDeclined] = useState<MetricSuggestion[]>([]);
  const accepted = suggestions.filter((suggestion) => !declined.includes(suggestion));
  const totals = useDatasetQuery<'query'>(
    { kind: 'query', datasetId, metrics: suggestions.map(({ formula }) => formula) },
    { datasetIds: [datasetId] },
  ).data?.totals;
  const write = useWrite(async () => {
    // One at a time, which keeps their order. A retry repeats the earlier ones without effect.
    for (const { name, formula, format } of accepted) await saveMetric({ datasetId, name, formula, format });
  });

  return (
    <Card title={t('title')} description={t('description')} icon={IconWand} isPadded={false}>
      <View style={styles.list}>
        {suggestions.map((suggestion, index) => (
          <Checkbox
            key={suggestion.name}
            label={suggestion.name}
            description={suggestion.description}
            isChecked={accepted.includes(suggestion)}
            isDisabled={write.isPending}
            onChange={(isChecked) =>
              setDeclined(
                isChecked ? declined.filter((other) => other !== suggestion) : [...declined, suggestion],
              )
            }
            trailing={
              totals && (
                <Text weight="semibold" isTabular>
                  {formatCompact(totals[index] ?? null, suggestion.format ?? undefined)}
                </Text>
              )
            }
            style={styles.row}
          />
        ))}
      </View>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button variant="outline" label={t('dismiss')} isDisabled={write.isPending} onPress={onDismiss} />
          <Button
            label={t('add')}
            isBusy={write.isPending}
            isDisabled={isOffline || accepted.length === 0}
            onPress={() => write.mutate(undefined, { onSuccess: () => onAdded(accepted) })}
          />
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs },
  row: { paddingHorizontal: spacing.lg },
  buttons: { padding: spacing.lg, paddingTop: spacing.xs },
});
