import type { FieldProfile } from '../dashboards/viewer-fields';
import type { WidgetOptions } from '../widgets/widgets';

/**
 * What a field is good for, as far as its name and profile tell.
 * `additive` numbers have a meaningful sum (revenue); `nonAdditive` ones only an average (price, age).
 * `calendarPart` is a number such as a year or month; `identifier` also covers postcodes and coordinates.
 */
export type FieldRole = 'additive' | 'nonAdditive' | 'calendarPart' | 'category' | 'date' | 'identifier';

/** A pattern for whole words of a name. The lists below cover English, German and Spanish. */
function createWordPattern(alternatives: string): RegExp {
  return new RegExp(`(^| )(${alternatives.trim().split(/\s+/).join('|')})( |$)`);
}

const IDENTIFIER_WORDS = createWordPattern(`
  ids? (?!\\w*(paid|bid|acid|fluid|liquid|solid|hybrid|grid|valid|caid))\\w+id key \\w*codes? codigo ref serial
  (no|nr|num|number|numero)$ \\w+number \\w*nummer \\w+nr zip postal plz cp fips sku ean upc isbn iban
  \\w*phone telefono? fax lat latitude? lon lng longitude? breitengrad langengrad timestamp`);
const CALENDAR_PART_NAME =
  /^((fiscal|calendar|order|model|birth) )?(year|quarter|month|week|weekday|day|hour|jahr|quartal|monat|woche|kw|tag|stunde|ano|trimestre|mes|semana|dia|hora)( (no|nr|number|of \w+))?$/;
const RATE_WORDS = createWordPattern(`
  rate ratio percent\\w* perc pct share margin \\w*quote anteil prozent marge tasa porcentaje margen`);
const NON_ADDITIVE_WORDS = createWordPattern(`
  per pro por avg average mean median min max unit price score rating index age years (annual|yearly|household)\\sincome
  \\w*preis durchschnitt\\w* alter jahre precio promedio media unitario edad anos`);
const HEADLINE_WORDS = createWordPattern(`
  total revenues? sales amounts? turnover gross profits? receipts \\w*umsatz \\w*betrag erlos \\w*gewinn
  ingresos? ventas? importe monto beneficios?`);
const ADDITIVE_WORDS = createWordPattern(`
  subtotal sum costs? spend expenses? budget tax fees? paid refunds? quantity\\w* qty units count number volume
  orders items visits clicks views sessions tickets people population stock hand hours
  income payments? impressions conversions sold spent fares? tips? freight mrr arr fte headcount
  \\w*summe \\w*kosten \\w*menge anzahl stuck \\w*bestand stunden cantidad unidades cost[eo]s? gastos? horas`);
/** A plain "value" may be any reading, and a plain "price" is that of one unit. */
const QUALIFIED_AMOUNT =
  /(^| )(total|ext|extended|line|order|po|purchase|invoice|booking|claim|deal|close|contract|opportunity|pipeline|stock|inventory) ?value( |$)|(^| )((sub)?total|ext|extended) ?price( |$)|^gesamtpreis/;
const UNIT_WORDS = createWordPattern(`
  days minutes seconds duration distance weight discount tage minuten dauer gewicht rabatt dias minutos peso descuento`);
const UNDESIRABLE_WORDS = createWordPattern(`
  costs? expenses? delays? refunds? errors? defects? churn complaints? deaths
  \\w*kosten verspatung fehler cost[eo]s? gastos? retrasos? errores`);
const COST_CENTER_WORDS = createWordPattern('center centre centro');
const PERSON_WORDS = createWordPattern(`
  employees? emp staff workers? \\w*person people customers? clients? patients? students? pupils? members? users?
  owners? managers? supervisors? reps? representative salesman agents? assignee authors? contacts? drivers? doctors?
  nurses? teachers? technicians? consultants? cashiers? buyers? sellers? candidates? applicants? donors? payee e?mail by$
  \\w*arbeiter(in)? angestellter? kunden? (mitarbeiter|kunden|personal|benutzer)(name|nr|nummer|id) benutzer mitglied
  verkaufer vertreter berater fahrer schuler \\w*leiter
  emplead[oa]s? trabajador(a|es)? personas? clientes? pacientes? alumnos? usuarios? vendedor(a|es)? responsable gerente correo`);
const PERSONAL_NAME =
  /^((first|last|full|given|family|sur|user|vor|nach|familien) ?)?name$|^(nombre( completo)?|apellidos?)$/;
/** These make `Customer segment` a property of people, not their name. */
const CLASSIFIER_WORDS = createWordPattern(`
  type segment group category class tier level grade status role title team department gender source channel
  region country state city location typ gruppe kategorie abteilung land stadt
  tipo segmento grupo categoria nivel estado departamento pais ciudad`);

const CURRENCY_PATTERNS = { USD: /\$|\busd\b/i, EUR: /€|\beur\b/i, GBP: /£|\bgbp\b/i };
const YEAR_RANGE = { min: 1800, max: 2100 };
/** Fewer distinct integers than this are as likely to be amounts as row numbers. */
const MIN_SEQUENCE_LENGTH = 10;
const MIN_SEQUENCE_DENSITY = 0.8;
const MAX_CATEGORY_DISTINCT_RATIO = 0.8;
const CATEGORY_CODE = { maxValue: 9, minRowsPerValue: 10 };

