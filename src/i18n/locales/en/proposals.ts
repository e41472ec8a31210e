export const proposals = {
  fromFile: 'Start from a file',
  title: 'Suggested metrics',
  description: 'Add them to the dataset, and this dashboard will use them.',
  add: 'Add metrics',
  dismiss: 'Not now',
  distinct: 'Different values of {{field}}',
  closing: '{{field}} on the last date of the period',
  metrics: {
    revenue: 'Revenue',
    margin: 'Margin',
    orders: 'Orders',
    averageOrder: 'Average order',
    customers: 'Customers',
  },
};
