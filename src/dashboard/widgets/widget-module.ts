import type { Icon } from '@tabler/icons-react-native';
import type { ParseKeys, TFunction } from 'i18next';
import type { ComponentType } from 'react';
import type { Control } from 'react-hook-form';

import type { QueryRequest } from '@core/api/queries';
import type { CrosstabOrder } from '@core/queries/crosstab';
import type { ChartResult, WidgetResult } from '@core/queries/results';
import type { RowSort, WidgetDefinition, WidgetOptions, WidgetType } from '@core/widgets/widgets';

import type { TableSource } from '@/components/export/use-table-export';
import type { Formatters } from '@/i18n/use-formatters';
import type { ExportTable } from '@/lib/spreadsheets/spreadsheet';
import type { AccentName } from '@/theme/themes';

import type { DefinitionControlsProps } from '../editor/controls/field-select';
import type { DatasetProfile } from '../proposals/widget-defaults';
import type { SharedView, WidgetControls, WidgetSnapshot } from '../widget-actions';

// A module's files get the title and the accent as props, because importing `WIDGET_MODULES` would be circular.

/** `chart` and `table` are the two modes of the full-screen view; the other two are their shared pictures. */
export type WidgetDisplay = 'tile' | 'chart' | 'table' | 'image' | 'table-image';

export interface SnapshotViewProps<Result = ChartResult> {
  /** Its result has at least one row. */
  snapshot: WidgetSnapshot<Result>;
  title: string;
  accent: AccentName;
  display: WidgetDisplay;
  controls: WidgetControls | undefined;
}

export interface ResultViewProps<Result> extends SnapshotViewProps<Result> {
  onPageChange: (pageIndex: number) => void;
  onRowSortChange: (rowSort: RowSort) => void;
  onGroupSortChange: (groupSort: CrosstabOrder) => void;
}

export interface ThumbnailProps<Result = ChartResult> {
  widget: WidgetDefinition;
  result: Result;
  accent: AccentName;
}

export interface StaticViewProps {
  widget: WidgetDefinition;
  title: string;
  isInteractive: boolean;
}

/** The widget form's text inputs: `title` and the keys of `textOptions`. */
export type FormTexts = Record<string, string>;

/** An option that is typed. The form validates its text, and applies it to the preview after a pause. */
export interface TextOption {
  formatText: (definition: WidgetDefinition, formatters: Formatters) => string;
  /** Null if `text` is invalid. */
  parseText: (text: string, definition: WidgetDefinition, formatters: Formatters) => WidgetOptions | null;
}

export interface QueryFormProps extends DefinitionControlsProps {
  control: Control<FormTexts>;
}

export interface StaticFormProps extends Omit<QueryFormProps, 'fields'> {
  dashboardId: string;
}

interface FormSections<Props> {
  /** The controls that every author needs, above the title. */
  Fields?: ComponentType<Props>;
  /** The other controls, below the title. */
  Options?: ComponentType<Props>;
  textOptions?: Record<string, TextOption>;
  /** False while the author still has to choose something. */
  isComplete: (definition: WidgetDefinition) => boolean;
}

/** The content of a shared spreadsheet: the result on screen, the rows on all pages of a request, or the type's choice. */
export type DataExport<Result> =
  | {
      source: 'result';
      getTable: (view: SharedView<Result>, t: TFunction<'charts'>, formatters: Formatters) => ExportTable;
    }
  | { source: 'pages'; getRequest: (snapshot: WidgetSnapshot<Result>) => QueryRequest<'widget'> }
  | {
      source: 'custom';
      getSource: (view: SharedView<Result>, t: TFunction<'charts'>, formatters: Formatters) => TableSource;
    };

interface BaseModule {
  icon: Icon;
  accent: AccentName;
  /** The gallery's picture, as SVG paths in a 72 × 40 box: `fill` as a pale area, `stroke` on top of it. */
  sketch: { fill: string; stroke: string };
  /** The space that a tile's body reserves while it loads, in points. */
  typicalHeight: number;
  /** Shares a row with a neighbour that has this too. Its header has no room for the menu, so its view offers it. */
  isHalfWidth?: boolean;
  /** Its view names the dates of `options.window`, so the tile does not. */
  namesWindow?: boolean;
  /** The title of a widget that has none. Default: the type's name. */
  getDefaultTitle?: (definition: WidgetDefinition, t: TFunction<'charts'>) => string;
}

/** A type that draws the result of a query. */
export interface QueryWidgetModule<Result = WidgetResult> extends BaseModule {
  kind: 'query';
  /** Draws the `tile`, `chart` and `table` displays. */
  View: ComponentType<ResultViewProps<Result>>;
  /** Shown in the full-screen toolbar. */
  Summary?: ComponentType<{ result: Result }>;
  Thumbnail: ComponentType<ThumbnailProps<Result>>;
  /** Draws the `image` and `table-image` displays. */
  SharedImage: ComponentType<SnapshotViewProps<Result>>;
  /** What `SharedImage` draws for a PDF. Default: `image`. */
  printedDisplay?: WidgetDisplay;
  dataExport: DataExport<Result>;
  form: FormSections<QueryFormProps> & {
    /** Says what `Options` holds while it is collapsed. */
    optionsSummaryKey: ParseKeys<'charts'>;
    /** The type that it becomes when the author adds a measure. */
    multiMeasureType?: WidgetType;
    createDefault: (profile: DatasetProfile) => WidgetDefinition;
  };
}

/** A type that draws only what its definition holds. */
export interface StaticWidgetModule extends BaseModule {
  kind: 'static';
  View: ComponentType<StaticViewProps>;
  /** Takes the place of the whole tile, except where the editor needs its header. */
  UnframedView?: ComponentType<{ widget: WidgetDefinition }>;
  Thumbnail: ComponentType<{ widget: WidgetDefinition }>;
  form: FormSections<StaticFormProps>;
}

export type WidgetModule = QueryWidgetModule | StaticWidgetModule;

/**
 * Widens `Result` to every result, so that all modules fit one table. The cast holds because the app accepts
 * a result only if its `definitionHash` is that of the widget, which includes the type.
 */
export function defineQueryModule<Result>(parts: Omit<QueryWidgetModule<Result>, 'kind'>): QueryWidgetModule {
  return { ...parts, kind: 'query' } as unknown as QueryWidgetModule;
}
