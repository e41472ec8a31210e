export const imports = {
  title: 'Import a file',
  introTitle: 'CSV, TSV or Excel',
  introNew: 'Choose a table with a header row. You check how it is read before anything is saved.',
  introExisting:
    'Choose a table with the columns of “{{name}}”, in any order. You can append its rows or replace the current ones.',
  limits: 'Up to {{rows, number}} rows, {{fields}} columns and {{size}}',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  change: 'Change',
  uploading: 'Uploading…',
  reading: 'Reading the file…',
  importing_one: 'Importing {{count, number}} row…',
  importing_other: 'Importing {{count, number}} rows…',
  failed: 'The file was not imported',
  cancelled: 'Import cancelled. Nothing was changed.',
  sheet: 'Sheet',
  target: 'Import into “{{name}}”',
  modeHint: {
    append: 'The file’s rows are added after the current ones.',
    replace: 'All current rows are removed. You can undo this until the next load.',
  },
  fieldsDescription: 'Change any type that looks wrong.',
  sampleDescription: 'As they will be stored.',
  openQuestions_one: 'Answer {{count, number}} question to continue',
  openQuestions_other: 'Answer {{count, number}} questions to continue',
  "titleExisting": "Add to {{name}}",
  "changeFile": "Change the file",
  "review": "Review",
  "apply": "Apply",
  "row": "Row {{row}}",
  "suchAs": "Such as {{text}}",
  "listAndMore": "{{list}} and {{count, number}} more",
  "firstOfRows": "These are the first {{shownCount, number}} of {{rowCount, number}} rows.",
  "remembered": "Remembered from an earlier file",
  "columnsAndRows": "Columns and rows",
  "allRows": "All rows",
  "firstRows": "First rows",
  "lastRows": "Last rows",
  "makeText": "Make the field text",
  "skipColumn": "Leave out the column",
  "totalsCause_one": "This row looks like a total or a note. A total that is imported counts its rows twice.",
  "totalsCause_other": "These rows look like totals or notes. Untick any that is data.",
  "sheetCause": "Several sheets have this dataset’s columns.",
  "check": {
    "title": "Check against your file",
    "sum": "Sum as read",
    "fileTotal": "File’s total",
    "agrees": "agrees",
    "differs": "differs: {{total}}"
  },
  "header": {
    "title": "Where the table starts",
    "kindLabel": "Header",
    "kind": {
      "none": "No header",
      "one-row": "One row",
      "two-rows": "Two rows"
    },
    "hint": {
      "none": "Choose the first row of data.",
      "one-row": "Choose the row with the column names.",
      "two-rows": "Choose the upper of the two rows with column names."
    }
  },
  "columns": {
    "title": "Columns to import",
    "all_one": "The only column is imported",
    "all_other": "All {{count, number}} columns are imported",
    "noField": "The dataset has no field for it"
  },
  "tables": {
    "inRow": "The table in row {{row}}",
    "all": "Read them as one table",
    "joined": "{{count, number}} tables are read as one",
    "leftOut_one": "{{count, number}} other table is left out",
    "leftOut_other": "{{count, number}} other tables are left out"
  },
  "paste": {
    "title": "Before pasting",
    "clipboardEmpty": "Nothing to paste. Copy cells in a spreadsheet first."
  },
  "question": {
    "encoding": "Which line reads right?",
    "sheet": "Which sheet?",
    "headerRow": "Which table?",
    "header": "Does the file have a header?",
    "periodColumns": "Turn the period columns into rows?",
    "periodYear": "In which year do the columns start?",
    "extraColumns": "The file has too many columns",
    "missingFields": "Import with missing columns?",
    "wideRows": "Some rows have too many cells",
    "totalsRow": "Leave out totals and notes?",
    "dateOrder": "What comes first in a date?",
    "decimalMark": "Which is the decimal mark?",
    "creditSign": "Is a credit plus or minus?",
    "invalidValues": "Some values do not fit their column",
    "longCells": "Some texts are too long",
    "letterCase": "One value or two?"
  },
  "choice": {
    "header": {
      "none": "No, this row is data",
      "one-row": "Yes, these are the names",
      "two-rows": "Yes, in two rows"
    },
    "periodColumns": {
      "rows": "Turn into rows",
      "keep": "Keep as columns"
    },
    "extraColumns": {
      "skip_one": "Leave out the last column",
      "skip_other": "Leave out the last {{count, number}} columns"
    },
    "missingFields": {
      "blank_one": "Leave the field blank",
      "blank_other": "Leave {{count, number}} fields blank"
    },
    "wideRows": {
      "skip_one": "Leave out {{count, number}} row",
      "skip_other": "Leave out {{count, number}} rows",
      "shorten": "Drop only the extra cells"
    },
    "totalsRow": {
      "skip_one": "Leave out {{count, number}} row",
      "skip_other": "Leave out {{count, number}} rows",
      "keep": "Keep as data"
    },
    "dateOrder": {
      "dmy": "Day first",
      "mdy": "Month first",
      "ymd": "Year first"
    },
    "decimalMark": {
      "point": "Point: 1,234.56",
      "comma": "Comma: 1.234,56"
    },
    "creditSign": {
      "positive": "CR is plus, DR is minus",
      "negative": "CR is minus, DR is plus"
    },
    "invalidValues": {
      "blank_one": "Leave {{count, number}} cell blank",
      "blank_other": "Leave {{count, number}} cells blank",
      "keep": "Keep without converting"
    },
    "longCells": {
      "shorten_one": "Shorten {{count, number}} text",
      "shorten_other": "Shorten {{count, number}} texts"
    },
    "letterCase": {
      "merge": "Treat as one",
      "keep": "Keep apart"
    }
  },
  "outcome": {
    "encoding": "Text is read as {{choice}}",
    "sheet": "The sheet “{{choice}}” is read",
    "periodYear": "The periods start in {{choice}}",
    "header": {
      "none": "No header; data starts in row {{row}}",
      "one-row": "Header in row {{row}}",
      "two-rows": "Header in rows {{row}} and {{nextRow}}"
    },
    "periodColumns": {
      "rows": "{{count, number}} period columns become rows",
      "keep": "{{count, number}} period columns stay columns"
    },
    "extraColumns": {
      "skip_one": "{{count, number}} column is left out",
      "skip_other": "{{count, number}} columns are left out"
    },
    "missingFields": {
      "blank": "No values for {{column}}"
    },
    "wideRows": {
      "skip_one": "{{count, number}} row with too many cells is left out",
      "skip_other": "{{count, number}} rows with too many cells are left out",
      "shorten_one": "{{count, number}} row loses its extra cells",
      "shorten_other": "{{count, number}} rows lose their extra cells"
    },
    "totalsRow": {
      "skip_one": "{{count, number}} total or note is left out",
      "skip_other": "{{count, number}} totals or notes are left out",
      "keep_one": "{{count, number}} possible total is kept as data",
      "keep_other": "{{count, number}} possible totals are kept as data"
    },
    "dateOrder": {
      "dmy": "Dates start with the day",
      "mdy": "Dates start with the month",
      "ymd": "Dates start with the year"
    },
    "decimalMark": {
      "point": "The decimal mark is a point",
      "comma": "The decimal mark is a comma"
    },
    "creditSign": {
      "positive": "CR is plus, DR is minus",
      "negative": "CR is minus, DR is plus"
    },
    "invalidValues": {
      "blank_one": "{{count, number}} cell of {{column}} is left blank",
      "blank_other": "{{count, number}} cells of {{column}} are left blank",
      "keep_one": "{{column}} keeps {{count, number}} amount in another currency",
      "keep_other": "{{column}} keeps {{count, number}} amounts in another currency"
    },
    "longCells": {
      "shorten_one": "{{count, number}} text of {{column}} is shortened",
      "shorten_other": "{{count, number}} texts of {{column}} are shortened"
    },
    "letterCase": {
      "merge": "Letter case is ignored in {{column}}",
      "keep": "Letter case counts in {{column}}"
    }
  },
  submit: {
    append_one: 'Import {{count, number}} row',
    append_other: 'Import {{count, number}} rows',
    replace_one: 'Replace with {{count, number}} row',
    replace_other: 'Replace with {{count, number}} rows',
  },
  done_one: '{{count, number}} row imported',
  done_other: '{{count, number}} rows imported',
  duplicate: 'The file was already imported',
};
