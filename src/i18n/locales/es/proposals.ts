export const proposals = {
  fromFile: 'Empezar con un archivo',
  title: 'Métricas sugeridas',
  description: 'Añádelas al conjunto de datos y este panel las usará.',
  add: 'Añadir métricas',
  dismiss: 'Ahora no',
  distinct: 'Valores distintos de {{field}}',
  closing: '{{field}} en la última fecha del periodo',
  metrics: {
    revenue: 'Ingresos',
    margin: 'Margen',
    orders: 'Pedidos',
    averageOrder: 'Pedido medio',
    customers: 'Clientes',
  },
};
