import IconClipboard from '@tabler/icons-react-native/IconClipboard';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineNotice } from '@/components/screen/offline-notice';
import { Screen } from '@/components/screen/screen';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-is-offline';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';
import type { LoadResult } from '@core/api/datasets';
import type { CellValue } from '@core/datasets/fields';
import type { DomainError } from '@core/errors/domain-error';

import { usePastedCells } from '../import/use-pasted-cells';
import { CellEditor } from './cell-editor';
import { RowGrid } from './row-grid';
import type { RowGridState } from './use-row-grid';

interface RowGridScreenProps {
  title: string;
  grid: RowGridState;
  save: UseMutationResult<LoadResult, DomainError, CellValue[][]>;
  saveLabel: string;
  isSaveDisabled?: boolean;
  secondaryAction: ReactNode;
}

export function RowGridScreen({
  title,
  grid,
  save,
  saveLabel,
  isSaveDisabled = false,
  secondaryAction,
}: RowGridScreenProps) {
  const { t } = useTranslation(['datasets', 'common']);
  const styles = useStyles();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const paste = usePastedCells(grid.fields, grid.addPastedRows);
  const { examples } = grid;
  const activeField = grid.activeCell && grid.fields[grid.activeCell.columnIndex];

  const toolbar = (
    <View style={styles.toolbar}>
      <View style={styles.fill}>
        <Text weight="semibold">{t('common:rowCount', { count: grid.filledRowCount })}</Text>
        <Text variant="caption" tone="muted">
          {t('grid.formats', { number: examples.number, date: examples.date })}
        </Text>
      </View>
      <Button
        label={t('grid.paste')}
        icon={IconClipboard}
        variant="outline"
        size="small"
        isBusy={paste.isReading}
        isDisabled={save.isPending || isOffline}
        onPress={paste.pasteCells}
      />
    </View>
  );

  const saveBar = (
    <>
      {save.error && (
        <Notice
          tone="danger"
          message={
            save.error.reason === 'batchIdReused' ? t('grid.alreadySaved') : getErrorMessage(save.error)
          }
        />
      )}
      <OfflineNotice />
      <ButtonRow>
        {secondaryAction}
        <Button
          label={saveLabel}
          isBusy={save.isPending}
          isDisabled={isOffline || isSaveDisabled || paste.isReading}
          onPress={() => grid.submitRows(save.mutate)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen
      title={title}
      isScrollable={false}
      toolbar={toolbar}
      footer={
        grid.activeCell && activeField ? (
          <CellEditor
            grid={grid}
            cell={grid.activeCell}
            field={activeField}
            onPasteCells={paste.pasteCells}
          />
        ) : (
          saveBar
        )
      }
    >
      <View style={[styles.fill, save.isPending && styles.saving]}>
        <RowGrid grid={grid} />
      </View>
      {paste.questionSheet}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
  // An edit made during the save would be lost when the screen closes.
  saving: { opacity: 0.6, pointerEvents: 'none' },
}));
