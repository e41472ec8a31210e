import type { ValueFormat } from '@core/datasets/value-format';

export const PERCENT_UNIT = '%';

const CURRENCY =
  /[A-Z]{0,2}\p{Sc}|(?<!\p{L})(?:USD|EUR|GBP|CHF|JPY|CNY|INR|CAD|AUD|NZD|MXN|BRL|SEK|NOK|DKK|PLN|CZK|HUF|RON|ZAR|HKD|SGD|AED|BGN|CLP|EGP|IDR|ILS|ISK|KRW|MYR|NGN|RUB|THB|TRY|TWD|UAH|VND|kr\.?|Rp|Rs\.?|zł|Kč)(?!\p{L})/u;

/** As English locales write them, so that a widget shows the sign that the file had. */
const CODES_BY_SIGN: Partial<Record<string, string>> = {
  $: 'USD',
  US$: 'USD',
  C$: 'CAD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  NZ$: 'NZD',
  MX$: 'MXN',
  HK$: 'HKD',
  S$: 'SGD',
  R$: 'BRL',
  '€': 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  'JP¥': 'JPY',
  'CN¥': 'CNY',
  '₹': 'INR',
  '₩': 'KRW',
  '₺': 'TRY',
  '₽': 'RUB',
  '₪': 'ILS',
  '₱': 'PHP',
  Rp: 'IDR',
  zł: 'PLN',
  Kč: 'CZK',
};

/** The first currency in `text`. `code` is its ISO 4217 code, or its sign if that stands for several. */
export function findCurrency(text: string): { sign: string; code: string } | undefined {
  const sign = CURRENCY.exec(text)?.[0];
  return sign === undefined ? undefined : { sign, code: CODES_BY_SIGN[sign] ?? sign.replace('.', '') };
}

export function getUnitFormat(unit: string): ValueFormat | undefined {
  if (unit === PERCENT_UNIT) return { style: 'percent' };
  return /^[A-Z]{3}$/.test(unit) ? { style: 'currency', currency: unit } : undefined;
}
