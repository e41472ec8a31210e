import type { ErrorTable } from './error-table';

export const METRIC_ERRORS = {
  metricNotFound: {
    code: 'invalid-argument',
    en: 'The dataset has no metric named “{{metric}}”',
    de: 'Der Datensatz hat keine Metrik namens „{{metric}}“',
    es: 'El conjunto de datos no tiene ninguna métrica llamada «{{metric}}»',
  },
  metricNameTaken: {
    code: 'already-exists',
    en: 'The dataset already has a metric “{{metric}}”.',
    de: 'Der Datensatz hat bereits eine Metrik „{{metric}}“.',
    es: 'El conjunto de datos ya tiene una métrica «{{metric}}».',
  },
  metricLimit: {
    code: 'invalid-argument',
    en: 'A dataset has at most {{limit}} metrics.',
    de: 'Ein Datensatz hat höchstens {{limit}} Metriken.',
    es: 'Un conjunto de datos tiene como máximo {{limit}} métricas.',
  },
  metricInUse: {
    code: 'failed-precondition',
    en: 'This would break the metric “{{metric}}”. Change that one first.',
    de: 'Die Metrik „{{metric}}“ würde nicht mehr funktionieren. Ändern Sie diese zuerst.',
    es: 'La métrica «{{metric}}» dejaría de funcionar. Cámbiala primero.',
  },
  formulaUnknownMetric: {
    code: 'invalid-argument',
    en: 'There is no metric or field {{text}}.',
    de: 'Es gibt keine Metrik und kein Feld {{text}}.',
    es: 'No hay ninguna métrica ni ningún campo {{text}}.',
  },
  formulaCycle: {
    code: 'invalid-argument',
    en: 'A metric cannot depend on itself: {{path}}',
    de: 'Eine Metrik kann nicht von sich selbst abhängen: {{path}}',
    es: 'Una métrica no puede depender de sí misma: {{path}}',
  },
  formulaBrokenMetric: {
    code: 'invalid-argument',
    en: 'The metric “{{metric}}” no longer fits the dataset’s fields.',
    de: 'Die Metrik „{{metric}}“ passt nicht mehr zu den Feldern des Datensatzes.',
    es: 'La métrica «{{metric}}» ya no encaja con los campos del conjunto de datos.',
  },
  formulaTooManyMetrics: {
    code: 'invalid-argument',
    en: 'A metric can use other metrics at most {{limit}} times, counting those that they use.',
    de: 'Eine Metrik darf andere Metriken höchstens {{limit}}-mal verwenden, auch indirekt.',
    es: 'Una métrica puede usar otras métricas como máximo {{limit}} veces, contando las que estas usan.',
  },
  budgetNotFound: {
    code: 'not-found',
    en: 'The budget must be a dataset of this workspace.',
    de: 'Das Budget muss ein Datensatz dieses Arbeitsbereichs sein.',
    es: 'El presupuesto debe ser un conjunto de datos de este espacio de trabajo.',
  },
  budgetUsesTarget: {
    code: 'invalid-argument',
    en: 'A budget’s formula cannot use another budget or a target per period.',
    de: 'Die Formel eines Budgets darf kein weiteres Budget und kein Ziel pro Zeitraum verwenden.',
    es: 'La fórmula de un presupuesto no puede usar otro presupuesto ni un objetivo por periodo.',
  },
  budgetTooLarge: {
    code: 'invalid-argument',
    en: 'The target has too many groups or periods for this view. Group by fewer fields, or choose fewer dates.',
    de: 'Das Ziel hat für diese Ansicht zu viele Gruppen oder Zeiträume. Gruppieren Sie nach weniger Feldern oder wählen Sie einen kürzeren Zeitraum.',
    es: 'El objetivo tiene demasiados grupos o periodos para esta vista. Agrupa por menos campos o elige menos fechas.',
  },
  targetNeedsDateField: {
    code: 'invalid-argument',
    en: 'A target per period needs a date field, and this dataset has none.',
    de: 'Ein Ziel pro Zeitraum braucht ein Datumsfeld, und dieser Datensatz hat keines.',
    es: 'Un objetivo por periodo necesita un campo de fecha y este conjunto de datos no tiene ninguno.',
  },
  targetNeedsTotal: {
    code: 'invalid-argument',
    en: 'A rate or an average does not add up over periods. Give it a level as its target.',
    de: 'Eine Quote oder ein Durchschnitt summiert sich nicht über Zeiträume. Geben Sie als Ziel ein Niveau an.',
    es: 'Una tasa o un promedio no se suma entre periodos. Asígnale un nivel como objetivo.',
  },
} satisfies ErrorTable;
