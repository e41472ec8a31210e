export const alertWording = {
  rules: {
    above: '{{name}} über {{threshold}}',
    below: '{{name}} unter {{threshold}}',
    'behind-target': '{{name}} verfehlt das Ziel',
    unusual: '{{name}} ungewöhnlich',
  },
  spans: {
    all: 'Gesamter Zeitraum',
    day_one: 'Je Tag',
    day_other: 'Gleitend {{count}} Tage',
    week_one: 'Je Woche',
    week_other: 'Gleitend {{count}} Wochen',
    month_one: 'Je Monat',
    month_other: 'Gleitend {{count}} Monate',
    quarter_one: 'Je Quartal',
    quarter_other: 'Gleitend {{count}} Quartale',
    year_one: 'Je Jahr',
    year_other: 'Gleitend {{count}} Jahre',
  },
  soFar: '{{period}} bisher',
  verdicts: {
    threshold: { above: 'Über {{base}}', below: 'Unter {{base}}' },
    target: { above: 'Über dem Ziel von {{base}}', below: 'Unter dem Ziel von {{base}}' },
    pace: { above: 'Über den bisher geplanten {{base}}', below: 'Unter den bisher fälligen {{base}}' },
    usual: { above: 'Deutlich über den üblichen {{base}}', below: 'Deutlich unter den üblichen {{base}}' },
  },
  notices: {
    refused: 'Ein Ladevorgang für „{{name}}“ wurde abgelehnt',
    missing: 'Ein Ladevorgang für „{{name}}“ fehlt',
    missingHint: 'Zur üblichen Zeit kam keine Datei. Prüfen Sie den Job, der sie sendet.',
  },
};
