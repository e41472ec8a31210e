const DATE_NAME =
  /(?<!\bto )\b(date|dt|fecha|timestamp|datetime)\b|datum\b|日期|日付|^(day|tag|d[ií]a|month|monat|mes|period[eo]?|week (of|starting|ending)|buchungstag|(created|updated|posted|closed)( at| on)?)$/;
/** Also in compounds and other languages: `orderdate`, `BUDAT`, `Data`, `Posting day`. */
const DATE_STEM = /dat|da[yg]\b|tag\b|\bjour\b|дат/;
const CODE_NAME =
  /\b(id|no|nr|number|code|c[oó]digo|pos|position|line|item|version|release|wbs|psp|section|chapter|clause|account|cuenta|sku|ref|period[eo]?)$|(nummer|konto)$/;
const DURATION_NAME =
  /\b(hours|hrs|horas|duration|duraci[oó]n|elapsed|overtime|spent|worked)\b|(stunden|dauer|arbeitszeit)\b/;
const MEASURE_NAME =
  /price|preis|precio|amount|betrag|importe|cost|kosten|total|revenue|umsatz|sales|value|wert|valor|\brate|kurs|weight|gewicht|peso|\bnet|gross|brutto|\btax|\bfee|discount|rabatt|margin|balance|saldo|hours|stunden|horas|qty|quantity|menge|cantidad|score|rating|profit|budget|ventas|anzahl|\b(units|unidades|count|orders|users|sessions|visits|clicks)\b/;

function toWords(name: string): string {
  return name
    .replace(/\(.*\)/, '')
    .replace(/(?<=\p{Ll})(?=\p{Lu})|[^\p{L}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** A name only supports what a column's cells allow. */
export function suggestsDate(name: string): boolean {
  return DATE_NAME.test(toWords(name));
}

/** Weaker than `suggestsDate`: enough for `20260301`, but not for a serial number. */
export function hasDateStem(name: string): boolean {
  return DATE_STEM.test(toWords(name)) && !suggestsCode(name) && !suggestsMeasure(name);
}

export function suggestsCode(name: string): boolean {
  return CODE_NAME.test(toWords(name)) && !suggestsMeasure(name);
}

export function suggestsDuration(name: string): boolean {
  return DURATION_NAME.test(toWords(name));
}

export function suggestsMeasure(name: string): boolean {
  return name.includes('%') || MEASURE_NAME.test(toWords(name));
}
