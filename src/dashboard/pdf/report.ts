// What a PDF holds, in words and pictures. Nothing here or in its layout knows a widget type.

type TextTone = 'default' | 'muted' | 'brand' | 'danger' | 'warning';

export interface TextStyle {
  /** In PDF points. */
  fontSize: number;
  isBold?: boolean;
  tone?: TextTone;
  isRightAligned?: boolean;
}

/** A text that wraps at `width`, in PDF points. */
export interface Paragraph extends TextStyle {
  text: string;
  width: number;
}

export interface Picture {
  format: 'jpg' | 'png';
  base64: string;
  /** In ascending order, as fractions of its height: where a page may end. */
  breaks: number[];
}

export interface ReportText {
  text: string;
  tone?: TextTone;
}

export interface ReportTable {
  columns: { name: string; isNumeric: boolean }[];
  /** An `inner` row belongs to the `subtotal` above it. */
  rows: { cells: ReportText[]; level?: 'subtotal' | 'inner' | 'total' }[];
  notes: string[];
}

export interface ReportBlock {
  title: string;
  /** Under the title. */
  captions: ReportText[];
  /** Shares a row with its neighbours that have this too. */
  isCompact?: boolean;
  text?: string;
  table?: ReportTable;
  /** `width` is in PDF points. */
  drawPicture?: (width: number) => Promise<Picture>;
}

export interface Report {
  title: string;
  workspaceName: string;
  /** "East only". It stands on every page. */
  restriction: string | null;
  period: string | null;
  /** The filters and the data time. */
  captions: string[];
  blocks: ReportBlock[];
}

export const LINE_HEIGHT_FACTOR = 1.35;
/** Above and below a pictured paragraph, in PDF points, for the scripts whose marks rise beyond their line. */
export const PARAGRAPH_BLEED = 2;
