import type { ErrorTable } from './error-table';

export const QUERY_ERRORS = {
  widgetNotFound: {
    code: 'not-found',
    en: 'This widget no longer exists',
    de: 'Dieses Widget existiert nicht mehr',
    es: 'Este widget ya no existe',
  },
  dashboardNotReadable: {
    code: 'permission-denied',
    en: 'This dashboard is not published to you',
    de: 'Dieses Dashboard ist nicht für Sie veröffentlicht',
    es: 'Este panel no está publicado para ti',
  },
  widgetHasNoDataset: {
    code: 'invalid-argument',
    en: 'This widget has no dataset',
    de: 'Dieses Widget hat keinen Datensatz',
    es: 'Este widget no tiene conjunto de datos',
  },
  fieldNotFound: {
    code: 'invalid-argument',
    en: 'The dataset has no field named “{{field}}”',
    de: 'Der Datensatz hat kein Feld namens „{{field}}“',
    es: 'El conjunto de datos no tiene ningún campo llamado «{{field}}»',
  },
  fieldNotOpen: {
    code: 'permission-denied',
    en: '“{{field}}” is not available on this dashboard',
    de: '„{{field}}“ ist auf diesem Dashboard nicht verfügbar',
    es: '«{{field}}» no está disponible en este panel',
  },
  dimensionMissing: {
    code: 'invalid-argument',
    en: 'Choose a dimension to group by',
    de: 'Wählen Sie eine Dimension zum Gruppieren',
    es: 'Elige una dimensión por la que agrupar',
  },
  measureMissing: {
    code: 'invalid-argument',
    en: 'Choose a measure. Only count works without one.',
    de: 'Wählen Sie eine Messgröße. Nur die Anzahl kommt ohne aus.',
    es: 'Elige una medida. Solo el recuento funciona sin ella.',
  },
  measureNotNumeric: {
    code: 'invalid-argument',
    en: 'A measure must be a number field, except with count. “{{field}}” is not one.',
    de: 'Eine Messgröße muss ein Zahlenfeld sein, außer bei der Anzahl. „{{field}}“ ist keines.',
    es: 'Una medida debe ser un campo numérico, salvo con el recuento. «{{field}}» no lo es.',
  },
  denominatorMissing: {
    code: 'invalid-argument',
    en: 'Choose the field that the ratio divides by',
    de: 'Wählen Sie das Feld, durch das geteilt wird',
    es: 'Elige el campo por el que se divide',
  },
  columnsMissing: {
    code: 'invalid-argument',
    en: 'Choose at least one column for the table',
    de: 'Wählen Sie mindestens eine Spalte für die Tabelle',
    es: 'Elige al menos una columna para la tabla',
  },
  dateFieldNotDate: {
    code: 'invalid-argument',
    en: '“{{field}}” is not a date field',
    de: '„{{field}}“ ist kein Datumsfeld',
    es: '«{{field}}» no es un campo de fecha',
  },
  localFilterNotApplicable: {
    code: 'invalid-argument',
    en: 'This widget’s filter on “{{field}}” does not fit the dataset’s fields',
    de: 'Der Filter dieses Widgets auf „{{field}}“ passt nicht zu den Feldern des Datensatzes',
    es: 'El filtro de este widget sobre «{{field}}» no encaja con los campos del conjunto de datos',
  },
  formulaNeedsAggregate: {
    code: 'invalid-argument',
    en: 'Say how to combine the rows of {{text}}, for example sum({{text}}) or distinct({{text}}).',
    de: 'Geben Sie an, wie die Zeilen von {{text}} zusammengefasst werden, etwa sum({{text}}) oder distinct({{text}}).',
    es: 'Indica cómo combinar las filas de {{text}}, por ejemplo sum({{text}}) o distinct({{text}}).',
  },
  formulaNestedAggregate: {
    code: 'invalid-argument',
    en: '“{{name}}” combines many rows, but this part of the formula is about a single row.',
    de: '„{{name}}“ fasst viele Zeilen zusammen, aber dieser Teil der Formel gilt für eine einzelne Zeile.',
    es: '«{{name}}» combina muchas filas, pero esta parte de la fórmula se refiere a una sola fila.',
  },
  formulaNotNumeric: {
    code: 'invalid-argument',
    en: 'A metric must give a number, not a text or a date.',
    de: 'Eine Metrik muss eine Zahl ergeben, keinen Text und kein Datum.',
    es: 'Una métrica debe dar un número, no un texto ni una fecha.',
  },
  formulaNeedsDateField: {
    code: 'invalid-argument',
    en: '“closing” needs a date field, and this dataset has none.',
    de: '„closing“ braucht ein Datumsfeld, und dieser Datensatz hat keines.',
    es: '«closing» necesita un campo de fecha y este conjunto de datos no tiene ninguno.',
  },
  formulaTooManyAggregates: {
    code: 'invalid-argument',
    en: 'A metric can use functions such as sum and count at most {{limit}} times.',
    de: 'Eine Metrik darf Funktionen wie sum und count höchstens {{limit}}-mal verwenden.',
    es: 'Una métrica puede usar funciones como sum y count como máximo {{limit}} veces.',
  },
  metricHasTooManyGroups: {
    code: 'invalid-argument',
    en: 'There are too many groups for this metric. Group by a field with fewer values, or simplify the metric.',
    de: 'Für diese Metrik gibt es zu viele Gruppen. Gruppieren Sie nach einem Feld mit weniger Werten oder vereinfachen Sie die Metrik.',
    es: 'Hay demasiados grupos para esta métrica. Agrupa por un campo con menos valores o simplifica la métrica.',
  },
  resultOutOfRange: {
    code: 'failed-precondition',
    en: 'The result is too large to show as a number',
    de: 'Das Ergebnis ist zu groß, um es als Zahl anzuzeigen',
    es: 'El resultado es demasiado grande para mostrarlo como número',
  },
} satisfies ErrorTable;
