import { useFormatters } from '@/i18n/use-formatters';
import type { FieldType } from '@core/fields';

/** A value of each type as the user's locale writes it. */
export function useInputExamples(): Record<FieldType, string> {
  const { formatNumberInput, formatDateInput } = useFormatters();
  return { text: '', number: formatNumberInput(1234.5), date: formatDateInput('2026-12-31') };
}
