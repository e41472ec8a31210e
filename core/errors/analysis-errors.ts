import type { ErrorTable } from './error-table';

/** A `formula…` error also has the parameters `start` and `end`: the character range of the mistake. */
export const ANALYSIS_ERRORS = {
  formulaIncomplete: {
    code: 'invalid-argument',
    en: 'The formula is incomplete. A value, a bracket or a quotation mark is missing.',
    de: 'Die Formel ist unvollständig. Es fehlt ein Wert, eine Klammer oder ein Anführungszeichen.',
    es: 'La fórmula está incompleta. Falta un valor, un paréntesis o unas comillas.',
  },
  formulaUnexpected: {
    code: 'invalid-argument',
    en: '“{{text}}” is not expected here.',
    de: '„{{text}}“ passt nicht an diese Stelle.',
    es: 'No se esperaba «{{text}}» aquí.',
  },
  formulaUnknownField: {
    code: 'invalid-argument',
    en: 'There is no field {{text}} that this formula can use.',
    de: 'Es gibt kein Feld {{text}}, das diese Formel verwenden kann.',
    es: 'No hay ningún campo {{text}} que esta fórmula pueda usar.',
  },
  formulaBareWord: {
    code: 'invalid-argument',
    en: 'Write a field as [{{text}}] and text as "{{text}}".',
    de: 'Schreiben Sie ein Feld als [{{text}}] und Text als "{{text}}".',
    es: 'Escribe un campo como [{{text}}] y un texto como "{{text}}".',
  },
  formulaUnknownFunction: {
    code: 'invalid-argument',
    en: 'There is no function “{{name}}”. Use one of: {{functions}}.',
    de: 'Es gibt keine Funktion „{{name}}“. Möglich sind: {{functions}}.',
    es: 'No existe la función «{{name}}». Usa una de estas: {{functions}}.',
  },
  formulaWrongOperands: {
    code: 'invalid-argument',
    en: '“{{name}}” does not work with these values. Example: {{example}}',
    de: '„{{name}}“ funktioniert mit diesen Werten nicht. Beispiel: {{example}}',
    es: '«{{name}}» no funciona con estos valores. Ejemplo: {{example}}',
  },
  formulaTooDeep: {
    code: 'invalid-argument',
    en: 'A formula can be nested at most {{limit}} levels deep.',
    de: 'Eine Formel darf höchstens {{limit}} Ebenen tief verschachtelt sein.',
    es: 'Una fórmula admite como máximo {{limit}} niveles de anidación.',
  },
  calculatedTextTooLarge: {
    code: 'invalid-argument',
    en: 'The formula produces too much text on these rows. Shorten the text first, with left().',
    de: 'Die Formel erzeugt mit diesen Zeilen zu viel Text. Kürzen Sie den Text zuerst mit left().',
    es: 'La fórmula genera demasiado texto con estas filas. Acorta primero el texto con left().',
  },
  queryTooLarge: {
    code: 'invalid-argument',
    en: 'These fields hold too much text to use together. Filter or group by fewer long text fields.',
    de: 'Diese Felder enthalten zusammen zu viel Text. Filtern oder gruppieren Sie nach weniger Feldern mit langem Text.',
    es: 'Estos campos contienen demasiado texto para usarlos juntos. Filtra o agrupa por menos campos de texto largo.',
  },
  fieldNameTaken: {
    code: 'already-exists',
    en: 'The dataset already has a field “{{field}}”.',
    de: 'Der Datensatz hat bereits ein Feld „{{field}}“.',
    es: 'El conjunto de datos ya tiene un campo «{{field}}».',
  },
  calculatedFieldLimit: {
    code: 'invalid-argument',
    en: 'A dataset has at most {{fieldLimit}} fields, of which {{limit}} can be calculated.',
    de: 'Ein Datensatz hat höchstens {{fieldLimit}} Felder, davon {{limit}} berechnete.',
    es: 'Un conjunto de datos tiene como máximo {{fieldLimit}} campos, de los cuales {{limit}} pueden ser calculados.',
  },
  calculatedFieldInUse: {
    code: 'failed-precondition',
    en: 'This would break the calculated field “{{field}}”. Change that one first.',
    de: 'Das berechnete Feld „{{field}}“ würde nicht mehr funktionieren. Ändern Sie es zuerst.',
    es: 'El campo calculado «{{field}}» dejaría de funcionar. Cámbialo primero.',
  },
  changeNeedsDateField: {
    code: 'failed-precondition',
    en: 'Comparing periods needs a date field that you can filter by.',
    de: 'Für den Vergleich von Zeiträumen ist ein Datumsfeld nötig, nach dem Sie filtern können.',
    es: 'Para comparar periodos hace falta un campo de fecha por el que puedas filtrar.',
  },
  changeNeedsBase: {
    code: 'failed-precondition',
    en: 'There is no earlier period to compare these dates with. Choose another period.',
    de: 'Zu diesem Zeitraum gibt es keinen früheren zum Vergleich. Wählen Sie einen anderen.',
    es: 'No hay un periodo anterior con el que comparar estas fechas. Elige otro periodo.',
  },
  changeOutsideWidget: {
    code: 'permission-denied',
    en: 'One of these periods is outside the dates that this widget covers.',
    de: 'Einer dieser Zeiträume liegt außerhalb des Datumsbereichs, den dieses Widget abdeckt.',
    es: 'Uno de estos periodos queda fuera de las fechas que abarca este widget.',
  },
} satisfies ErrorTable;
