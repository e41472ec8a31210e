// What a field stands for in a business, as far as its name tells, in English, German and Spanish.
import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { getFieldRole, splitWords } from '@core/datasets/field-roles';

const IDENTIFIER_SUFFIX = ' ?(id|no|nr|num|number|nummer|code|ref|key)';
const IDENTIFIER_PREFIX = '((id|no|n|num|numero|codigo)( de)? )?';

/** Each matches a whole name, apart from a currency at its end. */
const NAME_PATTERNS = {
  revenue: `((net|total|line|order|invoice|daily|weekly|monthly) ?)*(revenues?|sales?|turnover)( ?(amount|value|total))?|(netto|gesamt)?(umsatz|erlos)|ventas?|ingresos?`,
  amount: `((net|total|grand|line|order|invoice|purchase|deal|close|contract|transaction) ?)*(total|amount)|(total|ext|extended|line|order|deal|close|contract) ?(price|value|spent)|(netto|gesamt|rechnungs)?betrag|gesamtpreis|(importe|monto)( total| neto)?`,
  price: `((unit|item|product|sales?|selling|net) ?)?price( ?(each|per unit))?|(einzel|stuck|verkaufs|netto)?preis|precio( unitario| de venta)?`,
  quantity: `((order|transaction|sales?) ?)?(quantity|qty)( ?(ordered|sold))?|(units|items)( ?sold)?|\\w*menge|stuck(zahl)?|anzahl|cantidad|unidades( vendidas)?`,
  discount: `discount( (rate|percent|pct))?|rabatt(satz)?|descuento`,
  profit: `((gross|net|total) ?)?profits?|gross (margin|income)|\\w*gewinn|deckungsbeitrag|beneficios?|ganancias?`,
  cost: `(total ?)?costs?|cogs|cost of (goods( sold)?|sales)|(gesamt)?kosten|wareneinsatz|cost[eo]s?( total)?`,
  unitCost: `unit ?cost|cost ?(price|per unit)|stuckkosten|einkaufspreis|cost[eo] unitario`,
  order: `(sales ?)?(order|ord|invoice|transaction|receipt)(${IDENTIFIER_SUFFIX})?|(auftrags?|bestell(ung)?|rechnungs?|beleg)(${IDENTIFIER_SUFFIX})?|${IDENTIFIER_PREFIX}(pedido|orden|factura)`,
  /** A row's position within its order. */
  lineNumber: `((sales ?)?order|invoice)? ?line( ?item)?(${IDENTIFIER_SUFFIX})?|pos(itions?)?(${IDENTIFIER_SUFFIX})?|${IDENTIFIER_PREFIX}linea`,
  customer: `(customer|client|cust|kunden?)(${IDENTIFIER_SUFFIX}| ?name)?|${IDENTIFIER_PREFIX}cliente`,
  /** A level that each date restates, so that it does not add up over time. */
  stock: `((closing|ending|total) ?)?(stock|inventory|head ?count)( ?(value|level|quantity|qty|units))?|(\\w+ )?on ?hand( \\w+)?|(closing|ending) ?(balance|cash)|(lager|end)?bestand(swert)?|existencias|inventario|saldo final`,
  snapshot: `((snapshot|report|reporting|as of|stock|inventory) ?)?(date|month|week|period)( ?(start|end|ending))?|stichtag|datum|monat|fecha|mes`,
  expense: `.*(expense|ausgabe|spesen|gasto).*`,
  /** What a business review is commonly broken down by. */
  segment: `.*(region|category|segment|channel|department|stage|store|branch|product( ?line| type)?|brand|supplier|plan|country|campaign|kategorie|kanal|abteilung|filiale|produkt|categoria|canal|departamento|tienda|producto|pais)( name| id)?`,
  /** It restates the date, and so has a single group within a period. */
  period: `((fiscal|calendar|order) )?(year|quarter|month|period|jahr|quartal|monat|ano|trimestre|mes)( (name|month|year|quarter))?`,
  /** The date of a person or thing that lasts, not that of an event. */
  origin: `.*(birth|dob|hire|join|start date|sign ?up|release|founded|geburt|eintritt|nacimiento|contratacion).*`,
};
type FieldMeaning = keyof typeof NAME_PATTERNS;

/** Fewer fields may start with the same word by chance. */
const MIN_PREFIXED_FIELD_COUNT = 3;

export function hasMeaning({ name }: { name: string }, meaning: FieldMeaning): boolean {
  return new RegExp(`^(${NAME_PATTERNS[meaning]})(( in)? (usd|eur|gbp|chf|cad|aud|mxn|inr))?$`).test(
    splitWords(name),
  );
}

/** The word with which a database export starts all names, as in `sls_sales` and `sls_cust_id`. Empty if there is none. */
function findSharedPrefix(fields: readonly FieldProfile[]): string {
  const [prefix = '', otherPrefix] = new Set(fields.map(({ name }) => splitWords(name).split(' ')[0]));
  return otherPrefix === undefined && fields.length >= MIN_PREFIXED_FIELD_COUNT ? prefix : '';
}

/** `fields` must be all those of the dataset. */
export function findFieldMeaning(
  fields: readonly FieldProfile[],
  meaning: FieldMeaning,
  isEligible: (field: FieldProfile) => boolean = ({ type }) => type === 'number',
): FieldProfile | undefined {
  const prefixLength = findSharedPrefix(fields).length;
  return fields
    .filter((field) => !field.isHidden && field.valueCount > 0 && isEligible(field))
    .find(
      (field) =>
        hasMeaning(field, meaning) ||
        hasMeaning({ name: splitWords(field.name).slice(prefixLength) }, meaning),
    );
}

/** The name or number of each row's order or customer. */
export function findIdentifierField(
  fields: readonly FieldProfile[],
  meaning: 'order' | 'customer',
): FieldProfile | undefined {
  return findFieldMeaning(
    fields,
    meaning,
    ({ type, decimalPlaces }) => type !== 'date' && decimalPlaces === 0,
  );
}

/** The field that holds each row's revenue. One that is named so goes before a plain "Total" or "Amount". */
export function findRevenueField(fields: readonly FieldProfile[]): FieldProfile | undefined {
  const isAmount = (field: FieldProfile) => !field.isLookedUp && getFieldRole(field) === 'additive';
  return findFieldMeaning(fields, 'revenue', isAmount) ?? findFieldMeaning(fields, 'amount', isAmount);
}

/** A plain "Cost" is that of one unit if it has no more different values than the price. */
export function findUnitCostField(fields: readonly FieldProfile[]): FieldProfile | undefined {
  const [cost, price] = [findFieldMeaning(fields, 'cost'), findFieldMeaning(fields, 'price')];
  const isPerUnit =
    cost && price && cost.distinctCount <= price.distinctCount && cost.distinctCount < cost.valueCount / 2;
  return findFieldMeaning(fields, 'unitCost') ?? (isPerUnit ? cost : undefined);
}
