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
    en: 'The dataset changed while you were editing. Open its rows again to see the changes.',
    de: 'Der Datensatz wurde inzwischen geändert. Öffnen Sie die Zeilen erneut, um die Änderungen zu sehen.',
    es: 'El conjunto de datos cambió mientras lo editabas. Vuelve a abrir sus filas para ver los cambios.',
  },
  datasetTooLargeToEdit: {
    code: 'failed-precondition',
    en: 'Only datasets of up to {{maxRows}} rows can be edited here. Replace the rows with a file instead.',
    de: 'Hier lassen sich nur Datensätze mit bis zu {{maxRows}} Zeilen bearbeiten. Ersetzen Sie die Zeilen durch eine Datei.',
    es: 'Aquí solo se pueden editar conjuntos de hasta {{maxRows}} filas. Sustituye las filas con un archivo.',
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
    en: 'Only the latest load can be undone',
    de: 'Nur der letzte Ladevorgang lässt sich rückgängig machen',
    es: 'Solo se puede deshacer la última carga',
  },
  loaderKeyInvalid: {
    code: 'unauthenticated',
    en: 'The loader key is missing, revoked or belongs to another dataset',
    de: 'Der Ladeschlüssel fehlt, wurde widerrufen oder gehört zu einem anderen Datensatz',
    es: 'La clave de carga falta, está revocada o pertenece a otro conjunto de datos',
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
