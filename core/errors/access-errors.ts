import type { ErrorTable } from './error-table';

export const ACCESS_ERRORS = {
  groupNotFound: {
    code: 'not-found',
    en: 'A group you chose no longer exists',
    de: 'Eine gewählte Gruppe existiert nicht mehr',
    es: 'Uno de los grupos elegidos ya no existe',
  },
  groupLimit: {
    code: 'resource-exhausted',
    en: 'A workspace has at most {{limit}} groups. Delete one first.',
    de: 'Ein Arbeitsbereich hat höchstens {{limit}} Gruppen. Löschen Sie zuerst eine.',
    es: 'Un espacio de trabajo admite como máximo {{limit}} grupos. Elimina antes uno.',
  },
  ruleNotApplicable: {
    code: 'invalid-argument',
    en: 'The rule on “{{field}}” does not fit the dataset’s fields',
    de: 'Die Regel für „{{field}}“ passt nicht zu den Feldern des Datensatzes',
    es: 'La regla sobre «{{field}}» no encaja con los campos del conjunto de datos',
  },
  rulesTooLarge: {
    code: 'invalid-argument',
    en: 'These rules list too many values. Filter by a field with fewer, such as a region.',
    de: 'Diese Regeln enthalten zu viele Werte. Filtern Sie nach einem Feld mit weniger Werten, etwa einer Region.',
    es: 'Estas reglas contienen demasiados valores. Filtra por un campo con menos, como una región.',
  },
  viewAsNeedsAdmin: {
    code: 'failed-precondition',
    en: 'These rows depend on the member’s e-mail address, so only an admin can view them as this member',
    de: 'Diese Zeilen hängen von der E-Mail-Adresse des Mitglieds ab. Nur ein Admin kann sie als dieses Mitglied ansehen.',
    es: 'Estas filas dependen del correo del miembro, así que solo un administrador puede verlas como ese miembro',
  },
} satisfies ErrorTable;
