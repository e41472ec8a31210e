export const editor = {
  "newDashboard": "New dashboard",
  "editDashboard": "Edit dashboard",
  "cannotEdit": "Cannot edit this dashboard",
  "dashboardTitle": "Dashboard title",
  "dashboardTitlePlaceholder": "For example, Weekly sales",
  "dashboardTitleRequired": "Give the dashboard a title",
  "proposalTitle": "{{dataset}} overview",
  "copyTitle": "{{title}} (copy)",
  "addWidget": "Add widget",
  "editWidget": "Edit widget",
  "widgetUsage": "{{used}} of {{limit}} widgets",
  "widgetLimit": "The limit of {{limit}} widgets is reached",
  "collapseWidgets": "Collapse widgets",
  "expandWidgets": "Expand widgets",
  "actionsFor": "Actions for {{title}}",
  "duplicate": "Duplicate",
  "moveUp": "Move up",
  "moveDown": "Move down",
  "publish": "Publish",
  "unpublish": "Unpublish",
  "viewerAccess": "Access",
  "saveCopy": "Save as a copy",
  "states": {
    "draft": "Draft",
    "published": "Published"
  },
  "status": {
    "private": "Only you and admins see drafts",
    "unsaved": "Unsaved changes",
    "saved": "All changes saved",
    "updatesPortal": "Saving updates the portal",
    "offline": "Go online to save or publish"
  },
  "start": {
    "title": "No widgets yet",
    "message": "Get KPIs, a trend and breakdowns ready to adjust, or add widgets one by one.",
    "fromDataset": "Start from a dataset"
  },
  "noDatasets": {
    "title": "No datasets yet",
    "message": "Charts are drawn from a dataset. Import a file or enter rows, then come back here.",
    "action": "Add a dataset"
  },
  "form": {
    "type": "Type",
    "dataset": "Dataset",
    "dimension": "Dimension",
    "measure": "Measure",
    "rowCount": "Rows",
    "aggregation": "Aggregation",
    "numberMeasureHint": "Choose a number field as the measure to sum or average it.",
    "title": "Widget title",
    "more": "More",
    "moreSummary": {
      "line": "Split, running total, format, comparison",
      "bar": "Split, sort, top N, format, comparison",
      "kpi": "Median, ratio, format, target, comparison",
      "table": "Columns and row order"
    }
  },
  "aggregations": {
    "sum": "Sum",
    "count": "Count",
    "avg": "Avg",
    "min": "Min",
    "max": "Max",
    "distinct": "Distinct",
    "median": "Median",
    "ratio": "Ratio"
  },
  "options": {
    "extraAggregations": "Other aggregations",
    "denominator": "Divided by the sum of",
    "splitBy": "Split by",
    "noSplit": "No split",
    "seriesLayout": "Bars",
    "transform": "Show values as",
    "grain": "Period",
    "automatic": "Automatic",
    "isBinned": "Group in ranges",
    "isBinnedHint": "Such as 0–50 and 50–100, not value by value",
    "sort": "Sort",
    "topCount": "Show",
    "top": "Top {{limit}}",
    "allGroups": "Up to {{limit}}",
    "format": "Format",
    "decimals": "Decimal places",
    "comparison": "Compare with",
    "dateField": "Date field",
    "goodDirection": "Good news is",
    "target": "Target",
    "noTarget": "No target",
    "percentTarget": "Target in percent",
    "targetInvalid": "Enter a number",
    "columns": "Columns",
    "columnsHint": "Columns appear in the order you choose them.",
    "columnsRequired": "Choose at least one column",
    "rowSort": "Sort rows by",
    "loadOrder": "As loaded",
    "sortDirection": "Direction"
  },
  "seriesLayouts": {
    "stacked": "Stacked",
    "grouped": "Grouped",
    "percent": "100%"
  },
  "transforms": {
    "none": "Plain values",
    "running-total": "Running total",
    "share-of-total": "Share of total"
  },
  "sortOrders": {
    "largest": "Largest first",
    "smallest": "Smallest first",
    "label": "By label"
  },
  "sortDirections": {
    "asc": "Ascending",
    "desc": "Descending"
  },
  "formatStyles": {
    "number": "Number",
    "currency": "Currency",
    "percent": "Percent"
  },
  "comparisons": {
    "none": "Nothing",
    "previous-period": "Prior period",
    "previous-year": "Prior year"
  },
  "goodDirections": {
    "up": "A rise",
    "down": "A fall"
  },
  "publishSheet": {
    "title": "Publish to the portal",
    "audience": "Visible to everyone in the workspace",
    "fieldsOf": "Viewers can filter {{dataset}} by",
    "explanation": "Viewers can list the values of the ticked fields and break the charts down by them. Leave out anything confidential.",
    "noData": "This dashboard uses no dataset, so there is nothing to filter.",
    "tableWarning": "Viewers see every row of the columns shown in a table.",
    "reset": "Use the suggested fields"
  },
  "dashboardConflict": {
    "title": "Someone else saved first",
    "message": "This dashboard changed while you were editing. Save yours as a copy to keep both versions.",
    "reload": "Discard mine and load theirs"
  },
  "dashboardDeleted": {
    "title": "This dashboard was deleted",
    "message": "It was deleted while you were editing. Save a copy to keep your work."
  },
  "toasts": {
    "draftSaved": "Draft saved. Find it under Dashboards.",
    "portalUpdated": "Saved. The portal is updated.",
    "published": "Published to the portal",
    "unpublished": "Removed from the portal and kept as a draft",
    "copied": "Saved as “{{title}}”",
    "widgetRemoved": "Removed “{{title}}”",
    "deleted": "Moved to Recently deleted",
    "restored": "Restored as a draft"
  },
  "list": {
    "title": "Dashboards",
    "create": "Create dashboard",
    "search": "Search dashboards",
    "show": "Dashboards to show",
    "noMatchesHint": "Try another word from the title.",
    "tabs": {
      "all": "All",
      "draft": "Drafts",
      "published": "Published",
      "archived": "Recently deleted"
    },
    "empty": {
      "all": "No dashboards yet",
      "draft": "No drafts",
      "published": "Nothing published",
      "archived": "Nothing deleted"
    },
    "emptyHint": {
      "all": "Tap + to build one from your data.",
      "draft": "Tap + to start one. It stays off the portal until you publish it.",
      "published": "Publish a draft to put it on the portal.",
      "archived": "Deleted dashboards can be restored here for {{days}} days."
    },
    "details_one": "{{count}} widget · {{time}}",
    "details_other": "{{count}} widgets · {{time}}",
    "owner": "By {{name}}",
    "colleague": "another member",
    "formerMember": "a former member",
    "daysLeft_one": "{{count}} day left",
    "daysLeft_other": "{{count}} days left",
    "restore": "Restore",
    "restoreDashboard": "Restore {{title}}",
    "needsWidget": "Add a widget first",
    "deleteTitle": "Delete “{{title}}”?",
    "deleteDraft": "You can restore it from Recently deleted for {{days}} days.",
    "deletePublished": "It leaves the portal at once. You can restore it from Recently deleted for {{days}} days."
  }
};
