import type { ValueFormat } from '@core/widgets/widgets';

import type { WidgetInput } from '../client/session';

interface SampleDashboard {
  title: string;
  /** Without `datasetId`, which is known only after the load. */
  widgets: WidgetInput[];
}

const DOLLARS: ValueFormat = { style: 'currency', currency: 'USD', decimals: 0 };

const REVENUE = { measure: 'Amount', aggregation: 'sum', options: { format: DOLLARS } } as const;
const REVENUE_WITH_BUDGET = { options: { metric: 'Revenue' } };
const MARGIN = { options: { metric: 'Margin' } };
const ON_TIME_RATE = { options: { metric: 'On time' } };
const DELIVERY_DAYS = {
  measure: 'Delivery days',
  aggregation: 'avg',
  options: { format: { style: 'number', decimals: 1 }, goodDirection: 'down' },
} as const;
const SHIPPED_ONLY: Partial<WidgetInput> = {
  localFilters: [{ field: 'Carrier', type: 'text', op: 'in', values: [null], exclude: true }],
};

/** In portal order. */
export const ORDER_DASHBOARDS: SampleDashboard[] = [
  {
    title: 'Revenue overview',
    widgets: [
      { ...REVENUE_WITH_BUDGET, type: 'kpi', title: 'Revenue' },
      { type: 'kpi', options: { metric: 'Average order' } },
      { ...REVENUE_WITH_BUDGET, type: 'line', title: 'Revenue trend', dimension: 'Order date' },
      { ...REVENUE_WITH_BUDGET, type: 'bar', title: 'Revenue by region', dimension: 'Region' },
      {
        ...REVENUE,
        type: 'line',
        title: 'Regional trends',
        dimension: 'Order date',
        options: { format: DOLLARS, splitBy: 'Region' },
      },
      {
        type: 'table',
        title: 'Largest orders',
        options: {
          columns: ['Product', 'Amount', 'Order date', 'Region', 'Channel'],
          rowSort: { field: 'Amount', direction: 'desc' },
        },
      },
    ],
  },
  {
    title: 'Product mix',
    widgets: [
      { ...REVENUE, type: 'bar', title: 'Revenue by category', dimension: 'Category' },
      { ...MARGIN, type: 'kpi', title: 'Margin' },
      { type: 'kpi', title: 'Units sold', measure: 'Quantity', aggregation: 'sum' },
      {
        ...REVENUE,
        type: 'bar',
        title: 'Top products',
        dimension: 'Product',
        options: { format: DOLLARS, topCount: 7 },
      },
      {
        ...REVENUE,
        type: 'bar',
        title: 'Channel mix',
        dimension: 'Category',
        options: { format: DOLLARS, splitBy: 'Channel' },
      },
      { ...MARGIN, type: 'bar', title: 'Margin by category', dimension: 'Category' },
    ],
  },
  {
    title: 'Delivery times',
    widgets: [
      {
        ...ON_TIME_RATE,
        type: 'line',
        title: 'On time',
        dimension: 'Order date',
      },
      { ...DELIVERY_DAYS, type: 'kpi', title: 'Days to deliver' },
      { type: 'kpi', title: 'Shipments', measure: 'Delivery days', aggregation: 'count' },
      { ...ON_TIME_RATE, ...SHIPPED_ONLY, type: 'bar', title: 'On time by carrier', dimension: 'Carrier' },
      {
        ...DELIVERY_DAYS,
        ...SHIPPED_ONLY,
        type: 'line',
        title: 'Days by carrier',
        dimension: 'Order date',
        options: { ...DELIVERY_DAYS.options, splitBy: 'Carrier' },
      },
    ],
  },
];

/** On the orders, with the fields that they look up in Products. */
export const SUPPLIER_DASHBOARD: SampleDashboard = {
  title: 'Suppliers',
  widgets: [
    { ...REVENUE, type: 'bar', title: 'Revenue by supplier', dimension: 'Supplier' },
    { ...REVENUE, type: 'bar', title: 'Revenue by price range', dimension: 'Price range' },
    { ...MARGIN, type: 'bar', title: 'Margin by supplier', dimension: 'Supplier' },
  ],
};

export const STOCK_DASHBOARD: SampleDashboard = {
  title: 'Stock on hand',
  widgets: [
    {
      type: 'bar',
      title: 'Units by warehouse',
      dimension: 'Warehouse',
      measure: 'Units',
      aggregation: 'sum',
    },
    { type: 'kpi', title: 'Units', measure: 'Units', aggregation: 'sum' },
    {
      type: 'kpi',
      title: 'Stock value',
      measure: 'Stock value',
      aggregation: 'sum',
      options: { format: DOLLARS },
    },
    {
      type: 'table',
      title: 'Lowest stock',
      options: { columns: ['Product', 'Units', 'Warehouse'], rowSort: { field: 'Units', direction: 'asc' } },
    },
  ],
};

export function bindDataset({ title, widgets }: SampleDashboard, datasetId: string): SampleDashboard {
  return { title, widgets: widgets.map((widget) => ({ ...widget, datasetId })) };
}
