import type { ErrorTable } from './error-table';

/** Raised by the app itself, when no usable answer arrives. */
export const CONNECTION_ERRORS = {
  offline: {
    code: 'unavailable',
    en: 'You are offline. Try again when you are connected.',
    de: 'Sie sind offline. Versuchen Sie es erneut, sobald Sie verbunden sind.',
    es: 'No hay conexión. Vuelve a intentarlo cuando te conectes.',
  },
  cacheExpired: {
    code: 'unavailable',
    en: 'This device has not been online for {{days}} days, so your company’s data was removed from it. Connect to the internet to load it again.',
    de: 'Dieses Gerät war {{days}} Tage nicht online, deshalb wurden die Daten Ihres Unternehmens davon entfernt. Verbinden Sie sich mit dem Internet, um sie wieder zu laden.',
    es: 'Este dispositivo lleva {{days}} días sin conexión, por lo que se han borrado de él los datos de tu empresa. Conéctate a internet para volver a cargarlos.',
  },
  timeout: {
    code: 'unavailable',
    en: 'Taking longer than usual',
    de: 'Es dauert länger als üblich',
    es: 'Está tardando más de lo habitual',
  },
  writeUnconfirmed: {
    code: 'unavailable',
    en: 'The server did not answer. Check whether your change was saved before you try again.',
    de: 'Der Server hat nicht geantwortet. Prüfen Sie vor einem neuen Versuch, ob Ihre Änderung gespeichert wurde.',
    es: 'El servidor no ha respondido. Comprueba si se guardó el cambio antes de volver a intentarlo.',
  },
  accessDenied: {
    code: 'permission-denied',
    en: 'You do not have permission to do this',
    de: 'Dafür fehlt Ihnen die Berechtigung',
    es: 'No tienes permiso para hacer esto',
  },
  definitionMismatch: {
    code: 'aborted',
    en: 'This widget has just been changed',
    de: 'Dieses Widget wurde gerade geändert',
    es: 'Este widget acaba de cambiar',
  },
} satisfies ErrorTable;