/** `OrderID` and `order_id` both become `order id`. */
export function splitWords(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/#/g, ' number ')
    .replace(/%/g, ' percent ')
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function getIntegerRange({ min, max, decimalPlaces }: FieldProfile): { min: number; max: number } | null {
  return decimalPlaces === 0 && typeof min === 'number' && typeof max === 'number' ? { min, max } : null;
}

function isRowSequence(field: FieldProfile): boolean {
  const range = getIntegerRange(field);
  if (!range || field.distinctCount < Math.max(field.valueCount, MIN_SEQUENCE_LENGTH)) return false;
  return field.distinctCount / (range.max - range.min + 1) >= MIN_SEQUENCE_DENSITY;
}

function hasCategoryCodes(field: FieldProfile): boolean {
  const range = getIntegerRange(field);
  if (!range || range.min < 0 || range.max > CATEGORY_CODE.maxValue) return false;
  return field.valueCount >= field.distinctCount * CATEGORY_CODE.minRowsPerValue;
}

/** Whether a number's name says that it measures or dates something, so that it is no code. */
export function isNamedLikeQuantity({ name }: { name: string }): boolean {
  const words = splitWords(name);
  const patterns = [
    RATE_WORDS,
    NON_ADDITIVE_WORDS,
    HEADLINE_WORDS,
    ADDITIVE_WORDS,
    UNIT_WORDS,
    UNDESIRABLE_WORDS,
  ];
  return (
    CALENDAR_PART_NAME.test(words) ||
    (!IDENTIFIER_WORDS.test(words) && patterns.some((pattern) => pattern.test(words)))
  );
}

/** Whether a number's name says that it adds up, as revenue or a quantity does. */
export function isNamedLikeAmount({ name }: { name: string }): boolean {
  const words = splitWords(name);
  return (
    !IDENTIFIER_WORDS.test(words) &&
    !COST_CENTER_WORDS.test(words) &&
    (HEADLINE_WORDS.test(words) || ADDITIVE_WORDS.test(words))
  );
}

export function isNamedLikeUndesirable({ name }: { name: string }): boolean {
  return UNDESIRABLE_WORDS.test(splitWords(name));
}

export function hasYearValues(field: FieldProfile): boolean {
  const range = getIntegerRange(field);
  return range !== null && range.min >= YEAR_RANGE.min && range.max <= YEAR_RANGE.max;
}

function getNumberRole(field: FieldProfile): FieldRole {
  const words = splitWords(field.name);
  if (CALENDAR_PART_NAME.test(words)) return 'calendarPart';
  if (IDENTIFIER_WORDS.test(words)) return 'identifier';
  const plainWords = words.replace(QUALIFIED_AMOUNT, ' amount ');
  if (RATE_WORDS.test(plainWords) || NON_ADDITIVE_WORDS.test(plainWords)) return 'nonAdditive';
  if (
    HEADLINE_WORDS.test(plainWords) ||
    ADDITIVE_WORDS.test(plainWords) ||
    field.format?.style === 'currency'
  )
    return 'additive';
  if (hasYearValues(field)) return 'calendarPart';
  if (hasCategoryCodes(field)) return 'category';
  // An average is meaningful for any quantity and a sum is not, so an unknown name is never summed.
  return isRowSequence(field) ? 'identifier' : 'nonAdditive';
}

export function getFieldRole(field: FieldProfile): FieldRole {
  if (field.type === 'number')
    return field.format?.style === 'percent' ? 'nonAdditive' : getNumberRole(field);
  if (field.type === 'date') return 'date';
  const hasRepeats = field.distinctCount < field.valueCount * MAX_CATEGORY_DISTINCT_RATIO;
  return hasRepeats ? 'category' : 'identifier';
}

export function isNamedLikeIdentifier(field: Pick<FieldProfile, 'name'>): boolean {
  return IDENTIFIER_WORDS.test(splitWords(field.name));
}

export function isNamedLikePerson({ name }: { name: string }): boolean {
  const words = splitWords(name);
  return PERSONAL_NAME.test(words) || (PERSON_WORDS.test(words) && !CLASSIFIER_WORDS.test(words));
}

export function isNamedLikeHeadlineMeasure(field: Pick<FieldProfile, 'name'>): boolean {
  return HEADLINE_WORDS.test(splitWords(field.name).replace(QUALIFIED_AMOUNT, ' amount '));
}

/** The format and good direction that a measure has, or that its name states. A currency is never assumed. */
export function inferMeasureOptions(field: FieldProfile): Pick<WidgetOptions, 'format' | 'goodDirection'> {
  const words = splitWords(field.name);
  const [currency] =
    Object.entries(CURRENCY_PATTERNS).find(([, pattern]) => pattern.test(field.name.replace(/_/g, ' '))) ??
    [];
  const isFraction = RATE_WORDS.test(words) && Number(field.min) >= -1 && Number(field.max) <= 1;
  return {
    ...(currency && { format: { style: 'currency', currency } }),
    ...(isFraction && { format: { style: 'percent' } }),
    ...(field.format && { format: field.format }),
    ...(UNDESIRABLE_WORDS.test(words) && { goodDirection: 'down' }),
  };
}
