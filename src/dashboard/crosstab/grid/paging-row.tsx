import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Pager } from '@/components/ui/pager';

import { RefreshFailure } from '../../components/widget-states';
import type { PagingLine } from '../use-table-lines';
import { CELL_PADDING, LABEL_INDENT } from './grid-layout';

/** Leads from the first few inner groups of an outer group to all of them. */
export function PagingRow({ line: { childCount, pageIndex, read, onPageChange } }: { line: PagingLine }) {
  const { t } = useTranslation('crosstabs');
  if (pageIndex !== undefined)
    return <Pager pageIndex={pageIndex} rowCount={childCount} onPageChange={onPageChange} />;
  if (read?.error) return <RefreshFailure read={read} />;
  return (
    <Button
      variant="link"
      size="small"
      label={t('showAll', { count: childCount })}
      isBusy={read !== undefined}
      onPress={() => onPageChange(0)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  // Less the link's own padding and border.
  button: { alignSelf: 'flex-start', marginLeft: CELL_PADDING + LABEL_INDENT - 5 },
});
