export type AccentName = 'emerald' | 'blue' | 'amber' | 'violet' | 'sky' | 'teal';

interface Accent {
  /** Stripes, borders, bars and lines. */
  base: string;
  /** A 12% wash of `base`. */
  tint: string;
  /** Text and icons on `tint` or on a card. */
  text: string;
}

/** `hexColor` is `#rrggbb`; `opacity` is 0–1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

function createAccent(base: string, text: string): Accent {
  return { base, tint: applyOpacity(base, 0.12), text };
}

/** A role ending in `Text` has a contrast of at least 4.5:1 on the page, on cards and on its tint. */
const LIGHT_COLORS = {
  page: '#e8e8e8',
  card: '#fafafa',
  surface: '#f3f3f3',
  input: '#ffffff',
  fill: '#e3e3e3',
  border: '#d4d4d4',
  borderStrong: '#8a8a8a',
  rule: '#e3e3e3',
  text: '#404040',
  mutedText: '#636363',
  onSolid: '#ffffff',
  brand: '#15803d',
  brandTint: '#dcfce7',
  brandText: '#166534',
  danger: '#bf4040',
  dangerTint: '#fee2e2',
  dangerText: '#b91c1c',
  success: '#16a34a',
  warning: '#f59e0b',
  warningTint: '#fef3c7',
  warningText: '#92400e',
  /** Comparison lines, "Other" bars and values outside a selection. */
  chartMuted: '#a3a3a3',
  pressed: '#0000000f',
  scrim: '#00000080',
  transparent: 'transparent',
};
type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  page: '#1c1c1c',
  card: '#262626',
  surface: '#303030',
  input: '#2f2f2f',
  fill: '#3a3a3a',
  border: '#454545',
  borderStrong: '#858585',
  rule: '#3a3a3a',
  text: '#d9d9d9',
  mutedText: '#a8a8a8',
  onSolid: '#ffffff',
  brand: '#15803d',
  brandTint: '#14361f',
  brandText: '#22c55e',
  danger: '#a14040',
  dangerTint: '#421d1d',
  dangerText: '#f87171',
  success: '#22c55e',
  warning: '#fbbf24',
  warningTint: '#40300f',
  warningText: '#fcd34d',
  chartMuted: '#737373',
  pressed: '#ffffff14',
  scrim: '#00000099',
  transparent: 'transparent',
};

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  accents: Record<AccentName, Accent>;
  /** Colours of a split chart's series, in order. They and `chartMuted` stay apart under each kind of colour blindness. */
  series: readonly string[];
  /** The strongest colours of a heat map, and the text on its lighter cells. */
  heat: { positive: string; negative: string; darkText: string };
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  accents: {
    emerald: createAccent('#10b981', '#047857'),
    blue: createAccent('#3b82f6', '#1d4ed8'),
    amber: createAccent('#f59e0b', '#a14a08'),
    violet: createAccent('#8b5cf6', '#6d28d9'),
    sky: createAccent('#0ea5e9', '#0369a1'),
    teal: createAccent('#0d9488', '#115e59'),
  },
  series: [
    '#2e5be5',
    '#f8a626',
    '#009e4f',
    '#7a9dff',
    '#bb398d',
    '#0bcfee',
    '#862700',
    '#61009b',
    '#ff4906',
    '#122f51',
  ],
  heat: { positive: '#0f766e', negative: '#c2410c', darkText: '#000000' },
  shadows: { card: '0 1px 3px #0000000f', raised: '0 4px 12px #00000026' },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  accents: {
    emerald: createAccent('#34d399', '#6ee7b7'),
    blue: createAccent('#60a5fa', '#93c5fd'),
    amber: createAccent('#fbbf24', '#fcd34d'),
    violet: createAccent('#a78bfa', '#c4b5fd'),
    sky: createAccent('#38bdf8', '#7dd3fc'),
    teal: createAccent('#2dd4bf', '#5eead4'),
  },
  series: [
    '#4b7eec',
    '#fdc728',
    '#00bc5a',
    '#b4b0ff',
    '#f900ae',
    '#afe9ff',
    '#834e00',
    '#452cff',
    '#ff86b5',
    '#f3f1b0',
  ],
  heat: { positive: '#2dd4bf', negative: '#fdba74', darkText: '#000000' },
  shadows: { card: '0 1px 3px #00000033', raised: '0 4px 16px #00000080' },
};

/** For paper, which is white whatever the device's appearance. */
export const PRINT_THEME: Theme = { ...LIGHT_THEME, colors: { ...LIGHT_COLORS, card: '#ffffff' } };
