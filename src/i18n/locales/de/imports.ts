export const imports = {
  title: 'Datei importieren',
  introTitle: 'CSV, TSV oder Excel',
  introNew: 'Wählen Sie eine Tabelle mit Kopfzeile. Vor dem Speichern prüfen Sie, wie sie gelesen wird.',
  introExisting:
    'Wählen Sie eine Tabelle mit den Spalten von „{{name}}“ in beliebiger Reihenfolge. Sie können ihre Zeilen anhängen oder die bisherigen ersetzen.',
  limits: 'Bis zu {{rows, number}} Zeilen, {{fields}} Spalten und {{size}}',
  choose: 'Datei auswählen',
  chooseAnother: 'Andere Datei auswählen',
  change: 'Ändern',
  uploading: 'Wird hochgeladen …',
  reading: 'Datei wird gelesen …',
  importing_one: '{{count, number}} Zeile wird importiert …',
  importing_other: '{{count, number}} Zeilen werden importiert …',
  failed: 'Die Datei wurde nicht importiert',
  cancelled: 'Import abgebrochen. Nichts wurde geändert.',
  sheet: 'Tabellenblatt',
  target: 'In „{{name}}“ importieren',
  modeHint: {
    append: 'Die Zeilen der Datei kommen zu den bisherigen hinzu.',
    replace:
      'Alle bisherigen Zeilen werden entfernt. Bis zum nächsten Ladevorgang lässt sich das rückgängig machen.',
  },
  fieldsDescription: 'Ändern Sie Typen, die nicht passen.',
  sampleDescription: 'So werden sie gespeichert.',
  openQuestions_one: 'Beantworten Sie {{count, number}} Frage, um fortzufahren',
  openQuestions_other: 'Beantworten Sie {{count, number}} Fragen, um fortzufahren',
  "titleExisting": "Zu {{name}} hinzufügen",
  "changeFile": "Datei ändern",
  "review": "Prüfen",
  "apply": "Übernehmen",
  "row": "Zeile {{row}}",
  "suchAs": "Zum Beispiel {{text}}",
  "listAndMore": "{{list}} und {{count, number}} weitere",
  "firstOfRows": "Das sind die ersten {{shownCount, number}} von {{rowCount, number}} Zeilen.",
  "remembered": "Von einer früheren Datei übernommen",
  "columnsAndRows": "Spalten und Zeilen",
  "allRows": "Alle Zeilen",
  "firstRows": "Erste Zeilen",
  "lastRows": "Letzte Zeilen",
  "makeText": "Feld als Text lesen",
  "skipColumn": "Spalte weglassen",
  "totalsCause_one": "Diese Zeile sieht nach einer Summe oder Notiz aus. Eine importierte Summe zählt ihre Zeilen doppelt.",
  "totalsCause_other": "Diese Zeilen sehen nach Summen oder Notizen aus. Entfernen Sie den Haken bei echten Daten.",
  "sheetCause": "Mehrere Blätter haben die Spalten dieses Datensatzes.",
  "check": {
    "title": "Mit Ihrer Datei abgleichen",
    "sum": "Gelesene Summe",
    "fileTotal": "Laut Datei",
    "agrees": "stimmt",
    "differs": "weicht ab: {{total}}"
  },
  "header": {
    "title": "Wo die Tabelle beginnt",
    "kindLabel": "Kopfzeile",
    "kind": {
      "none": "Ohne",
      "one-row": "1 Zeile",
      "two-rows": "2 Zeilen"
    },
    "hint": {
      "none": "Wählen Sie die erste Datenzeile.",
      "one-row": "Wählen Sie die Zeile mit den Spaltennamen.",
      "two-rows": "Wählen Sie die obere der beiden Zeilen mit Spaltennamen."
    }
  },
  "columns": {
    "title": "Spalten für den Import",
    "all_one": "Die einzige Spalte wird importiert",
    "all_other": "Alle {{count, number}} Spalten werden importiert",
    "noField": "Der Datensatz hat kein Feld dafür"
  },
  "tables": {
    "inRow": "Die Tabelle in Zeile {{row}}",
    "all": "Als eine Tabelle lesen",
    "joined": "{{count, number}} Tabellen werden als eine gelesen",
    "leftOut_one": "{{count, number}} weitere Tabelle wird weggelassen",
    "leftOut_other": "{{count, number}} weitere Tabellen werden weggelassen"
  },
  "paste": {
    "title": "Vor dem Einfügen",
    "clipboardEmpty": "Nichts zum Einfügen. Kopieren Sie zuerst Zellen in einer Tabelle."
  },
  "question": {
    "encoding": "Welche Zeile ist richtig lesbar?",
    "sheet": "Welches Blatt?",
    "headerRow": "Welche Tabelle?",
    "header": "Hat die Datei eine Kopfzeile?",
    "periodColumns": "Zeitraumspalten in Zeilen umwandeln?",
    "periodYear": "In welchem Jahr beginnen die Spalten?",
    "extraColumns": "Die Datei hat zu viele Spalten",
    "missingFields": "Mit fehlenden Spalten importieren?",
    "wideRows": "Manche Zeilen haben zu viele Zellen",
    "totalsRow": "Summen und Notizen weglassen?",
    "dateOrder": "Was steht im Datum vorn?",
    "decimalMark": "Was ist das Dezimalzeichen?",
    "creditSign": "Ist Haben plus oder minus?",
    "invalidValues": "Manche Werte passen nicht zur Spalte",
    "longCells": "Manche Texte sind zu lang",
    "letterCase": "Ein Wert oder zwei?"
  },
  "choice": {
    "header": {
      "none": "Nein, das sind Daten",
      "one-row": "Ja, das sind die Namen",
      "two-rows": "Ja, in zwei Zeilen"
    },
    "periodColumns": {
      "rows": "In Zeilen umwandeln",
      "keep": "Als Spalten behalten"
    },
    "extraColumns": {
      "skip_one": "Letzte Spalte weglassen",
      "skip_other": "Die letzten {{count, number}} Spalten weglassen"
    },
    "missingFields": {
      "blank_one": "Feld leer lassen",
      "blank_other": "{{count, number}} Felder leer lassen"
    },
    "wideRows": {
      "skip_one": "{{count, number}} Zeile weglassen",
      "skip_other": "{{count, number}} Zeilen weglassen",
      "shorten": "Nur überzählige Zellen weglassen"
    },
    "totalsRow": {
      "skip_one": "{{count, number}} Zeile weglassen",
      "skip_other": "{{count, number}} Zeilen weglassen",
      "keep": "Als Daten behalten"
    },
    "dateOrder": {
      "dmy": "Tag zuerst",
      "mdy": "Monat zuerst",
      "ymd": "Jahr zuerst"
    },
    "decimalMark": {
      "point": "Punkt: 1,234.56",
      "comma": "Komma: 1.234,56"
    },
    "creditSign": {
      "positive": "CR ist plus, DR minus",
      "negative": "CR ist minus, DR plus"
    },
    "invalidValues": {
      "blank_one": "{{count, number}} Zelle leer lassen",
      "blank_other": "{{count, number}} Zellen leer lassen",
      "keep": "Ohne Umrechnung behalten"
    },
    "longCells": {
      "shorten_one": "{{count, number}} Text kürzen",
      "shorten_other": "{{count, number}} Texte kürzen"
    },
    "letterCase": {
      "merge": "Zusammenfassen",
      "keep": "Getrennt lassen"
    }
  },
  "outcome": {
    "encoding": "Text wird als {{choice}} gelesen",
    "sheet": "Das Blatt „{{choice}}“ wird gelesen",
    "periodYear": "Die Zeiträume beginnen {{choice}}",
    "header": {
      "none": "Keine Kopfzeile; Daten ab Zeile {{row}}",
      "one-row": "Kopfzeile in Zeile {{row}}",
      "two-rows": "Kopfzeile in den Zeilen {{row}} und {{nextRow}}"
    },
    "periodColumns": {
      "rows": "{{count, number}} Zeitraumspalten werden zu Zeilen",
      "keep": "{{count, number}} Zeitraumspalten bleiben Spalten"
    },
    "extraColumns": {
      "skip_one": "{{count, number}} Spalte wird weggelassen",
      "skip_other": "{{count, number}} Spalten werden weggelassen"
    },
    "missingFields": {
      "blank": "Keine Werte für {{column}}"
    },
    "wideRows": {
      "skip_one": "{{count, number}} Zeile mit zu vielen Zellen wird weggelassen",
      "skip_other": "{{count, number}} Zeilen mit zu vielen Zellen werden weggelassen",
      "shorten_one": "{{count, number}} Zeile verliert überzählige Zellen",
      "shorten_other": "{{count, number}} Zeilen verlieren überzählige Zellen"
    },
    "totalsRow": {
      "skip_one": "{{count, number}} Summe oder Notiz wird weggelassen",
      "skip_other": "{{count, number}} Summen oder Notizen werden weggelassen",
      "keep_one": "{{count, number}} mögliche Summe bleibt als Datenzeile",
      "keep_other": "{{count, number}} mögliche Summen bleiben als Daten"
    },
    "dateOrder": {
      "dmy": "Im Datum steht der Tag vorn",
      "mdy": "Im Datum steht der Monat vorn",
      "ymd": "Im Datum steht das Jahr vorn"
    },
    "decimalMark": {
      "point": "Das Dezimalzeichen ist der Punkt",
      "comma": "Das Dezimalzeichen ist das Komma"
    },
    "creditSign": {
      "positive": "CR ist plus, DR minus",
      "negative": "CR ist minus, DR plus"
    },
    "invalidValues": {
      "blank_one": "{{count, number}} Zelle in {{column}} bleibt leer",
      "blank_other": "{{count, number}} Zellen in {{column}} bleiben leer",
      "keep_one": "{{column}} behält {{count, number}} Betrag in anderer Währung",
      "keep_other": "{{column}} behält {{count, number}} Beträge in anderer Währung"
    },
    "longCells": {
      "shorten_one": "{{count, number}} Text in {{column}} wird gekürzt",
      "shorten_other": "{{count, number}} Texte in {{column}} werden gekürzt"
    },
    "letterCase": {
      "merge": "In {{column}} zählt die Großschreibung nicht",
      "keep": "In {{column}} zählt die Großschreibung"
    }
  },
  submit: {
    append_one: '{{count, number}} Zeile importieren',
    append_other: '{{count, number}} Zeilen importieren',
    replace_one: 'Durch {{count, number}} Zeile ersetzen',
    replace_other: 'Durch {{count, number}} Zeilen ersetzen',
  },
  done_one: '{{count, number}} Zeile importiert',
  done_other: '{{count, number}} Zeilen importiert',
  duplicate: 'Die Datei war bereits importiert',
};
