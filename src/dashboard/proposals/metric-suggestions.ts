import type { TFunction } from 'i18next';

import type { FieldProfile } from '@core/dashboards/viewer-fields';
import { getFieldRole, inferMeasureOptions } from '@core/datasets/field-roles';
import { findField } from '@core/datasets/fields';
import { formatFieldReference } from '@core/datasets/formulas';
import type { ValueFormat } from '@core/datasets/value-format';
import type { NamedMetric } from '@core/metrics/metrics';

import {
  findFieldMeaning,
  findIdentifierField,
  findRevenueField,
  findUnitCostField,
  hasMeaning,
} from './field-meanings';

export type MetricOutline = Pick<NamedMetric, 'name' | 'formula' | 'format' | 'isAdditive'>;

export interface MetricSuggestion extends MetricOutline {
  /** The formula in words. */
  description: string;
}

type Fields = readonly FieldProfile[];
type Total = Pick<MetricSuggestion, 'formula' | 'description' | 'format'>;

/** Units and their value. */
const MAX_STOCK_COUNT = 2;
const MARGIN_FORMAT: ValueFormat = { style: 'percent', decimals: 1 };

function isFraction({ min, max }: FieldProfile): boolean {
  return Number(min) >= -1 && Number(max) < 1;
}

function mayBeQuantity(field: FieldProfile): boolean {
  return field.decimalPlaces === 0 && getFieldRole(field) === 'additive';
}

/** The sum of the product of `factors`, less the fraction `discount`. */
function createTotal(factors: [FieldProfile, ...FieldProfile[]], discount?: FieldProfile): Total {
  const references = factors.map(({ name }) => formatFieldReference(name));
  const names = factors.map(({ name }) => name);
  if (discount) {
    const reference = formatFieldReference(discount.name);
    // A blank would blank the row's whole product.
    references.push(
      `(1 - ${discount.blankCount > 0 ? `if(isblank(${reference}), 0, ${reference})` : reference})`,
    );
    names.push(`(1 − ${discount.name})`);
  }
  return {
    formula: `sum(${references.join(' * ')})`,
    description: names.join(' × '),
    format: inferMeasureOptions(factors[0]).format ?? null,
  };
}

/** Without a quantity, a dated row with an order or a customer is the sale of one unit. A price list has neither. */
function findCalculatedRevenue(fields: Fields): Total | undefined {
  const [price, quantity, discount] = (['price', 'quantity', 'discount'] as const).map((meaning) =>
    findFieldMeaning(fields, meaning),
  );
  const fraction = discount && isFraction(discount) ? discount : undefined;
  if (price && quantity) return createTotal([price, quantity], fraction);
  const isSale =
    fields.some(({ type }) => type === 'date') &&
    (findIdentifierField(fields, 'order') ?? findIdentifierField(fields, 'customer'));
  return price && isSale && !fields.some(mayBeQuantity) ? createTotal([price], fraction) : undefined;
}

/** A stock is read on the last date of a period. Its sum would count the same goods once for each date. */
function suggestClosingStocks(fields: Fields, t: TFunction<'proposals'>): MetricSuggestion[] {
  const date = fields.find(({ type }) => type === 'date');
  if (!date || date.distinctCount < 2 || !hasMeaning(date, 'snapshot')) return [];
  return fields
    .filter(
      (field) =>
        field.type === 'number' && !field.isHidden && !field.isLookedUp && hasMeaning(field, 'stock'),
    )
    .slice(0, MAX_STOCK_COUNT)
    .map((field) => {
      const { formula, format } = createTotal([field]);
      return {
        name: field.name,
        formula: `closing(${formula})`,
        description: t('closing', { field: field.name }),
        format,
        isAdditive: false,
      };
    });
}

function findProfit(fields: Fields, revenue: Total): Omit<Total, 'format'> | undefined {
  const isAmount = (field: FieldProfile) =>
    field.type === 'number' && !field.isLookedUp && !isFraction(field);
  const profit = findFieldMeaning(fields, 'profit', isAmount);
  if (profit) return createTotal([profit]);
  const [unitCost, quantity] = [findUnitCostField(fields), findFieldMeaning(fields, 'quantity')];
  // Where revenue is price times quantity, a plain "Cost" may be that of one unit or of all.
  const costField = findRevenueField(fields) && findFieldMeaning(fields, 'cost', isAmount);
  const cost =
    unitCost && quantity ? createTotal([unitCost, quantity]) : costField && createTotal([costField]);
  return (
    cost && {
      formula: `(${revenue.formula} - ${cost.formula})`,
      description: `(${revenue.description} − ${cost.description})`,
    }
  );
}

/** The metrics of a sales review that `fields` allow and `metrics` lack. None refers to another, so any can be left out. */
export function suggestMetrics(
  fields: Fields,
  metrics: readonly MetricOutline[],
  t: TFunction<'proposals'>,
): MetricSuggestion[] {
  const countValues = ({ name }: FieldProfile): Total => ({
    formula: `distinct(${formatFieldReference(name)})`,
    description: t('distinct', { field: name }),
    format: null,
  });
  const divideTotals = (
    dividend: Omit<Total, 'format'>,
    divisor: Omit<Total, 'format'>,
    format: Total['format'],
  ): Total => ({
    formula: `${dividend.formula} / ${divisor.formula}`,
    description: `${dividend.description} ÷ ${divisor.description}`,
    format,
  });

  const revenueField = findRevenueField(fields);
  const calculatedRevenue = revenueField ? undefined : findCalculatedRevenue(fields);
  const revenue = revenueField
    ? createTotal([revenueField])
    : calculatedRevenue && { ...calculatedRevenue, description: t('metrics.revenue') };
  const profit = revenue && findProfit(fields, revenue);
  // The invoices in a list of expenses are no orders.
  const listsExpenses =
    fields.some((field) => field.type !== 'number' && hasMeaning(field, 'expense')) ||
    (!revenue && findFieldMeaning(fields, 'cost'));
  const order = listsExpenses ? undefined : findIdentifierField(fields, 'order');
  const customer = findIdentifierField(fields, 'customer');
  const candidates = [
    ['revenue', calculatedRevenue],
    ['margin', revenue && profit && divideTotals(profit, revenue, MARGIN_FORMAT)],
    ['orders', order && countValues(order)],
    [
      'averageOrder',
      revenue &&
        order &&
        divideTotals(revenue, { ...countValues(order), description: t('metrics.orders') }, revenue.format),
    ],
    ['customers', customer && countValues(customer)],
  ] as const;

  return candidates
    .flatMap(([key, total]): MetricSuggestion | [] =>
      total ? { ...total, name: t(`metrics.${key}`), isAdditive: key === 'revenue' } : [],
    )
    .concat(suggestClosingStocks(fields, t))
    .filter(
      ({ name, formula }) =>
        !findField(metrics, name) && !metrics.some((metric) => metric.formula === formula),
    );
}
