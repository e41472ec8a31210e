export const editor = {
  "newDashboard": "Neues Dashboard",
  "editDashboard": "Dashboard bearbeiten",
  "cannotEdit": "Dashboard nicht bearbeitbar",
  "dashboardTitle": "Titel des Dashboards",
  "dashboardTitlePlaceholder": "Zum Beispiel Wochenumsatz",
  "dashboardTitleRequired": "Geben Sie dem Dashboard einen Titel",
  "proposalTitle": "Übersicht {{dataset}}",
  "copyTitle": "{{title}} (Kopie)",
  "addWidget": "Widget hinzufügen",
  "editWidget": "Widget bearbeiten",
  "widgetUsage": "{{used}} von {{limit}} Widgets",
  "widgetLimit": "Die Grenze von {{limit}} Widgets ist erreicht",
  "collapseWidgets": "Widgets einklappen",
  "expandWidgets": "Widgets ausklappen",
  "actionsFor": "Aktionen für {{title}}",
  "duplicate": "Duplizieren",
  "moveUp": "Nach oben",
  "moveDown": "Nach unten",
  "publish": "Veröffentlichen",
  "unpublish": "Zurückziehen",
  "viewerAccess": "Zugriff",
  "saveCopy": "Als Kopie speichern",
  "states": {
    "draft": "Entwurf",
    "published": "Veröffentlicht"
  },
  "status": {
    "private": "Entwürfe sehen nur Sie und Admins",
    "unsaved": "Ungespeicherte Änderungen",
    "saved": "Alle Änderungen gespeichert",
    "updatesPortal": "Speichern aktualisiert das Portal",
    "offline": "Zum Speichern online gehen"
  },
  "start": {
    "title": "Noch keine Widgets",
    "message": "Lassen Sie sich Kennzahlen, Trend und Aufschlüsselungen vorschlagen oder fügen Sie Widgets einzeln hinzu.",
    "fromDataset": "Mit einem Datensatz beginnen"
  },
  "noDatasets": {
    "title": "Noch keine Datensätze",
    "message": "Diagramme entstehen aus einem Datensatz. Importieren Sie eine Datei oder geben Sie Zeilen ein und kommen Sie dann zurück.",
    "action": "Datensatz hinzufügen"
  },
  "form": {
    "type": "Typ",
    "dataset": "Datensatz",
    "dimension": "Dimension",
    "measure": "Messgröße",
    "rowCount": "Zeilen",
    "aggregation": "Aggregation",
    "numberMeasureHint": "Wählen Sie ein Zahlenfeld als Messgröße, um zu summieren oder zu mitteln.",
    "title": "Titel des Widgets",
    "more": "Mehr",
    "moreSummary": {
      "line": "Aufteilung, laufende Summe, Format, Vergleich",
      "bar": "Aufteilung, Sortierung, Top N, Format, Vergleich",
      "kpi": "Median, Verhältnis, Format, Ziel, Vergleich",
      "table": "Spalten und Sortierung"
    }
  },
  "aggregations": {
    "sum": "Summe",
    "count": "Anzahl",
    "avg": "Mittel",
    "min": "Min.",
    "max": "Max.",
    "distinct": "Eindeutige",
    "median": "Median",
    "ratio": "Verhältnis"
  },
  "options": {
    "extraAggregations": "Weitere Aggregationen",
    "denominator": "Geteilt durch die Summe von",
    "splitBy": "Aufteilen nach",
    "noSplit": "Nicht aufteilen",
    "seriesLayout": "Balken",
    "transform": "Werte zeigen als",
    "grain": "Zeitraster",
    "automatic": "Automatisch",
    "isBinned": "In Bereiche gruppieren",
    "isBinnedHint": "Etwa 0–50 und 50–100 statt Wert für Wert",
    "sort": "Sortierung",
    "topCount": "Anzeigen",
    "top": "Top {{limit}}",
    "allGroups": "Bis zu {{limit}}",
    "format": "Format",
    "decimals": "Nachkommastellen",
    "comparison": "Vergleichen mit",
    "dateField": "Datumsfeld",
    "goodDirection": "Gut ist",
    "target": "Ziel",
    "noTarget": "Kein Ziel",
    "percentTarget": "Ziel in Prozent",
    "targetInvalid": "Geben Sie eine Zahl ein",
    "columns": "Spalten",
    "columnsHint": "Spalten erscheinen in der Reihenfolge Ihrer Auswahl.",
    "columnsRequired": "Wählen Sie mindestens eine Spalte",
    "rowSort": "Zeilen sortieren nach",
    "loadOrder": "Wie geladen",
    "sortDirection": "Richtung"
  },
  "seriesLayouts": {
    "stacked": "Gestapelt",
    "grouped": "Gruppiert",
    "percent": "100 %"
  },
  "transforms": {
    "none": "Einzelwerte",
    "running-total": "Laufende Summe",
    "share-of-total": "Anteil an der Summe"
  },
  "sortOrders": {
    "largest": "Absteigend",
    "smallest": "Aufsteigend",
    "label": "Nach Name"
  },
  "sortDirections": {
    "asc": "Aufsteigend",
    "desc": "Absteigend"
  },
  "formatStyles": {
    "number": "Zahl",
    "currency": "Währung",
    "percent": "Prozent"
  },
  "comparisons": {
    "none": "Nichts",
    "previous-period": "Vorperiode",
    "previous-year": "Vorjahr"
  },
  "goodDirections": {
    "up": "Ein Anstieg",
    "down": "Ein Rückgang"
  },
  "publishSheet": {
    "title": "Im Portal veröffentlichen",
    "audience": "Für alle im Arbeitsbereich sichtbar",
    "fieldsOf": "Betrachter können {{dataset}} filtern nach",
    "explanation": "Betrachter können die Werte der markierten Felder auflisten und Diagramme danach aufschlüsseln. Lassen Sie Vertrauliches weg.",
    "noData": "Dieses Dashboard nutzt keinen Datensatz, daher gibt es nichts zu filtern.",
    "tableWarning": "Betrachter sehen jede Zeile der Spalten, die eine Tabelle zeigt.",
    "reset": "Vorgeschlagene Felder verwenden"
  },
  "dashboardConflict": {
    "title": "Jemand anderes hat zuerst gespeichert",
    "message": "Dieses Dashboard wurde geändert, während Sie es bearbeitet haben. Speichern Sie Ihres als Kopie, um beide Fassungen zu behalten.",
    "reload": "Meine verwerfen, andere laden"
  },
  "dashboardDeleted": {
    "title": "Dieses Dashboard wurde gelöscht",
    "message": "Es wurde gelöscht, während Sie es bearbeitet haben. Speichern Sie eine Kopie, um Ihre Arbeit zu behalten."
  },
  "toasts": {
    "draftSaved": "Entwurf gespeichert. Sie finden ihn unter Dashboards.",
    "portalUpdated": "Gespeichert. Das Portal ist aktualisiert.",
    "published": "Im Portal veröffentlicht",
    "unpublished": "Aus dem Portal entfernt und als Entwurf behalten",
    "copied": "Als „{{title}}“ gespeichert",
    "widgetRemoved": "„{{title}}“ entfernt",
    "deleted": "Nach „Zuletzt gelöscht“ verschoben",
    "restored": "Als Entwurf wiederhergestellt"
  },
  "list": {
    "title": "Dashboards",
    "create": "Dashboard erstellen",
    "search": "Dashboards suchen",
    "show": "Angezeigte Dashboards",
    "noMatchesHint": "Versuchen Sie ein anderes Wort aus dem Titel.",
    "tabs": {
      "all": "Alle",
      "draft": "Entwürfe",
      "published": "Veröffentlicht",
      "archived": "Zuletzt gelöscht"
    },
    "empty": {
      "all": "Noch keine Dashboards",
      "draft": "Keine Entwürfe",
      "published": "Nichts veröffentlicht",
      "archived": "Nichts gelöscht"
    },
    "emptyHint": {
      "all": "Tippen Sie auf +, um eines aus Ihren Daten zu erstellen.",
      "draft": "Tippen Sie auf +, um einen anzulegen. Im Portal erscheint er erst nach dem Veröffentlichen.",
      "published": "Veröffentlichen Sie einen Entwurf, damit er im Portal erscheint.",
      "archived": "Gelöschte Dashboards lassen sich hier {{days}} Tage lang wiederherstellen."
    },
    "details_one": "{{count}} Widget · {{time}}",
    "details_other": "{{count}} Widgets · {{time}}",
    "owner": "Von {{name}}",
    "colleague": "einem anderen Mitglied",
    "formerMember": "einem früheren Mitglied",
    "daysLeft_one": "Noch {{count}} Tag",
    "daysLeft_other": "Noch {{count}} Tage",
    "restore": "Zurückholen",
    "restoreDashboard": "{{title}} zurückholen",
    "needsWidget": "Fügen Sie zuerst ein Widget hinzu",
    "deleteTitle": "„{{title}}“ löschen?",
    "deleteDraft": "Sie können es {{days}} Tage lang unter „Zuletzt gelöscht“ wiederherstellen.",
    "deletePublished": "Es verschwindet sofort aus dem Portal. Sie können es {{days}} Tage lang unter „Zuletzt gelöscht“ wiederherstellen."
  }
};
