import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Field } from '@core/datasets/fields';
import { formatFieldReference } from '@core/datasets/formulas';

import { FIELD_TYPE_ICONS } from '@/components/field-type-icons';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { playHaptic } from '@/lib/haptics';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

import { ChipRow } from '@/components/ui/chip-row';
import { SegmentedControl } from '@/components/ui/segmented-control';

const OPERATORS = [
  { name: 'add', token: '+' },
  { name: 'subtract', token: '-', symbol: '−' },
  { name: 'multiply', token: '*', symbol: '×' },
  { name: 'divide', token: '/', symbol: '÷' },
  { name: 'openBracket', token: '(' },
  { name: 'closeBracket', token: ')' },
  { name: 'comma', token: ',' },
  { name: 'equal', token: '=' },
  { name: 'notEqual', token: '<>', symbol: '≠' },
  { name: 'less', token: '<' },
  { name: 'greater', token: '>' },
  { name: 'lessOrEqual', token: '<=', symbol: '≤' },
  { name: 'greaterOrEqual', token: '>=', symbol: '≥' },
] as const;

const KEYWORDS = {
  basic: ['if', 'days', 'round', 'abs', 'isblank', 'not', 'and', 'or'],
  dates: [
    'year',
    'month',
    'weekday',
    'hour',
    'today',
    'first',
    'last',
    'weekdayname',
    'monthname',
    'months',
    'hours',
    'startofmonth',
    'startofquarter',
    'startofyear',
    'quarter',
    'day',
    'minute',
    'date',
  ],
  text: [
    'concat',
    'contains',
    'left',
    'right',
    'mid',
    'split',
    'replace',
    'upper',
    'lower',
    'trim',
    'len',
    'startswith',
    'endswith',
    'text',
  ],
} as const;
type Topic = keyof typeof KEYWORDS;
type Keyword = (typeof KEYWORDS)[Topic][number];

const TOPICS: readonly Topic[] = ['basic', 'dates', 'text'];

function getKeywordToken(keyword: Keyword): string {
  if (keyword === 'and' || keyword === 'or') return keyword;
  return keyword === 'today' ? 'today()' : `${keyword}(`;
}

interface FormulaChipsProps {
  fields: readonly Field[];
  onInsert: (token: string) => void;
}

export function FormulaChips({ fields, onInsert }: FormulaChipsProps) {
  const styles = useStyles();
  const { t } = useTranslation(['analysis', 'formulas']);
  const [lastKeyword, setLastKeyword] = useState<Keyword>();
  const [topic, setTopic] = useState<Topic>('basic');
  return (
    <View>
      <ChipRow role="group" label={t('formulas.fields')}>
        {fields.map(({ name, type }) => (
          <Chip
            key={name}
            label={name}
            icon={FIELD_TYPE_ICONS[type]}
            onPress={() => onInsert(formatFieldReference(name))}
          />
        ))}
      </ChipRow>
      <ChipRow role="group" label={t('formulas.operators')}>
        {OPERATORS.map((operator) => (
          <Touchable
            key={operator.name}
            aria-label={t(`formulas.operatorNames.${operator.name}`)}
            onPress={() => {
              playHaptic('selection');
              onInsert(operator.token);
            }}
          >
            <View style={styles.key}>
              <Text variant="subheading" align="center">
                {'symbol' in operator ? operator.symbol : operator.token}
              </Text>
            </View>
          </Touchable>
        ))}
      </ChipRow>
      <SegmentedControl
        size="compact"
        label={t('formulas:topicsLabel')}
        options={TOPICS.map((value) => ({ value, label: t(`formulas:topics.${value}`) }))}
        value={topic}
        onChange={setTopic}
      />
      <ChipRow key={topic} role="group" label={t('formulas.functions')}>
        {KEYWORDS[topic].map((name) => (
          <Chip
            key={name}
            label={getKeywordToken(name) === name ? name : `${name}( )`}
            onPress={() => {
              setLastKeyword(name);
              onInsert(getKeywordToken(name));
            }}
          />
        ))}
      </ChipRow>
      {lastKeyword && (
        <Text variant="caption" tone="muted" aria-live="polite">
          {t(`formulas:usage.${lastKeyword}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  key: { paddingVertical: spacing.xs, borderRadius: radius.control, backgroundColor: colors.fill },
}));
