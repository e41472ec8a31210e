import type { ErrorTable } from './error-table';

export const LOAD_ERRORS = {
  loadOverlaps: {
    code: 'invalid-argument',
    en: 'The file repeats rows or days that the dataset already holds. Load it with overlap=skip to leave out the stored rows, with overlap=keep to add them again, or with mode=upsert or mode=replace-dates.',
    de: 'Die Datei wiederholt Zeilen oder Tage, die der Datensatz schon enthält. Laden Sie sie mit overlap=skip ohne diese Zeilen, mit overlap=keep samt diesen Zeilen oder mit mode=upsert oder mode=replace-dates.',
    es: 'El archivo repite filas o días que el conjunto de datos ya tiene. Cárgalo con overlap=skip para omitir esas filas, con overlap=keep para añadirlas de nuevo, o con mode=upsert o mode=replace-dates.',
  },
  loadHasCorrections: {
    code: 'invalid-argument',
    en: 'Some rows have the {{field}} of a stored row but other values, and would count twice. Update by key or replace these dates.',
    de: 'Einige Zeilen gleichen in {{field}} einer vorhandenen Zeile, haben aber andere Werte und würden doppelt zählen. Aktualisieren Sie nach Schlüssel oder ersetzen Sie den Zeitraum.',
    es: 'Algunas filas coinciden en {{field}} con una fila existente, pero tienen otros valores y contarían dos veces. Actualiza por clave o sustituye estas fechas.',
  },
  keyRequired: {
    code: 'failed-precondition',
    en: 'Rows can be updated by key only once the dataset has a key',
    de: 'Zeilen lassen sich erst nach Schlüssel aktualisieren, wenn der Datensatz einen Schlüssel hat',
    es: 'Solo se pueden actualizar filas por clave cuando el conjunto de datos tiene una clave',
  },
  keyRepeated: {
    code: 'invalid-argument',
    en: 'Rows {{row}} and {{otherRow}} both have “{{value}}” as {{fields}}. A key must differ in every row.',
    de: 'Die Zeilen {{row}} und {{otherRow}} haben beide „{{value}}“ als {{fields}}. Ein Schlüssel muss in jeder Zeile anders sein.',
    es: 'Las filas {{row}} y {{otherRow}} tienen «{{value}}» como {{fields}}. La clave debe ser distinta en cada fila.',
  },
  keyBlank: {
    code: 'invalid-argument',
    en: 'Row {{row}} has no value for {{fields}}. A key must be filled in every row.',
    de: 'Zeile {{row}} hat keinen Wert für {{fields}}. Ein Schlüssel muss in jeder Zeile ausgefüllt sein.',
    es: 'La fila {{row}} no tiene valor en {{fields}}. La clave debe tener valor en todas las filas.',
  },
  keyTaken: {
    code: 'invalid-argument',
    en: 'The dataset already has a row with “{{value}}” as {{fields}}',
    de: 'Der Datensatz hat schon eine Zeile mit „{{value}}“ als {{fields}}',
    es: 'El conjunto de datos ya tiene una fila con «{{value}}» como {{fields}}',
  },
  keyFieldCalculated: {
    code: 'invalid-argument',
    en: '“{{field}}” is calculated, so it cannot be part of a key',
    de: '„{{field}}“ wird berechnet und kann daher nicht Teil eines Schlüssels sein',
    es: '«{{field}}» es un campo calculado, así que no puede formar parte de una clave',
  },
  undoBreaksKey: {
    code: 'failed-precondition',
    en: 'This would bring back rows whose key is blank or repeated. Remove the key first.',
    de: 'Dadurch kämen Zeilen zurück, deren Schlüssel leer ist oder sich wiederholt. Entfernen Sie zuerst den Schlüssel.',
    es: 'Se recuperarían filas con la clave vacía o repetida. Quita primero la clave.',
  },
  mainDateRequired: {
    code: 'failed-precondition',
    en: 'Dates can be replaced only if the dataset has a main date that is not calculated',
    de: 'Ein Zeitraum lässt sich nur ersetzen, wenn der Datensatz ein Hauptdatum hat, das nicht berechnet wird',
    es: 'Solo se pueden sustituir fechas si el conjunto de datos tiene una fecha principal que no sea calculada',
  },
  loadHasNoDates: {
    code: 'invalid-argument',
    en: '“{{field}}” is blank in every row of the file, so there are no dates to replace',
    de: '„{{field}}“ ist in jeder Zeile der Datei leer, daher gibt es keinen Zeitraum zu ersetzen',
    es: '«{{field}}» está vacío en todas las filas del archivo, así que no hay fechas que sustituir',
  },
  rowChanged: {
    code: 'aborted',
    en: 'Row {{row}} was changed or deleted while you were editing it',
    de: 'Zeile {{row}} wurde geändert oder gelöscht, während Sie sie bearbeitet haben',
    es: 'La fila {{row}} se modificó o se eliminó mientras la editabas',
  },
  datasetTooLarge: {
    code: 'invalid-argument',
    en: 'A dataset holds at most {{maxMegabytes}} MB. This load would bring it to {{megabytes}} MB.',
    de: 'Ein Datensatz fasst höchstens {{maxMegabytes}} MB. Mit diesem Ladevorgang wären es {{megabytes}} MB.',
    es: 'Un conjunto de datos admite como máximo {{maxMegabytes}} MB. Con esta carga tendría {{megabytes}} MB.',
  },
  workspaceFull: {
    code: 'failed-precondition',
    en: 'A workspace holds at most {{gigabytes}} GB of data. Delete a dataset for good to make room.',
    de: 'Ein Arbeitsbereich fasst höchstens {{gigabytes}} GB an Daten. Löschen Sie einen Datensatz endgültig, um Platz zu schaffen.',
    es: 'Un espacio de trabajo admite como máximo {{gigabytes}} GB de datos. Elimina definitivamente un conjunto de datos para hacer sitio.',
  },
  tooManyDatasets: {
    code: 'failed-precondition',
    en: 'A workspace has at most {{limit}} datasets, recently deleted ones included. Delete one for good first.',
    de: 'Ein Arbeitsbereich hat höchstens {{limit}} Datensätze, kürzlich gelöschte mitgezählt. Löschen Sie zuerst einen endgültig.',
    es: 'Un espacio de trabajo tiene como máximo {{limit}} conjuntos de datos, incluidos los recién eliminados. Elimina primero uno definitivamente.',
  },
  tooManyUploads: {
    code: 'resource-exhausted',
    en: 'This workspace has uploaded {{gigabytes}} GB of files within {{hours}} hours. Try again later.',
    de: 'Dieser Arbeitsbereich hat innerhalb von {{hours}} Stunden {{gigabytes}} GB an Dateien hochgeladen. Versuchen Sie es später erneut.',
    es: 'Este espacio de trabajo ha subido {{gigabytes}} GB de archivos en {{hours}} horas. Inténtalo más tarde.',
  },
} satisfies ErrorTable;
