export const findings = {
  extreme: { down: 'El valor más bajo en {{span}}.', up: 'El valor más alto en {{span}}.' },
  span: {
    day: '{{periodCount}} días',
    week: '{{periodCount}} semanas',
    month: '{{periodCount}} meses',
    quarter: '{{periodCount}} trimestres',
    year: '{{periodCount}} años',
  },
  unusual: {
    down: 'Muy por debajo de lo habitual ({{usual}}).',
    up: 'Muy por encima de lo habitual ({{usual}}).',
  },
  turn: { down: 'Baja {{since}}.', up: 'Sube {{since}}.' },
  step: { down: 'En un nivel más bajo {{since}}.', up: 'En un nivel más alto {{since}}.' },
  since: { week: 'desde la semana del {{period}}', period: 'desde {{period}}' },
  missed: { budget: 'El presupuesto era de {{target}}.', target: 'El objetivo era de {{target}}.' },
  atRisk: {
    budget: 'En riesgo: el presupuesto hasta ahora es de {{target}}.',
    target: 'En riesgo: el objetivo hasta ahora es de {{target}}.',
  },
  gap: {
    budget: { down: '{{gap}} bajo el presupuesto', up: '{{gap}} sobre el presupuesto' },
    target: { down: '{{gap}} bajo el objetivo', up: '{{gap}} sobre el objetivo' },
  },
  base: { range: 'frente a {{range}}', usual: 'frente a lo habitual' },
  cause: {
    group: '{{label}} ({{field}})',
    blank: 'Vacío',
    share: {
      down: '{{group}} supone el {{share}} de la caída.',
      up: '{{group}} supone el {{share}} de la subida.',
    },
    whole: { down: '{{group}} explica toda la caída.', up: '{{group}} explica toda la subida.' },
    gap: { down: '{{group}} queda {{amount}} por debajo.', up: '{{group}} queda {{amount}} por encima.' },
  },
  related: 'También se ve en {{names}}',
  relatedAndMore: 'También se ve en {{names}} y {{otherCount}} más',
  overdue: {
    period: 'última carga',
    age_one: 'hace {{count}} día',
    age_other: 'hace {{count}} días',
    warning: 'con retraso',
    rhythm_one: 'Suelen llegar datos nuevos a diario.',
    rhythm_other: 'Suelen llegar datos nuevos cada {{count}} días.',
    others_one: 'También afecta a {{count}} panel más',
    others_other: 'También afecta a {{count}} paneles más',
  },
};
