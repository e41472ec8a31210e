import type { ErrorTable } from './error-table';

export const COMMON_ERRORS = {
  invalidInput: {
    code: 'invalid-argument',
    en: 'The request is not valid. {{detail}}',
    de: 'Die Anfrage ist ungültig. {{detail}}',
    es: 'La solicitud no es válida. {{detail}}',
  },
  signInRequired: {
    code: 'unauthenticated',
    en: 'Sign in to continue',
    de: 'Melden Sie sich an, um fortzufahren',
    es: 'Inicia sesión para continuar',
  },
  emailNotVerified: {
    code: 'permission-denied',
    en: 'Sign in with a verified e-mail address',
    de: 'Melden Sie sich mit einer bestätigten E-Mail-Adresse an',
    es: 'Inicia sesión con una dirección de correo verificada',
  },
  notMember: {
    code: 'permission-denied',
    en: 'You are not a member of this workspace',
    de: 'Sie sind kein Mitglied dieses Arbeitsbereichs',
    es: 'No eres miembro de este espacio de trabajo',
  },
  roleNotAllowed: {
    code: 'permission-denied',
    en: 'Your role does not allow this',
    de: 'Ihre Rolle erlaubt das nicht',
    es: 'Tu rol no lo permite',
  },
  notOwner: {
    code: 'permission-denied',
    en: 'Only the owner or an admin can change this',
    de: 'Das können nur der Eigentümer und Admins ändern',
    es: 'Solo el propietario o un administrador puede cambiarlo',
  },
  dataSourceRemoved: {
    code: 'not-found',
    en: 'Data source removed',
    de: 'Datenquelle entfernt',
    es: 'Fuente de datos eliminada',
  },
  rateLimited: {
    code: 'resource-exhausted',
    en: 'Too many attempts. Try again in {{minutes}} min.',
    de: 'Zu viele Versuche. Versuchen Sie es in {{minutes}} Min. erneut.',
    es: 'Demasiados intentos. Vuelve a intentarlo en {{minutes}} min.',
  },
  responseTooLarge: {
    code: 'resource-exhausted',
    en: 'These rows hold too much text to load at once (over {{megabytes}} MB).',
    de: 'Diese Zeilen enthalten zu viel Text, um sie auf einmal zu laden (über {{megabytes}} MB).',
    es: 'Estas filas tienen demasiado texto para cargarlas de una vez (más de {{megabytes}} MB).',
  },
  serverBusy: {
    code: 'unavailable',
    en: 'The server is busy. Try again in a moment.',
    de: 'Der Server ist ausgelastet. Versuchen Sie es gleich noch einmal.',
    es: 'El servidor está ocupado. Vuelve a intentarlo en un momento.',
  },
  serverFault: {
    code: 'internal',
    en: 'Something went wrong. Try again.',
    de: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
    es: 'Algo ha fallado. Vuelve a intentarlo.',
  },
} satisfies ErrorTable;
