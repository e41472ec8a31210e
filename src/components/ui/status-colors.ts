import { useTheme } from '@/theme/use-theme';

const COLOR_ROLES_BY_TONE = {
  neutral: { background: 'fill', foreground: 'text' },
  brand: { background: 'brandTint', foreground: 'brandText' },
  warning: { background: 'warningTint', foreground: 'warningText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
} as const;

export type StatusTone = keyof typeof COLOR_ROLES_BY_TONE;

export function useStatusColors(tone: StatusTone) {
  const { colors } = useTheme();
  const roles = COLOR_ROLES_BY_TONE[tone];
  return { backgroundColor: colors[roles.background], color: colors[roles.foreground] };
}
