export const alertWording = {
  rules: {
    above: '{{name}} above {{threshold}}',
    below: '{{name}} below {{threshold}}',
    'behind-target': '{{name}} behind target',
    unusual: '{{name}} unusual',
  },
  spans: {
    all: 'All dates',
    day_one: 'Each day',
    day_other: 'Rolling {{count}} days',
    week_one: 'Each week',
    week_other: 'Rolling {{count}} weeks',
    month_one: 'Each month',
    month_other: 'Rolling {{count}} months',
    quarter_one: 'Each quarter',
    quarter_other: 'Rolling {{count}} quarters',
    year_one: 'Each year',
    year_other: 'Rolling {{count}} years',
  },
  soFar: '{{period}} so far',
  verdicts: {
    threshold: { above: 'Above {{base}}', below: 'Below {{base}}' },
    target: { above: 'Over the target of {{base}}', below: 'Short of the target of {{base}}' },
    pace: { above: 'Over the {{base}} planned so far', below: 'Short of the {{base}} due so far' },
    usual: { above: 'Well above the usual {{base}}', below: 'Well below the usual {{base}}' },
  },
  notices: {
    refused: 'A load of “{{name}}” was refused',
    missing: 'A load of “{{name}}” is missing',
    missingHint: 'No file came at the usual time. Check the job that sends it.',
  },
};
