import IconEye from '@tabler/icons-react-native/IconEye';
import IconLock from '@tabler/icons-react-native/IconLock';
import { isEqual } from 'ohash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMainDateField } from '@core/datasets/datasets';
import { findField } from '@core/datasets/fields';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { FirstLineIcon } from '@/components/ui/first-line-icon';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useTheme } from '@/theme/use-theme';
import { describeMeasure } from '@core/wording/measure-description';

import { FieldChips } from './field-chips';
import type { DatasetAccess } from './use-viewer-access';
import { summarizeViewerAccess } from './viewer-summary';

interface ViewerFieldsProps {
  access: DatasetAccess;
  onChange: (fieldNames: string[]) => void;
}

/** The choice of one dataset's open fields, under a summary of what that choice reveals. */
export function ViewerFields({ access, onChange }: ViewerFieldsProps) {
  const { dataset, fields, widgets, profileRead, proposedNames, openNames } = access;
  const { t } = useTranslation('editor');
  const { t: translateChart } = useTranslation('charts');
  const { t: translateAccess } = useTranslation('access');
  const styles = useStyles();
  const { colors } = useTheme();
  if (!openNames)
    return (
      <ReadBoundary read={profileRead} isCompact>
        {() => null}
      </ReadBoundary>
    );

  const openFields = openNames.flatMap((name) => findField(fields, name) ?? []);
  const phrases = summarizeViewerAccess(
    { fields, openFields, widgets, mainDateName: getMainDateField(dataset)?.name },
    t,
    (measure) => describeMeasure(measure, translateChart),
  );

  return (
    <>
      <View style={styles.summary}>
        <Text variant="label">{t('publishSheet.summaryOf', { dataset: dataset.name })}</Text>
        {phrases.map((phrase) => (
          <View key={phrase} style={styles.phrase}>
            <FirstLineIcon icon={IconEye} color={colors.brandText} />
            <Text style={styles.phraseText}>{phrase}</Text>
          </View>
        ))}
        {dataset.rowRules && (
          <View style={styles.phrase}>
            <FirstLineIcon icon={IconLock} color={colors.brandText} />
            <Text style={styles.phraseText}>{translateAccess('audience.limitedRows')}</Text>
          </View>
        )}
      </View>
      <FormField label={t('publishSheet.fieldsOf', { dataset: dataset.name })}>
        <FieldChips
          fields={fields}
          selectedNames={openFields.map(({ name }) => name)}
          onChange={(names) =>
            onChange(fields.map(({ name }) => name).filter((name) => names.includes(name)))
          }
        />
        {proposedNames && !isEqual(openNames, proposedNames) && (
          <Button
            label={t('publishSheet.reset')}
            variant="link"
            size="small"
            onPress={() => onChange(proposedNames)}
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
