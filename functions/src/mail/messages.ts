import type { Language } from '@core/common/languages';

const en = {
  titles: { daily: 'Your daily numbers', weekly: 'Your weekly numbers', monthly: 'Your monthly numbers' },
  findings: 'Needs a look',
  open: 'Open in Tallgrass',
  figuresHidden: 'Your admin keeps figures out of mail. Open the app to see them.',
  causeHidden: 'The reason is in the app, under Alerts and mail.',
  figureFailed: 'This number cannot be shown. The dashboard says why.',
  noRows: 'No rows match these filters',
  formatOmitted: (count: number) => `More favourites in the app: ${count}`,
  formatAlertTitle: (name: string) => `Alert: ${name}`,
  formatPausedTitle: (name: string) => `Alert paused: ${name}`,
  pausedHint: 'It resumes by itself if the cause goes away.',
  reasons: {
    favorites: 'You subscribed to your favourites in Tallgrass.',
    alert: 'You created this alert in Tallgrass.',
    loads: 'You are responsible for this dataset in Tallgrass.',
  },
  stopLabels: { favorites: 'Unsubscribe', alert: 'Delete this alert', loads: 'Stop mail about loads' },
  stopQuestions: {
    favorites: 'You will no longer get your favourites by mail.',
    alert: 'The alert and its history will be deleted.',
    loads: 'Refused and missing loads will only be listed in the app.',
  },
  stopped: 'This mail is stopped',
  settingsHint: 'You can change what you get in the app, under Alerts and mail.',
  openHint: 'This works on a phone or tablet that has the Tallgrass app.',
  openApp: 'Open the app',
  invalidLink: 'This link is no longer valid',
};
export type MailMessages = typeof en;

const de: MailMessages = {
  titles: {
    daily: 'Ihre Zahlen des Tages',
    weekly: 'Ihre Zahlen der Woche',
    monthly: 'Ihre Zahlen des Monats',
  },
  findings: 'Einen Blick wert',
  open: 'In Tallgrass öffnen',
  figuresHidden: 'Ihr Admin hält Zahlen aus E-Mails heraus. Sie sehen sie in der App.',
  causeHidden: 'Der Grund steht in der App unter „Alarme und E-Mail“.',
  figureFailed: 'Diese Zahl lässt sich nicht anzeigen. Das Dashboard nennt den Grund.',
  noRows: 'Keine Zeilen passen zu diesen Filtern',
  formatOmitted: (count) => `Weitere Favoriten in der App: ${count}`,
  formatAlertTitle: (name) => `Alarm: ${name}`,
  formatPausedTitle: (name) => `Alarm pausiert: ${name}`,
  pausedHint: 'Er läuft von selbst weiter, wenn die Ursache entfällt.',
  reasons: {
    favorites: 'Sie haben Ihre Favoriten in Tallgrass abonniert.',
    alert: 'Sie haben diesen Alarm in Tallgrass erstellt.',
    loads: 'Sie sind in Tallgrass für diesen Datensatz verantwortlich.',
  },
  stopLabels: {
    favorites: 'Abbestellen',
    alert: 'Diesen Alarm löschen',
    loads: 'E-Mails zu Ladevorgängen abbestellen',
  },
  stopQuestions: {
    favorites: 'Sie erhalten Ihre Favoriten dann nicht mehr per E-Mail.',
    alert: 'Der Alarm und sein Verlauf werden gelöscht.',
    loads: 'Abgelehnte und fehlende Ladevorgänge stehen dann nur noch in der App.',
  },
  stopped: 'Diese E-Mail ist abbestellt',
  settingsHint: 'Was Sie erhalten, ändern Sie in der App unter „Alarme und E-Mail“.',
  openHint: 'Das funktioniert auf einem Smartphone oder Tablet mit der Tallgrass-App.',
  openApp: 'App öffnen',
  invalidLink: 'Dieser Link ist nicht mehr gültig',
};

const es: MailMessages = {
  titles: { daily: 'Tus cifras del día', weekly: 'Tus cifras de la semana', monthly: 'Tus cifras del mes' },
  findings: 'Merece un vistazo',
  open: 'Abrir en Tallgrass',
  figuresHidden: 'Tu administrador no permite cifras en el correo. Abre la app para verlas.',
  causeHidden: 'El motivo está en la app, en «Alertas y correo».',
  figureFailed: 'Esta cifra no se puede mostrar. El panel indica el motivo.',
  noRows: 'Ninguna fila coincide con estos filtros',
  formatOmitted: (count) => `Más favoritos en la app: ${count}`,
  formatAlertTitle: (name) => `Alerta: ${name}`,
  formatPausedTitle: (name) => `Alerta en pausa: ${name}`,
  pausedHint: 'Se reanuda sola si desaparece la causa.',
  reasons: {
    favorites: 'Te suscribiste a tus favoritos en Tallgrass.',
    alert: 'Creaste esta alerta en Tallgrass.',
    loads: 'Eres responsable de este conjunto de datos en Tallgrass.',
  },
  stopLabels: {
    favorites: 'Cancelar la suscripción',
    alert: 'Eliminar esta alerta',
    loads: 'No recibir correos sobre cargas',
  },
  stopQuestions: {
    favorites: 'Dejarás de recibir tus favoritos por correo.',
    alert: 'Se eliminarán la alerta y su historial.',
    loads: 'Las cargas rechazadas y las que falten solo aparecerán en la app.',
  },
  stopped: 'Ya no recibirás este correo',
  settingsHint: 'Puedes cambiar lo que recibes en la app, en «Alertas y correo».',
  openHint: 'Funciona en un teléfono o una tableta con la app de Tallgrass.',
  openApp: 'Abrir la app',
  invalidLink: 'Este enlace ya no es válido',
};

export const MAIL_MESSAGES: Record<Language, MailMessages> = { en, de, es };
