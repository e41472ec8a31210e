import IconListNumbers from '@tabler/icons-react-native/IconListNumbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryBoundary } from '@/components/screen/query-boundary';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ListRow, ListRows } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useDatasetQuery } from '@/hooks/use-dataset-query';
import { createThemedStyles } from '@/theme/use-theme';
import { MAX_ORDERED_VALUE_LENGTH, MAX_ORDERED_VALUES } from '@core/api/fields';

const DISC_SIZE = 28;
const SUMMARIZED_VALUE_COUNT = 5;

interface ValueOrderProps {
  datasetId: string;
  fieldName: string;
  /** Empty for the default order. */
  value: string[];
  onChange: (valueOrder: string[]) => void;
}

/** A tap gives a value the next position, and another tap takes it back. Rows stay where they are meanwhile. */
function ValueOrderList({ datasetId, fieldName, value: order, onChange }: ValueOrderProps) {
  const { t } = useTranslation(['fields', 'common']);
  const styles = useStyles();
  const [initialOrder] = useState(order);
  const query = useDatasetQuery<'values'>(
    { kind: 'values', source: { datasetId }, field: fieldName },
    { datasetIds: [datasetId] },
  );

  function renderValue(value: string, rowCount: number) {
    const position = order.indexOf(value) + 1;
    const isOrdered = position > 0;
    return (
      <ListRow
        key={value}
        title={value}
        value={t('common:rowCount', { count: rowCount })}
        leading={
          <View style={[styles.disc, isOrdered && styles.filledDisc]}>
            {isOrdered && (
              <Text variant="small" weight="semibold" tone="onSolid" maxFontSizeMultiplier={1.2}>
                {position}
              </Text>
            )}
          </View>
        }
        isDisabled={
          !isOrdered && (order.length >= MAX_ORDERED_VALUES || value.length > MAX_ORDERED_VALUE_LENGTH)
        }
        onPress={() => onChange(isOrdered ? order.filter((other) => other !== value) : [...order, value])}
      />
    );
  }

  return (
    <QueryBoundary query={query}>
      {({ values, matchCount }) => {
        const rowCounts = new Map(initialOrder.map((value) => [value, 0]));
        for (const { value, count } of values) if (typeof value === 'string') rowCounts.set(value, count);
        return (
          <>
            <ListRows isFullBleed>
              {Array.from(rowCounts, ([value, count]) => renderValue(value, count))}
            </ListRows>
            {rowCounts.size === 0 && <Text tone="muted">{t('order.empty')}</Text>}
            {matchCount > values.length && (
              <Text variant="small" tone="muted">
                {t('moreValues', { count: matchCount - values.length })}
              </Text>
            )}
          </>
        );
      }}
    </QueryBoundary>
  );
}

export function ValueOrderField({
  texts,
  ...props
}: ValueOrderProps & { texts?: { title: string; instruction: string } }) {
  const { fieldName, value: order, onChange } = props;
  const { t } = useTranslation(['fields', 'common']);
  const { title = t('order.title'), instruction = t('order.instruction') } = texts ?? {};
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const summary =
    order.slice(0, SUMMARIZED_VALUE_COUNT).join(', ') + (order.length > SUMMARIZED_VALUE_COUNT ? '…' : '');

  return (
    <>
      <ListRows isFullBleed>
        <ListRow
          title={title}
          subtitle={summary || t('order.automatic')}
          hasChevron
          onPress={() => setIsOpen(true)}
        />
      </ListRows>
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        size="tall"
        icon={IconListNumbers}
        title={title}
        subtitle={fieldName}
        footer={
          <ButtonRow>
            <Button
              label={t('common:clear')}
              variant="outline"
              isDisabled={order.length === 0}
              onPress={() => onChange([])}
            />
            <Button label={t('common:done')} onPress={closeSheet} />
          </ButtonRow>
        }
      >
        <Text tone="muted">{instruction}</Text>
        <ValueOrderList {...props} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: DISC_SIZE / 2,
  },
  filledDisc: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
