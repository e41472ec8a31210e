import { useNavigation } from '@react-navigation/native';
import IconFileImport from '@tabler/icons-react-native/IconFileImport';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useNow } from '@/hooks/use-now';
import { useFormatters } from '@/i18n/use-formatters';
import { PinnedFontScale } from '@/theme/font-scale';
import { iconSize, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';
import { MAX_EDITABLE_ROWS } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';

export function SummaryCard({ dataset, isEditable }: { dataset: Dataset; isEditable: boolean }) {
  const { t } = useTranslation(['datasets', 'common']);
  const { formatRelativeTime } = useFormatters();
  const styles = useStyles();
  const refreshText = t('refreshed', { time: formatRelativeTime(dataset.updatedAt, useNow()) });
  return (
    <Card isPadded={false}>
      <View style={styles.figures}>
        <Text variant="display">{t('common:rowCount', { count: dataset.rowCount })}</Text>
        <Text tone="muted">{`${t('fieldCount', { count: dataset.fields.length })} · ${refreshText}`}</Text>
      </View>
      <View style={styles.footer}>
        {isEditable ? (
          <PinnedFontScale>
            <RowActions dataset={dataset} />
          </PinnedFontScale>
        ) : (
          <Text variant="small" tone="muted" style={styles.note}>
            {t('notOwner.message')}
          </Text>
        )}
      </View>
    </Card>
  );
}

function RowActions({ dataset: { id: datasetId, rowCount } }: { dataset: Dataset }) {
  const { t } = useTranslation('datasets');
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  const actions = [
    {
      label: t('rows.add'),
      icon: IconPlus,
      onPress: () => navigation.navigate('DatasetRows', { datasetId, mode: 'add' }),
    },
    {
      label: t('list.importFile'),
      icon: IconFileImport,
      onPress: () => navigation.navigate('DatasetImport', { datasetId }),
    },
  ];
  if (rowCount > 0) {
    const mode = rowCount <= MAX_EDITABLE_ROWS ? 'edit' : 'find';
    actions.push({
      label: t('rows.edit'),
      icon: IconPencil,
      onPress: () => navigation.navigate('DatasetRows', { datasetId, mode }),
    });
  }

  return actions.map((action, index) => (
    <Touchable
      key={action.label}
      feedback="highlight"
      isDisabled={isOffline}
      onPress={action.onPress}
      style={[styles.action, index > 0 && styles.divided]}
    >
      <action.icon size={iconSize.list} color={colors.brandText} />
      <Text variant="small" weight="medium" align="center">
        {action.label}
      </Text>
    </Touchable>
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  figures: { gap: spacing.xxs, padding: spacing.lg },
  footer: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.rule },
  note: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.rule },
}));
