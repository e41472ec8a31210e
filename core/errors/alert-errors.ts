import type { ErrorTable } from './error-table';

export const ALERT_ERRORS = {
  alertNotFound: {
    code: 'not-found',
    en: 'This alert was deleted.',
    de: 'Dieser Alarm wurde gelöscht.',
    es: 'Esta alerta se eliminó.',
  },
  alertLimit: {
    code: 'resource-exhausted',
    en: 'You can have {{limit}} alerts in a workspace. Delete one first.',
    de: 'Sie können je Arbeitsbereich höchstens {{limit}} Alarme haben. Löschen Sie zuerst einen.',
    es: 'Puedes tener hasta {{limit}} alertas en un espacio de trabajo. Elimina una primero.',
  },
  alertUnsupported: {
    code: 'invalid-argument',
    en: 'An alert needs a KPI or a line over time.',
    de: 'Ein Alarm braucht eine Kennzahl oder ein Liniendiagramm mit Zeitachse.',
    es: 'Una alerta necesita un KPI o un gráfico de líneas por fecha.',
  },
  alertNeedsDate: {
    code: 'failed-precondition',
    en: 'This widget has no date that you can filter by.',
    de: 'Dieses Widget hat kein Datum, nach dem Sie filtern können.',
    es: 'Este widget no tiene ninguna fecha por la que puedas filtrar.',
  },
  alertSpanTooShort: {
    code: 'failed-precondition',
    en: 'The data has no periods this short. Choose a longer one.',
    de: 'Die Daten haben keine so kurzen Zeiträume. Wählen Sie einen längeren.',
    es: 'Los datos no tienen periodos tan cortos. Elige uno más largo.',
  },
  alertMovingRange: {
    code: 'failed-precondition',
    en: 'An alert cannot follow the moving date range on “{{field}}”.',
    de: 'Ein Alarm kann dem mitlaufenden Zeitraum von „{{field}}“ nicht folgen.',
    es: 'Una alerta no puede seguir el intervalo móvil de «{{field}}».',
  },
  alertFilterNotApplied: {
    code: 'failed-precondition',
    en: 'One of the alert’s filters does not apply: its field was deleted, changed or closed to you.',
    de: 'Ein Filter des Alarms greift nicht: Sein Feld wurde gelöscht, geändert oder für Sie gesperrt.',
    es: 'Un filtro de la alerta no se aplica: su campo se eliminó, cambió o ya no está disponible para ti.',
  },
  alertFiltersTooLarge: {
    code: 'invalid-argument',
    en: 'These are too many filter values for an alert. Choose fewer.',
    de: 'Das sind zu viele Filterwerte für einen Alarm. Wählen Sie weniger.',
    es: 'Son demasiados valores de filtro para una alerta. Elige menos.',
  },
  alertNeedsTarget: {
    code: 'failed-precondition',
    en: 'No target applies to these rows and periods.',
    de: 'Für diese Zeilen und Zeiträume gilt kein Ziel.',
    es: 'Ningún objetivo se aplica a estas filas y periodos.',
  },
  alertNeedsSeries: {
    code: 'failed-precondition',
    en: 'With these filters and periods there is no history that shows what is usual.',
    de: 'Mit diesen Filtern und Zeiträumen gibt es keinen Verlauf, der zeigt, was üblich ist.',
    es: 'Con estos filtros y periodos no hay un historial que muestre lo habitual.',
  },
  alertWidgetChanged: {
    code: 'failed-precondition',
    en: 'The widget now shows another number. Delete this alert and create a new one.',
    de: 'Das Widget zeigt jetzt eine andere Zahl. Löschen Sie diesen Alarm und erstellen Sie einen neuen.',
    es: 'El widget muestra ahora otra cifra. Elimina esta alerta y crea una nueva.',
  },
} satisfies ErrorTable;
