export const MAX_ROWS_PER_DATASET = 200_000;
export const MAX_DATASETS_PER_WORKSPACE = 500;
export const MAX_FIELDS_PER_DATASET = 100;
export const MAX_FIELD_NAME_LENGTH = 40;
export const MAX_CELL_LENGTH = 1_000;
/** Keeps every sum over a full dataset finite. */
export const MAX_MAGNITUDE = 1e100;
export const MAX_DATASET_NAME_LENGTH = 60;
export const MAX_EDITABLE_ROWS = 1_000;

export const MEBIBYTE = 1024 * 1024;
/** Cloud Functions accepts 32 MB per request; larger files are sent in parts. */
export const MAX_REQUEST_BYTES = 30 * MEBIBYTE;
/** Applies to the sum of a file's parts, and again to its content after decompression. */
export const MAX_FILE_BYTES = 200 * MEBIBYTE;

export const MIN_WORKSPACE_NAME_LENGTH = 3;
export const MAX_WORKSPACE_NAME_LENGTH = 60;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_VALIDITY_DAYS = 7;
export const ARCHIVE_RETENTION_DAYS = 30;

export const MAX_TITLE_LENGTH = 80;
export const MAX_CAPTION_LENGTH = 200;
export const MAX_WIDGETS_PER_DASHBOARD = 20;
export const MAX_BOOKMARKS_PER_DASHBOARD = 50;
export const MAX_BOOKMARK_NAME_LENGTH = 40;

export const MAX_GROUPS = 50;
/** The series of a split that are kept by name. One more holds the rest. */
export const SERIES_COUNTS = { default: 5, max: 9 };
export const ROWS_PER_PAGE = 50;
export const MAX_REQUESTS_PER_CALL = 50;
export const MAX_FILTERS_PER_REQUEST = 50;
export const MAX_VALUES_PER_FILTER = 1_000;
export const CALL_TIMEOUT_MS = 15_000;
