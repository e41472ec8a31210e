import type { ErrorTable } from './error-table';

export const WORKSPACE_ERRORS = {
  inviteNotValid: {
    code: 'not-found',
    en: 'Invite not valid',
    de: 'Einladung ungültig',
    es: 'Invitación no válida',
  },
  memberNotFound: {
    code: 'not-found',
    en: 'This person is no longer a member',
    de: 'Diese Person ist kein Mitglied mehr',
    es: 'Esta persona ya no es miembro',
  },
  lastAdmin: {
    code: 'failed-precondition',
    en: '“{{workspace}}” needs an admin. Make someone else an admin first, or delete the workspace.',
    de: '„{{workspace}}“ braucht einen Admin. Ernennen Sie zuerst einen anderen oder löschen Sie den Arbeitsbereich.',
    es: '«{{workspace}}» necesita un administrador. Nombra antes a otro o elimina el espacio de trabajo.',
  },
  timeZoneFixed: {
    code: 'failed-precondition',
    en: 'The time zone cannot change once the workspace has rows',
    de: 'Die Zeitzone lässt sich nicht mehr ändern, sobald der Arbeitsbereich Zeilen enthält',
    es: 'La zona horaria no se puede cambiar cuando el espacio de trabajo ya tiene filas',
  },
} satisfies ErrorTable;
