import type { ErrorTable } from './error-table';

export const WORKSPACE_ERRORS = {
  inviteNotValid: {
    code: 'not-found',
    en: 'Invite not valid',
    de: 'Einladung ungültig',
    es: 'Invitación no válida',
  },
  tooManyInvites: {
    code: 'resource-exhausted',
    en: 'A workspace has at most {{limit}} open invites. Revoke one first.',
    de: 'Ein Arbeitsbereich hat höchstens {{limit}} offene Einladungen. Widerrufen Sie zuerst eine.',
    es: 'Un espacio de trabajo admite como máximo {{limit}} invitaciones abiertas. Revoca antes una.',
  },
  tooManyWorkspaces: {
    code: 'resource-exhausted',
    en: 'You can create at most {{limit}} workspaces. Delete one first.',
    de: 'Sie können höchstens {{limit}} Arbeitsbereiche erstellen. Löschen Sie zuerst einen.',
    es: 'Puedes crear como máximo {{limit}} espacios de trabajo. Elimina antes uno.',
  },
  workspaceCreationNotAllowed: {
    code: 'permission-denied',
    en: 'This e-mail address cannot create a workspace. Sign in with your work address, or join with an invite code.',
    de: 'Mit dieser E-Mail-Adresse lässt sich kein Arbeitsbereich erstellen. Melden Sie sich mit Ihrer Firmenadresse an oder treten Sie mit einem Einladungscode bei.',
    es: 'Esta dirección no puede crear espacios de trabajo. Inicia sesión con tu correo del trabajo o únete con un código de invitación.',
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
    en: 'The time zone cannot change once the workspace has rows, even in a recently deleted dataset',
    de: 'Die Zeitzone lässt sich nicht mehr ändern, sobald der Arbeitsbereich Zeilen enthält, auch in einem kürzlich gelöschten Datensatz',
    es: 'La zona horaria no se puede cambiar cuando el espacio de trabajo ya tiene filas, aunque sea en un conjunto de datos eliminado recientemente',
  },
} satisfies ErrorTable;
