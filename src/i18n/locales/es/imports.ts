export const imports = {
  title: 'Importar archivo',
  introTitle: 'CSV, TSV o Excel',
  introNew: 'Elige una tabla con encabezado. Revisarás cómo se lee antes de guardar nada.',
  introExisting:
    'Elige una tabla con las columnas de «{{name}}», en cualquier orden. Puedes añadir sus filas o sustituir las actuales.',
  limits: 'Hasta {{rows, number}} filas, {{fields}} columnas y {{size}}',
  choose: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  change: 'Cambiar',
  uploading: 'Subiendo…',
  reading: 'Leyendo el archivo…',
  importing_one: 'Importando {{count, number}} fila…',
  importing_other: 'Importando {{count, number}} filas…',
  failed: 'El archivo no se importó',
  cancelled: 'Importación cancelada. No se cambió nada.',
  sheet: 'Hoja',
  target: 'Importar en «{{name}}»',
  modeHint: {
    append: 'Las filas del archivo se añaden tras las actuales.',
    replace: 'Se quitan todas las filas actuales. Puedes deshacerlo hasta la próxima carga.',
  },
  fieldsDescription: 'Cambia los tipos que no encajen.',
  sampleDescription: 'Tal como se guardarán.',
  openQuestions_one: 'Responde {{count, number}} pregunta para continuar',
  openQuestions_other: 'Responde {{count, number}} preguntas para continuar',
  "titleExisting": "Añadir a {{name}}",
  "changeFile": "Cambiar el archivo",
  "review": "Revisar",
  "apply": "Aplicar",
  "row": "Fila {{row}}",
  "suchAs": "Por ejemplo, {{text}}",
  "listAndMore": "{{list}} y {{count, number}} más",
  "firstOfRows": "Son las primeras {{shownCount, number}} de {{rowCount, number}} filas.",
  "remembered": "Recordado de un archivo anterior",
  "columnsAndRows": "Columnas y filas",
  "allRows": "Todas las filas",
  "firstRows": "Primeras filas",
  "lastRows": "Últimas filas",
  "makeText": "Leer el campo como texto",
  "skipColumn": "Omitir la columna",
  "totalsCause_one": "Esta fila parece un total o una nota. Un total importado cuenta sus filas dos veces.",
  "totalsCause_other": "Estas filas parecen totales o notas. Desmarca las que sean datos.",
  "sheetCause": "Varias hojas tienen las columnas de este conjunto de datos.",
  "check": {
    "title": "Compara con tu archivo",
    "sum": "Suma leída",
    "fileTotal": "En el archivo",
    "agrees": "coincide",
    "differs": "no coincide: {{total}}"
  },
  "header": {
    "title": "Dónde empieza la tabla",
    "kindLabel": "Encabezado",
    "kind": {
      "none": "Ninguno",
      "one-row": "Una fila",
      "two-rows": "Dos filas"
    },
    "hint": {
      "none": "Elige la primera fila de datos.",
      "one-row": "Elige la fila con los nombres de las columnas.",
      "two-rows": "Elige la primera de las dos filas con nombres de columna."
    }
  },
  "columns": {
    "title": "Columnas que se importan",
    "all_one": "Se importa la única columna",
    "all_other": "Se importan las {{count, number}} columnas",
    "noField": "El conjunto no tiene un campo para ella"
  },
  "tables": {
    "inRow": "La tabla de la fila {{row}}",
    "all": "Leerlas como una sola tabla",
    "joined": "{{count, number}} tablas se leen como una",
    "leftOut_one": "Se omite {{count, number}} tabla más",
    "leftOut_other": "Se omiten {{count, number}} tablas más"
  },
  "paste": {
    "title": "Antes de pegar",
    "clipboardEmpty": "No hay nada que pegar. Copia antes celdas de una hoja de cálculo."
  },
  "question": {
    "encoding": "¿Qué línea se lee bien?",
    "sheet": "¿Qué hoja?",
    "headerRow": "¿Qué tabla?",
    "header": "¿Tiene encabezado el archivo?",
    "periodColumns": "¿Convertir las columnas de periodos en filas?",
    "periodYear": "¿En qué año empiezan las columnas?",
    "extraColumns": "El archivo tiene demasiadas columnas",
    "missingFields": "¿Importar aunque falten columnas?",
    "wideRows": "Hay filas con demasiadas celdas",
    "totalsRow": "¿Omitir totales y notas?",
    "dateOrder": "¿Qué va primero en la fecha?",
    "decimalMark": "¿Cuál es el separador decimal?",
    "creditSign": "¿Un abono suma o resta?",
    "invalidValues": "Hay valores que no encajan en su columna",
    "longCells": "Hay textos demasiado largos",
    "letterCase": "¿Un valor o dos?"
  },
  "choice": {
    "header": {
      "none": "No, son datos",
      "one-row": "Sí, son los nombres",
      "two-rows": "Sí, en dos filas"
    },
    "periodColumns": {
      "rows": "Convertir en filas",
      "keep": "Mantener como columnas"
    },
    "extraColumns": {
      "skip_one": "Omitir la última columna",
      "skip_other": "Omitir las últimas {{count, number}} columnas"
    },
    "missingFields": {
      "blank_one": "Dejar el campo vacío",
      "blank_other": "Dejar {{count, number}} campos vacíos"
    },
    "wideRows": {
      "skip_one": "Omitir {{count, number}} fila",
      "skip_other": "Omitir {{count, number}} filas",
      "shorten": "Omitir solo las celdas sobrantes"
    },
    "totalsRow": {
      "skip_one": "Omitir {{count, number}} fila",
      "skip_other": "Omitir {{count, number}} filas",
      "keep": "Conservar como datos"
    },
    "dateOrder": {
      "dmy": "Primero el día",
      "mdy": "Primero el mes",
      "ymd": "Primero el año"
    },
    "decimalMark": {
      "point": "Punto: 1,234.56",
      "comma": "Coma: 1.234,56"
    },
    "creditSign": {
      "positive": "CR suma y DR resta",
      "negative": "CR resta y DR suma"
    },
    "invalidValues": {
      "blank_one": "Dejar {{count, number}} celda vacía",
      "blank_other": "Dejar {{count, number}} celdas vacías",
      "keep": "Conservar sin convertir"
    },
    "longCells": {
      "shorten_one": "Acortar {{count, number}} texto",
      "shorten_other": "Acortar {{count, number}} textos"
    },
    "letterCase": {
      "merge": "Tratar como uno",
      "keep": "Mantener separados"
    }
  },
  "outcome": {
    "encoding": "El texto se lee como {{choice}}",
    "sheet": "Se lee la hoja «{{choice}}»",
    "periodYear": "Los periodos empiezan en {{choice}}",
    "header": {
      "none": "Sin encabezado; datos desde la fila {{row}}",
      "one-row": "Encabezado en la fila {{row}}",
      "two-rows": "Encabezado en las filas {{row}} y {{nextRow}}"
    },
    "periodColumns": {
      "rows": "{{count, number}} columnas de periodos pasan a filas",
      "keep": "{{count, number}} columnas de periodos siguen como columnas"
    },
    "extraColumns": {
      "skip_one": "Se omite {{count, number}} columna",
      "skip_other": "Se omiten {{count, number}} columnas"
    },
    "missingFields": {
      "blank": "Sin valores para {{column}}"
    },
    "wideRows": {
      "skip_one": "Se omite {{count, number}} fila con demasiadas celdas",
      "skip_other": "Se omiten {{count, number}} filas con demasiadas celdas",
      "shorten_one": "{{count, number}} fila pierde sus celdas sobrantes",
      "shorten_other": "{{count, number}} filas pierden sus celdas sobrantes"
    },
    "totalsRow": {
      "skip_one": "Se omite {{count, number}} total o nota",
      "skip_other": "Se omiten {{count, number}} totales o notas",
      "keep_one": "{{count, number}} posible total se conserva como dato",
      "keep_other": "{{count, number}} posibles totales se conservan como datos"
    },
    "dateOrder": {
      "dmy": "Las fechas empiezan por el día",
      "mdy": "Las fechas empiezan por el mes",
      "ymd": "Las fechas empiezan por el año"
    },
    "decimalMark": {
      "point": "El separador decimal es el punto",
      "comma": "El separador decimal es la coma"
    },
    "creditSign": {
      "positive": "CR suma y DR resta",
      "negative": "CR resta y DR suma"
    },
    "invalidValues": {
      "blank_one": "{{count, number}} celda de {{column}} queda vacía",
      "blank_other": "{{count, number}} celdas de {{column}} quedan vacías",
      "keep_one": "{{column}} conserva {{count, number}} importe en otra moneda",
      "keep_other": "{{column}} conserva {{count, number}} importes en otra moneda"
    },
    "longCells": {
      "shorten_one": "Se acorta {{count, number}} texto de {{column}}",
      "shorten_other": "Se acortan {{count, number}} textos de {{column}}"
    },
    "letterCase": {
      "merge": "En {{column}} no se distinguen mayúsculas",
      "keep": "En {{column}} se distinguen mayúsculas"
    }
  },
  submit: {
    append_one: 'Importar {{count, number}} fila',
    append_other: 'Importar {{count, number}} filas',
    replace_one: 'Sustituir por {{count, number}} fila',
    replace_other: 'Sustituir por {{count, number}} filas',
  },
  done_one: '{{count, number}} fila importada',
  done_other: '{{count, number}} filas importadas',
  duplicate: 'El archivo ya estaba importado',
};
