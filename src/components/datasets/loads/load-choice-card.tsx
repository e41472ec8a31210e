import IconHelp from '@tabler/icons-react-native/IconHelp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { TileFrame } from '@/components/ui/tile-frame';
import { spacing } from '@/theme/tokens';
import type { LoadChoice, LoadPreview } from '@core/datasets/loads';

import { getDefaultChoice, getOutcomeCounts, listLoadChoices } from './load-choices';
import { useRowCountsText } from './use-row-counts-text';

interface LoadChoiceCardProps {
  preview: LoadPreview;
  value: LoadChoice | null;
  onChange: (choice: LoadChoice) => void;
}

/** The ways to load a file, each with its effect. Where there is no default, they are shown as a question. */
export function LoadChoiceCard({ preview, value, onChange }: LoadChoiceCardProps) {
  const { t } = useTranslation('loads');
  const describeCounts = useRowCountsText();

  const options = listLoadChoices(preview).map((choice) => {
    const counts = getOutcomeCounts(preview, choice);
    const repeatsRows = choice === 'append' && preview.hasOverlap;
    const setsKey = choice === 'upsert' && preview.isKeyProposed;
    const sentences = [
      counts && `${describeCounts(counts)}.`,
      repeatsRows && t('review.countsTwice'),
      setsKey && t('review.setsKey', { fields: preview.keyFieldNames.join(' + ') }),
    ];
    return {
      value: choice,
      label: repeatsRows ? t('review.appendAll') : t(`mode.${choice}`),
      description: sentences.filter(Boolean).join(' '),
    };
  });

  if (getDefaultChoice(preview) !== null) {
    const hint = options.find((option) => option.value === value)?.description;
    return (
      <Card>
        <Select label={t('mode.label')} hint={hint} options={options} value={value} onChange={onChange} />
      </Card>
    );
  }
  return (
    <TileFrame accent="amber" icon={IconHelp} title={t('review.overlapTitle')} bodyStyle={styles.body}>
      <Text variant="small" tone="muted" style={styles.cause}>
        {t('review.overlapMessage')}
      </Text>
      <View role="radiogroup" aria-label={t('review.overlapTitle')}>
        <ListRows>
          {options.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              hasChevron={option.value !== value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListRows>
      </View>
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0, paddingVertical: 0 },
  cause: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
