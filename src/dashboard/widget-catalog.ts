import type { Icon } from '@tabler/icons-react-native';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import IconChartLine from '@tabler/icons-react-native/IconChartLine';
import IconGauge from '@tabler/icons-react-native/IconGauge';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import IconTable from '@tabler/icons-react-native/IconTable';

import type { FieldType } from '@core/datasets/fields';
import type { WidgetOptions, WidgetType } from '@core/widgets/widgets';

import type { AccentName } from '@/theme/themes';

interface WidgetKind {
  icon: Icon;
  accent: AccentName;
  /** The field types that it can group by, best first. Empty when it takes no dimension. */
  dimensionTypes: readonly FieldType[];
  hasMeasure: boolean;
  /** The space that a tile's body reserves while it loads, in points. */
  typicalHeight: number;
  /** The options that have an effect on it. */
  optionKeys: readonly (keyof WidgetOptions)[];
}

const MEASURE_OPTION_KEYS = ['format', 'denominator', 'comparison', 'dateField', 'goodDirection'] as const;
const GROUPING_OPTION_KEYS = ['grain', 'isBinned', 'sort', 'transform', 'splitBy'] as const;

/** Names and descriptions are under `types` in the `charts` namespace. */
export const WIDGET_CATALOG: Record<WidgetType, WidgetKind> = {
  line: {
    icon: IconChartLine,
    accent: 'blue',
    typicalHeight: 299,
    dimensionTypes: ['date', 'number', 'text'],
    hasMeasure: true,
    optionKeys: [...MEASURE_OPTION_KEYS, ...GROUPING_OPTION_KEYS],
  },
  bar: {
    icon: IconChartBar,
    accent: 'violet',
    typicalHeight: 217,
    dimensionTypes: ['text', 'date', 'number'],
    hasMeasure: true,
    optionKeys: [...MEASURE_OPTION_KEYS, ...GROUPING_OPTION_KEYS, 'seriesLayout', 'topCount'],
  },
  kpi: {
    icon: IconGauge,
    accent: 'emerald',
    typicalHeight: 126,
    dimensionTypes: [],
    hasMeasure: true,
    optionKeys: [...MEASURE_OPTION_KEYS, 'target'],
  },
  table: {
    icon: IconTable,
    accent: 'sky',
    typicalHeight: 270,
    dimensionTypes: [],
    hasMeasure: false,
    optionKeys: ['columns', 'rowSort'],
  },
  image: {
    icon: IconPhoto,
    accent: 'amber',
    typicalHeight: 238,
    dimensionTypes: [],
    hasMeasure: false,
    optionKeys: ['caption'],
  },
};
