import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useDatasetLimits } from '@/hooks/use-dataset-limits';
import { MAX_EDITABLE_ROWS, MEBIBYTE } from '@core/common/limits';
import type { Dataset } from '@core/datasets/datasets';

const WARNING_PERCENT = 80;

/** Warns before a limit stops the nightly load. */
export function SizeNotice({ dataset: { rowCount, byteCount } }: { dataset: Dataset }) {
  const { t } = useTranslation('loads');
  const limits = useDatasetLimits(rowCount > MAX_EDITABLE_ROWS);
  if (!limits) return null;
  const rowPercent = Math.floor((100 * rowCount) / limits.maxRowCount);
  const bytePercent = Math.floor((100 * byteCount) / limits.maxByteCount);
  if (Math.max(rowPercent, bytePercent) < WARNING_PERCENT) return null;
  const message =
    rowPercent >= bytePercent
      ? t('size.rows', { percent: rowPercent, limit: limits.maxRowCount })
      : t('size.bytes', { percent: bytePercent, limit: limits.maxByteCount / MEBIBYTE });
  return <Notice tone="warning" message={message} />;
}
