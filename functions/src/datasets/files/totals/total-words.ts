export type TotalWord = 'total' | 'average' | 'statistic';

function createWordPattern(words: string, scriptsWithoutSpaces: string): RegExp {
  return new RegExp(`(?<!\\p{L})(?:${words})(?!\\p{L})|${scriptsWithoutSpaces}`, 'iu');
}

const TOTAL_PATTERN = createWordPattern(
  [
    '(?:grand |sub|sub-|sous-)?total(?:s|e|es|i|t)?(?: g[eé]n[eé]ral)?|(?:sub|eind)?totaal|totaux|sums?|overall|^all|^alle|^tod[oa]s',
    '(?:zwischen|end|gesamt)?summe|(?:ins)?gesamt(?:ergebnis|betrag)?|ergebnis|result(?:at|ado)?|suma|somme|soma|summa',
    'combined|consolidated|zusammen|ensemble|sammanlagt|samlet|kaikki|kokku|ogółem|łącznie|spolu|skupaj|ukupno',
    'jumlah|tổng|σύνολο|общо|разом|усього|المجموع|الإجمالي',
    'razem|celkem|yhteensä|toplam|összesen|i alt|итого|всего|ebit(?:da)?',
    '(?:gross|net|operating) (?:operating |other )?(?:profit|income|margin|loss|earnings)',
  ].join('|'),
  '[合小総總总][計计]|[합소총]계',
);
const AVERAGE_PATTERN = createWordPattern(
  'average|avg|mean|durchschnitt|mittelwert|promedio|^m[eé]dia$|moyenne|gemiddelde|ø',
  '平均',
);
const STATISTIC_PATTERN = /^(count|anzahl|min(imum)?|max(imum)?|median)\W*$/i;
const MAX_LABEL_LENGTH = 80;

/** Words only support what the numbers show: a customer can be named Total. */
export function findTotalWord(label: string): TotalWord | undefined {
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  if (AVERAGE_PATTERN.test(label)) return 'average';
  if (TOTAL_PATTERN.test(label)) return 'total';
  return STATISTIC_PATTERN.test(label) ? 'statistic' : undefined;
}

/** True for "Total:", but not for "Total Wine". */
export function isBareTotalWord(label: string): boolean {
  return (
    findTotalWord(label) !== undefined &&
    !/\p{L}/u.test(label.replace(TOTAL_PATTERN, '').replace(AVERAGE_PATTERN, ''))
  );
}
