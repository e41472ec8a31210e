import IconFileSpreadsheet from '@tabler/icons-react-native/IconFileSpreadsheet';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccentIcon } from '@/components/ui/accent-icon';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/i18n/use-formatters';
import type { DataFile } from '@/services/data-files';
import { spacing } from '@/theme/tokens';

interface FileCardProps {
  file: DataFile;
  action?: ReactNode;
  children: ReactNode;
}

export function FileCard({ file, action, children }: FileCardProps) {
  const { formatBytes } = useFormatters();
  return (
    <Card isPadded={false}>
      <ListRow
        leading={<AccentIcon icon={IconFileSpreadsheet} accent="emerald" size="large" />}
        title={file.name}
        subtitle={formatBytes(file.byteCount)}
        action={action}
      />
      {Children.toArray(children).length > 0 && <View style={styles.content}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
