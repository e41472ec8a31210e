import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChartText } from './chart-text';

export function DrillHint() {
  const { t } = useTranslation('charts');
  return (
    <ChartText variant="caption" tone="muted" style={styles.hint}>
      {t('bars.drillHint')}
    </ChartText>
  );
}

const styles = StyleSheet.create({ hint: { flexShrink: 1, alignSelf: 'center' } });
