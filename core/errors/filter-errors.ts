import type { ErrorTable } from './error-table';

export const FILTER_ERRORS = {
  fieldNotFilterable: {
    code: 'invalid-argument',
    en: 'There is no text field “{{field}}” that you can filter by',
    de: 'Es gibt kein Textfeld „{{field}}“, nach dem Sie filtern können',
    es: 'No hay ningún campo de texto «{{field}}» por el que puedas filtrar',
  },
  windowNeedsDate: {
    code: 'invalid-argument',
    en: 'This widget covers a range of dates, but its dataset has no date field',
    de: 'Dieses Widget umfasst einen Zeitraum, aber sein Datensatz hat kein Datumsfeld',
    es: 'Este widget abarca un intervalo de fechas, pero su conjunto de datos no tiene ningún campo de fecha',
  },
  tooManyBookmarks: {
    code: 'resource-exhausted',
    en: 'You have {{limit}} bookmarks on this dashboard, which is the limit. Delete one first.',
    de: 'Sie haben die Höchstzahl von {{limit}} Lesezeichen für dieses Dashboard erreicht. Löschen Sie zuerst eines.',
    es: 'Ya tienes el máximo de {{limit}} marcadores en este panel. Elimina uno primero.',
  },
  bookmarkNotFound: {
    code: 'not-found',
    en: 'This bookmark was deleted',
    de: 'Dieses Lesezeichen wurde gelöscht',
    es: 'Este marcador se ha eliminado',
  },
} satisfies ErrorTable;
