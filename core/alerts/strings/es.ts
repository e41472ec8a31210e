export const alertWording = {
  rules: {
    above: '{{name}} por encima de {{threshold}}',
    below: '{{name}} por debajo de {{threshold}}',
    'behind-target': '{{name}} no cumple el objetivo',
    unusual: '{{name}} fuera de lo habitual',
  },
  spans: {
    all: 'Todas las fechas',
    day_one: 'Cada día',
    day_other: '{{count}} días móviles',
    week_one: 'Cada semana',
    week_other: '{{count}} semanas móviles',
    month_one: 'Cada mes',
    month_other: '{{count}} meses móviles',
    quarter_one: 'Cada trimestre',
    quarter_other: '{{count}} trimestres móviles',
    year_one: 'Cada año',
    year_other: '{{count}} años móviles',
  },
  soFar: '{{period}} hasta ahora',
  verdicts: {
    threshold: { above: 'Por encima de {{base}}', below: 'Por debajo de {{base}}' },
    target: { above: 'Supera el objetivo de {{base}}', below: 'No llega al objetivo de {{base}}' },
    pace: {
      above: 'Supera lo previsto hasta ahora: {{base}}',
      below: 'No llega a lo previsto hasta ahora: {{base}}',
    },
    usual: {
      above: 'Muy por encima de lo habitual: {{base}}',
      below: 'Muy por debajo de lo habitual: {{base}}',
    },
  },
  notices: {
    refused: 'Se rechazó una carga de «{{name}}»',
    missing: 'Falta una carga de «{{name}}»',
    missingHint: 'No llegó ningún archivo a la hora habitual. Revisa la tarea que lo envía.',
  },
};
