import IconEye from '@tabler/icons-react-native/IconEye';
import { isEqual } from 'ohash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMainDateField } from '@core/datasets/datasets';
import { findFieldById } from '@core/datasets/fields';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { iconSize, radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';

import { getMeasureLabel } from '../measure-label';
import { FieldChips } from './field-chips';
import type { DatasetAccess } from './use-viewer-access';
import { summarizeViewerAccess } from './viewer-summary';

interface ViewerFieldsProps {
  access: DatasetAccess;
  onChange: (fieldIds: string[]) => void;
}

/** The choice of one dataset's open fields, under a summary of what that choice reveals. */
export function ViewerFields({ access, onChange }: ViewerFieldsProps) {
  const { dataset, fields, widgets, profileRead, proposedIds, openIds } = access;
  const { t } = useTranslation('editor');
  const { t: translateChart } = useTranslation('charts');
  const styles = useStyles();
  const { colors } = useTheme();
  if (!openIds)
    return (
      <ReadBoundary read={profileRead} isCompact>
        {() => null}
      </ReadBoundary>
    );

  const openFields = openIds.flatMap((id) => findFieldById(fields, id) ?? []);
  const phrases = summarizeViewerAccess(
    { fields, openFields, widgets, mainDateId: getMainDateField(dataset)?.id },
    t,
    (widget) => getMeasureLabel(widget, translateChart),
  );

  return (
    <>
      <View style={styles.summary}>
        <Text variant="label">{t('publishSheet.summaryOf', { dataset: dataset.name })}</Text>
        {phrases.map((phrase) => (
          <View key={phrase} style={styles.phrase}>
            <IconEye size={iconSize.list} color={colors.brandText} />
            <Text style={styles.phraseText}>{phrase}</Text>
          </View>
        ))}
      </View>
      <FormField label={t('publishSheet.fieldsOf', { dataset: dataset.name })}>
        <FieldChips
          fields={fields}
          selectedNames={openFields.map(({ name }) => name)}
          onChange={(names) =>
            onChange(fields.filter(({ name }) => names.includes(name)).map(({ id }) => id))
          }
        />
        {proposedIds && !isEqual(openIds, proposedIds) && (
          <Button
            label={t('publishSheet.reset')}
            variant="link"
            size="small"
            onPress={() => onChange(proposedIds)}
            style={styles.reset}
          />
        )}
      </FormField>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.input,
  },
  phrase: { flexDirection: 'row', gap: spacing.sm },
  phraseText: { flex: 1 },
  reset: { alignSelf: 'flex-start' },
}));
