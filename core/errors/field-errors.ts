import type { ErrorTable } from './error-table';

export const FIELD_ERRORS = {
  fieldLimit: {
    code: 'invalid-argument',
    en: 'A dataset has at most {{limit}} fields, calculated and looked-up ones included.',
    de: 'Ein Datensatz hat höchstens {{limit}} Felder, berechnete und nachgeschlagene eingeschlossen.',
    es: 'Un conjunto de datos tiene como máximo {{limit}} campos, incluidos los calculados y los vinculados.',
  },
  fieldDependsOnItself: {
    code: 'invalid-argument',
    en: '“{{field}}” would be matched on a field that is calculated from it.',
    de: '„{{field}}“ würde über ein Feld zugeordnet, das daraus berechnet wird.',
    es: '«{{field}}» se vincularía por un campo que se calcula a partir de él.',
  },
  fieldTypeDerived: {
    code: 'failed-precondition',
    en: 'The type of “{{field}}” follows from its formula or its source. Change it there.',
    de: 'Der Typ von „{{field}}“ ergibt sich aus der Formel oder der Quelle. Ändern Sie ihn dort.',
    es: 'El tipo de «{{field}}» depende de su fórmula o de su origen. Cámbialo allí.',
  },
  fieldValuesInvalid: {
    code: 'failed-precondition',
    en: 'Some values of “{{field}}” do not fit the new type, such as “{{value}}”. Rows affected: {{rowCount}}.',
    de: 'Einige Werte von „{{field}}“ passen nicht zum neuen Typ, etwa „{{value}}“. Betroffene Zeilen: {{rowCount}}.',
    es: 'Algunos valores de «{{field}}» no encajan en el nuevo tipo, como «{{value}}». Filas afectadas: {{rowCount}}.',
  },
  fieldValuesAmbiguous: {
    code: 'failed-precondition',
    en: 'The values of “{{field}}” can be read in more than one way, such as “{{value}}”. Choose one.',
    de: 'Die Werte von „{{field}}“ lassen sich verschieden lesen, etwa „{{value}}“. Wählen Sie eine Lesart.',
    es: 'Los valores de «{{field}}» se pueden leer de varias formas, como «{{value}}». Elige una.',
  },
  fieldInKey: {
    code: 'failed-precondition',
    en: '“{{field}}” is part of the dataset’s key. Change the key first.',
    de: '„{{field}}“ gehört zum Schlüssel des Datensatzes. Ändern Sie zuerst den Schlüssel.',
    es: '«{{field}}» forma parte de la clave del conjunto de datos. Cambia primero la clave.',
  },
  lastStoredField: {
    code: 'failed-precondition',
    en: 'A dataset needs at least one field with values of its own.',
    de: 'Ein Datensatz braucht mindestens ein Feld mit eigenen Werten.',
    es: 'Un conjunto de datos necesita al menos un campo con valores propios.',
  },
  lookupInUse: {
    code: 'failed-precondition',
    en: '“{{field}}” is looked up through this field. Change that lookup first.',
    de: '„{{field}}“ wird über dieses Feld nachgeschlagen. Ändern Sie zuerst diese Verknüpfung.',
    es: '«{{field}}» se vincula mediante este campo. Cambia primero ese vínculo.',
  },
  lookupLimit: {
    code: 'invalid-argument',
    en: 'A dataset has at most {{limit}} lookups.',
    de: 'Ein Datensatz hat höchstens {{limit}} Verknüpfungen.',
    es: 'Un conjunto de datos tiene como máximo {{limit}} vínculos.',
  },
  lookupNotFound: {
    code: 'not-found',
    en: 'This lookup no longer exists',
    de: 'Diese Verknüpfung existiert nicht mehr',
    es: 'Este vínculo ya no existe',
  },
  lookupCycle: {
    code: 'failed-precondition',
    en: 'A dataset cannot take fields from itself, and “{{dataset}}” leads back to this one.',
    de: 'Ein Datensatz kann keine Felder von sich selbst beziehen, und „{{dataset}}“ führt zu diesem zurück.',
    es: 'Un conjunto de datos no puede tomar campos de sí mismo, y «{{dataset}}» lleva de vuelta a este.',
  },
  lookupTooDeep: {
    code: 'failed-precondition',
    en: 'A chain of lookups can have at most {{limit}} steps.',
    de: 'Eine Kette von Verknüpfungen darf höchstens {{limit}} Schritte haben.',
    es: 'Una cadena de vínculos puede tener como máximo {{limit}} pasos.',
  },
  lookupFieldNotKey: {
    code: 'failed-precondition',
    en: 'Rows of “{{dataset}}” can only be matched on its key, which must be a single field. Its key is {{key}}.',
    de: 'Zeilen von „{{dataset}}“ lassen sich nur über den Schlüssel zuordnen, der ein einzelnes Feld sein muss. Der Schlüssel ist {{key}}.',
    es: 'Las filas de «{{dataset}}» solo se pueden vincular por su clave, que debe ser un único campo. Su clave es {{key}}.',
  },
  lookupNeedsKey: {
    code: 'permission-denied',
    en: '“{{dataset}}” has no key yet. Ask its owner or an admin to choose one.',
    de: '„{{dataset}}“ hat noch keinen Schlüssel. Bitten Sie den Eigentümer oder einen Admin, einen zu wählen.',
    es: '«{{dataset}}» aún no tiene clave. Pide a su propietario o a un administrador que elija una.',
  },
  keyInLookup: {
    code: 'failed-precondition',
    en: '“{{dataset}}” looks up fields by this key. Remove that lookup first.',
    de: '„{{dataset}}“ schlägt Felder über diesen Schlüssel nach. Entfernen Sie zuerst diese Verknüpfung.',
    es: '«{{dataset}}» vincula campos por esta clave. Quita primero ese vínculo.',
  },
  lookupNotAggregable: {
    code: 'invalid-argument',
    en: '“{{field}}” is looked up, so each of its values would count once for every matching row. Use it in a formula, such as [Quantity] * [{{field}}], or chart it in its own dataset.',
    de: '„{{field}}“ ist nachgeschlagen, daher würde jeder Wert für jede passende Zeile erneut zählen. Verwenden Sie es in einer Formel wie [Menge] * [{{field}}] oder im eigenen Datensatz.',
    es: '«{{field}}» es un campo vinculado, así que cada valor contaría una vez por cada fila coincidente. Úsalo en una fórmula, como [Cantidad] * [{{field}}], o en su propio conjunto de datos.',
  },
} satisfies ErrorTable;
