import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findField } from '@core/datasets/fields';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { iconSize, MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { type FieldReference, listFieldMismatches, removeReference } from '../controls/field-mismatches';
import type { DefinitionControlsProps } from '../controls/field-select';

function MismatchRow({
  mismatch,
  definition,
  fields,
  onChange,
}: DefinitionControlsProps & { mismatch: FieldReference }) {
  const { role, name, type } = mismatch;
  const { t } = useTranslation(['editor', 'common']);
  const styles = useStyles();
  const label = t(`mismatches.roles.${role}`, { name });
  const cause = type && findField(fields, name) ? t(`mismatches.wrongType.${type}`) : t('mismatches.missing');
  const reduced = removeReference(definition, mismatch);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        <Text variant="caption" tone="muted">
          {reduced ? cause : `${cause} ${t('mismatches.chooseAnother')}`}
        </Text>
      </View>
      {reduced && (
        <Button
          variant="outline"
          size="small"
          label={t('common:remove')}
          accessibilityLabel={t('common:removeItem', { label })}
          onPress={() => onChange(reduced)}
        />
      )}
    </View>
  );
}

/** Asks about each part of a widget that does not fit its dataset. Nothing is dropped until the author says so. */
export function MismatchList({
  onStartOver,
  ...props
}: DefinitionControlsProps & { onStartOver: () => void }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colors } = useTheme();
  const mismatches = listFieldMismatches(props.definition, props.fields);
  if (mismatches.length === 0) return null;

  return (
    <View style={styles.list}>
      <View style={styles.header}>
        <IconAlertTriangle size={iconSize.list} color={colors.warningText} />
        <Text role="alert" variant="small" weight="semibold" tone="warning" style={styles.texts}>
          {t('mismatches.title')}
        </Text>
      </View>
      {mismatches.map((mismatch, index) => (
        <MismatchRow key={index} {...props} mismatch={mismatch} />
      ))}
      <Button variant="link" size="small" label={t('mismatches.startOver')} onPress={onStartOver} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { overflow: 'hidden', borderWidth: 1, borderColor: colors.warning, borderRadius: radius.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.warningTint,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE + 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  texts: { flex: 1 },
}));
