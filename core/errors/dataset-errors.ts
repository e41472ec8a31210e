import type { ErrorTable } from './error-table';

export const DATASET_ERRORS = {
  datasetNotFound: {
    code: 'not-found',
    en: 'This dataset does not exist or has been deleted',
    de: 'Dieser Datensatz existiert nicht oder wurde gelöscht',
    es: 'Este conjunto de datos no existe o se ha eliminado',
  },
  datasetFull: {
    code: 'invalid-argument',
    en: 'A dataset holds at most {{maxRows}} rows. This load would bring it to {{rowCount}}.',
    de: 'Ein Datensatz fasst höchstens {{maxRows}} Zeilen. Mit diesem Ladevorgang wären es {{rowCount}}.',
    es: 'Un conjunto de datos admite como máximo {{maxRows}} filas. Con esta carga tendría {{rowCount}}.',
  },
  datasetChanged: {
    code: 'aborted',
    en: 'The dataset’s fields changed meanwhile. Check the rows against them and try again.',
    de: 'Die Felder des Datensatzes wurden inzwischen geändert. Prüfen Sie die Zeilen und versuchen Sie es erneut.',
    es: 'Los campos del conjunto de datos han cambiado. Revisa las filas y vuelve a intentarlo.',
  },
  datasetTooLargeToEdit: {
    code: 'failed-precondition',
    en: 'The grid holds at most {{maxRows}} rows. Search for the row that you want to correct.',
    de: 'Die Tabelle fasst höchstens {{maxRows}} Zeilen. Suchen Sie nach der Zeile, die Sie korrigieren möchten.',
    es: 'La cuadrícula admite como máximo {{maxRows}} filas. Busca la fila que quieras corregir.',
  },
  datasetNotArchived: {
    code: 'failed-precondition',
    en: 'This dataset is in use again, so it was not deleted for good',
    de: 'Dieser Datensatz wird wieder verwendet und wurde daher nicht endgültig gelöscht',
    es: 'Este conjunto de datos vuelve a estar en uso, así que no se eliminó definitivamente',
  },
  mainDateNotDate: {
    code: 'invalid-argument',
    en: 'The dataset has no date field named “{{field}}”',
    de: 'Der Datensatz hat kein Datumsfeld namens „{{field}}“',
    es: 'El conjunto de datos no tiene ningún campo de fecha llamado «{{field}}»',
  },
  batchIdReused: {
    code: 'already-exists',
    en: 'The batch id “{{batchId}}” was already used for a different load. Use a new batch id.',
    de: 'Die Batch-ID „{{batchId}}“ wurde bereits für einen anderen Ladevorgang verwendet. Verwenden Sie eine neue.',
    es: 'El id de lote «{{batchId}}» ya se usó para otra carga. Usa uno nuevo.',
  },
  emptyReplacement: {
    code: 'invalid-argument',
    en: 'The file has no rows, so the dataset was not replaced',
    de: 'Die Datei enthält keine Zeilen, daher wurde der Datensatz nicht ersetzt',
    es: 'El archivo no tiene filas, así que no se sustituyó el conjunto de datos',
  },
  timeZoneChanged: {
    code: 'aborted',
    en: 'The workspace’s time zone changed during the load. Try again.',
    de: 'Die Zeitzone des Arbeitsbereichs wurde während des Ladens geändert. Versuchen Sie es erneut.',
    es: 'La zona horaria del espacio de trabajo cambió durante la carga. Vuelve a intentarlo.',
  },
  loadNotUndoable: {
    code: 'failed-precondition',
    en: 'This load can no longer be undone, or a newer one has arrived',
    de: 'Dieser Ladevorgang lässt sich nicht mehr rückgängig machen, oder ein neuerer ist hinzugekommen',
    es: 'Esta carga ya no se puede deshacer, o ha llegado otra más reciente',
  },
  loaderKeyInvalid: {
    code: 'unauthenticated',
    en: 'The loader key is missing, revoked or belongs to another dataset',
    de: 'Der Ladeschlüssel fehlt, wurde widerrufen oder gehört zu einem anderen Datensatz',
    es: 'Falta la clave de carga, o está revocada o pertenece a otro conjunto de datos',
  },
  tooManyLoaderKeys: {
    code: 'failed-precondition',
    en: 'A dataset has at most {{maxKeys}} loader keys. Revoke one first.',
    de: 'Ein Datensatz hat höchstens {{maxKeys}} Ladeschlüssel. Widerrufen Sie zuerst einen.',
    es: 'Un conjunto de datos tiene como máximo {{maxKeys}} claves de carga. Revoca una primero.',
  },
  requestTooLarge: {
    code: 'invalid-argument',
    en: 'One request holds at most {{megabytes}} MB. Send the file in parts or as application/gzip.',
    de: 'Eine Anfrage fasst höchstens {{megabytes}} MB. Senden Sie die Datei in Teilen oder als application/gzip.',
    es: 'Una solicitud admite como máximo {{megabytes}} MB. Envía el archivo por partes o como application/gzip.',
  },
  uploadTooLarge: {
    code: 'invalid-argument',
    en: 'The file is larger than {{megabytes}} MB',
    de: 'Die Datei ist größer als {{megabytes}} MB',
    es: 'El archivo supera los {{megabytes}} MB',
  },
  uploadNotFound: {
    code: 'not-found',
    en: 'The upload has expired or was cancelled. Send the file again from the start.',
    de: 'Der Upload ist abgelaufen oder wurde abgebrochen. Senden Sie die Datei erneut von Anfang an.',
    es: 'La subida caducó o se canceló. Vuelve a enviar el archivo desde el principio.',
  },
  uploadIncomplete: {
    code: 'failed-precondition',
    en: 'Part {{part}} of {{partCount}} of the file has not arrived. Send it again.',
    de: 'Teil {{part}} von {{partCount}} der Datei ist nicht angekommen. Senden Sie ihn erneut.',
    es: 'No ha llegado la parte {{part}} de {{partCount}} del archivo. Vuelve a enviarla.',
  },
} satisfies ErrorTable;
