export const proposals = {
  fromFile: 'Mit einer Datei beginnen',
  title: 'Vorgeschlagene Metriken',
  description: 'Fügen Sie sie dem Datensatz hinzu, dann verwendet dieses Dashboard sie.',
  add: 'Hinzufügen',
  dismiss: 'Nicht jetzt',
  distinct: 'Verschiedene Werte von {{field}}',
  closing: '{{field}} am letzten Stichtag des Zeitraums',
  metrics: {
    revenue: 'Umsatz',
    margin: 'Marge',
    orders: 'Bestellungen',
    averageOrder: 'Ø Bestellwert',
    customers: 'Kunden',
  },
};
