import type { ErrorTable } from './error-table';

export const DASHBOARD_ERRORS = {
  dashboardDeleted: {
    code: 'not-found',
    en: 'This dashboard has been deleted',
    de: 'Dieses Dashboard wurde gelöscht',
    es: 'Este panel se ha eliminado',
  },
  dashboardConflict: {
    code: 'aborted',
    en: 'Someone else saved this dashboard while you were editing',
    de: 'Jemand anderes hat dieses Dashboard gespeichert, während Sie es bearbeitet haben',
    es: 'Otra persona guardó este panel mientras lo editabas',
  },
  dashboardStateChanged: {
    code: 'aborted',
    en: 'The status of this dashboard has changed. Check it, then save again.',
    de: 'Der Status dieses Dashboards hat sich geändert. Prüfen Sie ihn und speichern Sie erneut.',
    es: 'El estado de este panel ha cambiado. Revísalo y vuelve a guardar.',
  },
  appOutdated: {
    code: 'failed-precondition',
    en: 'This dashboard was saved with a newer version. Update the app to edit, copy or publish it.',
    de: 'Dieses Dashboard wurde mit einer neueren Version gespeichert. Aktualisieren Sie die App, um es zu bearbeiten, zu kopieren oder zu veröffentlichen.',
    es: 'Este panel se guardó con una versión más reciente. Actualiza la aplicación para editarlo, copiarlo o publicarlo.',
  },
  tooManyWidgets: {
    code: 'invalid-argument',
    en: 'A dashboard holds at most {{limit}} widgets',
    de: 'Ein Dashboard enthält höchstens {{limit}} Widgets',
    es: 'Un panel admite como máximo {{limit}} widgets',
  },
  tooManyDashboards: {
    code: 'resource-exhausted',
    en: 'A workspace holds at most {{limit}} dashboards, including those deleted in the last {{days}} days',
    de: 'Ein Arbeitsbereich enthält höchstens {{limit}} Dashboards, einschließlich der in den letzten {{days}} Tagen gelöschten',
    es: 'Un espacio de trabajo admite como máximo {{limit}} paneles, incluidos los eliminados en los últimos {{days}} días',
  },
  imageStorageFull: {
    code: 'resource-exhausted',
    en: 'A workspace holds at most {{megabytes}} MB of pictures. Remove some first.',
    de: 'Ein Arbeitsbereich enthält höchstens {{megabytes}} MB an Bildern. Entfernen Sie zuerst einige.',
    es: 'Un espacio de trabajo admite como máximo {{megabytes}} MB de imágenes. Quita antes algunas.',
  },
  imageTooLarge: {
    code: 'invalid-argument',
    en: 'This picture is too large. Crop it or choose another.',
    de: 'Dieses Bild ist zu groß. Schneiden Sie es zu oder wählen Sie ein anderes.',
    es: 'Esta imagen es demasiado grande. Recórtala o elige otra.',
  },
  imageUnreadable: {
    code: 'invalid-argument',
    en: 'This picture could not be read. Choose another.',
    de: 'Dieses Bild konnte nicht gelesen werden. Wählen Sie ein anderes.',
    es: 'No se pudo leer esta imagen. Elige otra.',
  },
  imageNotFound: {
    code: 'not-found',
    en: 'This image is no longer available',
    de: 'Dieses Bild ist nicht mehr verfügbar',
    es: 'Esta imagen ya no está disponible',
  },
} satisfies ErrorTable;
