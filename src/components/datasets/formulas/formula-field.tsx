import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Field } from '@core/datasets/fields';
import { MAX_FORMULA_LENGTH } from '@core/datasets/formulas';
import type { NamedMetric } from '@core/metrics/metrics';

import { MetricChips } from '@/components/metrics/metric-chips';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { FormulaChips } from './formula-chips';
import { insertToken, type TextRange } from './formula-editing';

/** Repeats the formula with its mistake marked, which a text input cannot do on every platform. */
function MistakeMarker({ formula, range: { start, end } }: { formula: string; range: TextRange }) {
  const styles = useStyles();
  return (
    <Text variant="small" style={styles.marker}>
      {formula.slice(0, start)}
      <Text testID="formula-mistake" variant="small" weight="semibold" tone="danger" style={styles.mistake}>
        {formula.slice(start, end) || ' … '}
      </Text>
      {formula.slice(end)}
    </Text>
  );
}

interface FormulaFieldProps {
  value: string;
  onChange: (formula: string) => void;
  /** The fields that the formula may use. */
  fields: readonly Field[];
  hint: string | undefined;
  placeholder?: string;
  /** For the formula of a metric: the other metrics that it may use. */
  metrics?: readonly NamedMetric[];
  mistake: { message: string; range: TextRange | null } | undefined;
}

/** The formula input, with chips that insert at its cursor. */
export function FormulaField({
  value,
  onChange,
  fields,
  hint,
  mistake,
  placeholder,
  metrics,
}: FormulaFieldProps) {
  const styles = useStyles();
  const { t } = useTranslation('analysis');
  const selectionRef = useRef<TextRange>({ start: value.length, end: value.length });
  // The selection is controlled only just after an insertion: on Android a controlled one fights with typing.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();

  function insertAtCursor(token: string) {
    const { formula, cursorIndex } = insertToken(value, selectionRef.current, token);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setForcedSelection(selectionRef.current);
    onChange(formula);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('formulas.formula')}
        placeholder={placeholder ?? t('formulas.placeholder')}
        hint={hint}
        error={
          value.length > MAX_FORMULA_LENGTH
            ? t('formulas.tooLong', { limit: MAX_FORMULA_LENGTH })
            : mistake?.message
        }
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={value}
        selection={forcedSelection}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      {mistake?.range && <MistakeMarker formula={value} range={mistake.range} />}
      {metrics && <MetricChips metrics={metrics} onInsert={insertAtCursor} />}
      <FormulaChips fields={fields} onInsert={insertAtCursor} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  marker: { padding: spacing.sm, borderRadius: radius.control, backgroundColor: colors.surface },
  mistake: { backgroundColor: colors.dangerTint, textDecorationLine: 'underline' },
}));
