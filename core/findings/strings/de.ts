export const findings = {
  extreme: { down: 'Tiefster Wert seit {{span}}.', up: 'Höchster Wert seit {{span}}.' },
  span: {
    day: '{{periodCount}} Tagen',
    week: '{{periodCount}} Wochen',
    month: '{{periodCount}} Monaten',
    quarter: '{{periodCount}} Quartalen',
    year: '{{periodCount}} Jahren',
  },
  unusual: {
    down: 'Deutlich unter dem üblichen Wert ({{usual}}).',
    up: 'Deutlich über dem üblichen Wert ({{usual}}).',
  },
  turn: { down: 'Ist {{since}} gesunken.', up: 'Ist {{since}} gestiegen.' },
  step: { down: 'Liegt {{since}} niedriger.', up: 'Liegt {{since}} höher.' },
  since: { week: 'seit der Woche vom {{period}}', period: 'seit {{period}}' },
  missed: { budget: 'Im Budget waren {{target}} geplant.', target: 'Als Ziel waren {{target}} gesetzt.' },
  atRisk: {
    budget: 'Gefährdet: Das Budget sieht bisher {{target}} vor.',
    target: 'Gefährdet: Das Ziel sieht bisher {{target}} vor.',
  },
  gap: {
    budget: { down: '{{gap}} unter Budget', up: '{{gap}} über Budget' },
    target: { down: '{{gap}} unter Ziel', up: '{{gap}} über Ziel' },
  },
  base: { range: 'ggü. {{range}}', usual: 'ggü. dem üblichen Wert' },
  cause: {
    group: '{{label}} ({{field}})',
    blank: 'Leer',
    share: {
      down: '{{group}} macht {{share}} des Rückgangs aus.',
      up: '{{group}} macht {{share}} des Anstiegs aus.',
    },
    whole: { down: '{{group}} erklärt den ganzen Rückgang.', up: '{{group}} erklärt den ganzen Anstieg.' },
    gap: { down: '{{group}} liegt {{amount}} darunter.', up: '{{group}} liegt {{amount}} darüber.' },
  },
  related: 'Zeigt sich auch bei {{names}}',
  relatedAndMore: 'Zeigt sich auch bei {{names}} und {{otherCount}} weiteren',
  overdue: {
    period: 'zuletzt geladen',
    age_one: 'vor {{count}} Tag',
    age_other: 'vor {{count}} Tagen',
    warning: 'überfällig',
    rhythm_one: 'Neue Daten kommen sonst täglich.',
    rhythm_other: 'Neue Daten kommen sonst alle {{count}} Tage.',
    others_one: 'Betrifft auch {{count}} weiteres Dashboard',
    others_other: 'Betrifft auch {{count}} weitere Dashboards',
  },
};
