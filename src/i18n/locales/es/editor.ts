export const editor = {
  "newDashboard": "Nuevo panel",
  "editDashboard": "Editar panel",
  "cannotEdit": "No se puede editar este panel",
  "dashboardTitle": "Título del panel",
  "dashboardTitlePlaceholder": "Por ejemplo, Ventas semanales",
  "dashboardTitleRequired": "Ponle un título al panel",
  "proposalTitle": "Resumen de {{dataset}}",
  "copyTitle": "{{title}} (copia)",
  "addWidget": "Añadir widget",
  "editWidget": "Editar widget",
  "widgetUsage": "{{used}} de {{limit}} widgets",
  "widgetLimit": "Se alcanzó el límite de {{limit}} widgets",
  "collapseWidgets": "Contraer los widgets",
  "expandWidgets": "Expandir los widgets",
  "actionsFor": "Acciones para {{title}}",
  "duplicate": "Duplicar",
  "moveUp": "Subir",
  "moveDown": "Bajar",
  "publish": "Publicar",
  "unpublish": "Retirar",
  "viewerAccess": "Acceso",
  "saveCopy": "Guardar como copia",
  "states": {
    "draft": "Borrador",
    "published": "Publicado"
  },
  "status": {
    "private": "Solo lo ven los administradores y tú",
    "unsaved": "Cambios sin guardar",
    "saved": "Todos los cambios guardados",
    "updatesPortal": "Guardar actualiza el portal",
    "offline": "Conéctate para guardar o publicar"
  },
  "start": {
    "title": "Aún no hay widgets",
    "message": "Obtén indicadores, una tendencia y desgloses listos para ajustar, o añade los widgets uno a uno.",
    "fromDataset": "Empezar con un conjunto de datos"
  },
  "noDatasets": {
    "title": "Aún no hay conjuntos de datos",
    "message": "Los gráficos parten de un conjunto de datos. Importa un archivo o introduce filas y vuelve aquí.",
    "action": "Añadir un conjunto de datos"
  },
  "form": {
    "type": "Tipo",
    "dataset": "Conjunto de datos",
    "dimension": "Dimensión",
    "measure": "Medida",
    "rowCount": "Filas",
    "aggregation": "Agregación",
    "numberMeasureHint": "Elige un campo numérico como medida para sumarlo o promediarlo.",
    "title": "Título del widget",
    "more": "Más",
    "moreSummary": {
      "line": "Series, acumulado, formato, comparación",
      "bar": "Series, orden, top N, formato, comparación",
      "kpi": "Mediana, razón, formato, objetivo, comparación",
      "table": "Columnas y orden de las filas"
    }
  },
  "aggregations": {
    "sum": "Suma",
    "count": "Conteo",
    "avg": "Media",
    "min": "Mín.",
    "max": "Máx.",
    "distinct": "Distintos",
    "median": "Mediana",
    "ratio": "Razón"
  },
  "options": {
    "extraAggregations": "Otras agregaciones",
    "denominator": "Dividido por la suma de",
    "splitBy": "Dividir por",
    "noSplit": "Sin dividir",
    "seriesLayout": "Barras",
    "transform": "Mostrar valores como",
    "grain": "Periodo",
    "automatic": "Automático",
    "isBinned": "Agrupar en intervalos",
    "isBinnedHint": "Como 0–50 y 50–100, no valor por valor",
    "sort": "Orden",
    "topCount": "Mostrar",
    "top": "Top {{limit}}",
    "allGroups": "Hasta {{limit}}",
    "format": "Formato",
    "decimals": "Decimales",
    "comparison": "Comparar con",
    "dateField": "Campo de fecha",
    "goodDirection": "Es buena señal",
    "target": "Objetivo",
    "noTarget": "Sin objetivo",
    "percentTarget": "Objetivo en porcentaje",
    "targetInvalid": "Escribe un número",
    "columns": "Columnas",
    "columnsHint": "Las columnas aparecen en el orden en que las eliges.",
    "columnsRequired": "Elige al menos una columna",
    "rowSort": "Ordenar filas por",
    "loadOrder": "Orden de carga",
    "sortDirection": "Sentido"
  },
  "seriesLayouts": {
    "stacked": "Apiladas",
    "grouped": "Agrupadas",
    "percent": "100 %"
  },
  "transforms": {
    "none": "Valores",
    "running-total": "Total acumulado",
    "share-of-total": "Porcentaje del total"
  },
  "sortOrders": {
    "largest": "Descendente",
    "smallest": "Ascendente",
    "label": "Por nombre"
  },
  "sortDirections": {
    "asc": "Ascendente",
    "desc": "Descendente"
  },
  "formatStyles": {
    "number": "Número",
    "currency": "Moneda",
    "percent": "Porcentaje"
  },
  "comparisons": {
    "none": "Nada",
    "previous-period": "Periodo anterior",
    "previous-year": "Año anterior"
  },
  "goodDirections": {
    "up": "Que suba",
    "down": "Que baje"
  },
  "publishSheet": {
    "title": "Publicar en el portal",
    "audience": "Visible para todo el espacio de trabajo",
    "fieldsOf": "Los lectores pueden filtrar {{dataset}} por",
    "explanation": "Los lectores pueden ver los valores de los campos marcados y desglosar los gráficos por ellos. Deja fuera lo confidencial.",
    "noData": "Este panel no usa ningún conjunto de datos, así que no hay nada que filtrar.",
    "tableWarning": "Los lectores ven todas las filas de las columnas que muestra una tabla.",
    "reset": "Usar los campos sugeridos"
  },
  "dashboardConflict": {
    "title": "Otra persona guardó antes",
    "message": "Este panel cambió mientras lo editabas. Guarda el tuyo como copia para conservar las dos versiones.",
    "reload": "Descartar la mía y cargar la suya"
  },
  "dashboardDeleted": {
    "title": "Este panel se eliminó",
    "message": "Se eliminó mientras lo editabas. Guarda una copia para conservar tu trabajo."
  },
  "toasts": {
    "draftSaved": "Borrador guardado. Lo encontrarás en Paneles.",
    "portalUpdated": "Guardado. El portal está actualizado.",
    "published": "Publicado en el portal",
    "unpublished": "Retirado del portal y guardado como borrador",
    "copied": "Guardado como «{{title}}»",
    "widgetRemoved": "Se quitó «{{title}}»",
    "deleted": "Movido a Eliminados",
    "restored": "Restaurado como borrador"
  },
  "list": {
    "title": "Paneles",
    "create": "Crear panel",
    "search": "Buscar paneles",
    "show": "Paneles que se muestran",
    "noMatchesHint": "Prueba con otra palabra del título.",
    "tabs": {
      "all": "Todos",
      "draft": "Borradores",
      "published": "Publicados",
      "archived": "Eliminados"
    },
    "empty": {
      "all": "Aún no hay paneles",
      "draft": "No hay borradores",
      "published": "Nada publicado",
      "archived": "Nada eliminado"
    },
    "emptyHint": {
      "all": "Toca + para crear uno con tus datos.",
      "draft": "Toca + para empezar uno. No aparece en el portal hasta que lo publiques.",
      "published": "Publica un borrador para ponerlo en el portal.",
      "archived": "Aquí puedes restaurar los paneles eliminados durante {{days}} días."
    },
    "details_one": "{{count}} widget · {{time}}",
    "details_other": "{{count}} widgets · {{time}}",
    "owner": "De {{name}}",
    "colleague": "otro miembro",
    "formerMember": "un antiguo miembro",
    "daysLeft_one": "Queda {{count}} día",
    "daysLeft_other": "Quedan {{count}} días",
    "restore": "Restaurar",
    "restoreDashboard": "Restaurar {{title}}",
    "needsWidget": "Añade primero un widget",
    "deleteTitle": "¿Eliminar «{{title}}»?",
    "deleteDraft": "Puedes restaurarlo desde Eliminados durante {{days}} días.",
    "deletePublished": "Sale del portal de inmediato. Puedes restaurarlo desde Eliminados durante {{days}} días."
  }
};
