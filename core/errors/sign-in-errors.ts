import type { ErrorTable } from './error-table';

export const SIGN_IN_ERRORS = {
  signInLinkInvalid: {
    code: 'invalid-argument',
    en: 'This sign-in link is not valid. Go back to the app and try again.',
    de: 'Dieser Anmeldelink ist ungültig. Kehren Sie zur App zurück und versuchen Sie es erneut.',
    es: 'Este enlace de acceso no es válido. Vuelve a la aplicación e inténtalo de nuevo.',
  },
  signInEmailInvalid: {
    code: 'invalid-argument',
    en: 'Enter an e-mail address such as name@company.com',
    de: 'Geben Sie eine E-Mail-Adresse wie name@firma.de ein',
    es: 'Escribe una dirección de correo como nombre@empresa.es',
  },
  signInMailFailed: {
    code: 'unavailable',
    en: 'We could not send the code. Check the address and try again.',
    de: 'Der Code konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
    es: 'No hemos podido enviar el código. Revisa la dirección e inténtalo de nuevo.',
  },
  signInCodeIncorrect: {
    code: 'permission-denied',
    en: 'That code is not correct. Enter the digits from the latest e-mail.',
    de: 'Der Code stimmt nicht. Geben Sie die Ziffern aus der neuesten E-Mail ein.',
    es: 'El código no es correcto. Escribe los dígitos del último correo.',
  },
  signInCodeExpired: {
    code: 'permission-denied',
    en: 'That code is no longer valid. Send a new code.',
    de: 'Der Code ist nicht mehr gültig. Fordern Sie einen neuen an.',
    es: 'El código ya no es válido. Pide uno nuevo.',
  },
  signInTicketInvalid: {
    code: 'permission-denied',
    en: 'Sign-in failed, try again',
    de: 'Anmeldung fehlgeschlagen, versuchen Sie es erneut',
    es: 'No se pudo iniciar sesión, inténtalo de nuevo',
  },
} satisfies ErrorTable;
