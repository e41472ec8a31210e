import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getMainDateField } from '@core/datasets/datasets';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useDataset } from '@/hooks/use-datasets';
import { spacing } from '@/theme/tokens';

import type { DefinitionControlsProps } from './field-select';
import { convertFilterToWindow } from './window-edits';

/** Offers a window in place of a widget's own date filter that the dashboard's period would cut. */
export function WindowSuggestion({ definition, onChange }: DefinitionControlsProps) {
  const { t } = useTranslation('period');
  const dataset = useDataset(definition.datasetId).data;
  const mainDate = dataset && getMainDateField(dataset);
  const converted = mainDate && convertFilterToWindow(definition, mainDate);
  if (!converted) return null;
  return (
    <View style={styles.suggestion}>
      <Notice message={t('window.suggestion')} />
      <Button variant="outline" label={t('window.convert')} onPress={() => onChange(converted)} />
    </View>
  );
}

const styles = StyleSheet.create({ suggestion: { gap: spacing.sm } });
