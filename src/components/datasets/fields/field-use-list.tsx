import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import { describeRule } from '@core/alerts/describe-alert';
import type { AffectedViews } from '@core/api/fields';

import type { FieldUse } from './field-uses';

export function NameGroup({ title, names }: { title: string; names: readonly string[] }) {
  if (names.length === 0) return null;
  return (
    <View accessible>
      <Text weight="semibold">{title}</Text>
      <Text variant="small" tone="muted">
        {names.join(' · ')}
      </Text>
    </View>
  );
}

export function FieldUseList({ uses }: { uses: readonly FieldUse[] }) {
  const { t } = useTranslation('fields');
  return uses.map(({ kind, names }) => <NameGroup key={kind} title={t(`uses.${kind}`)} names={names} />);
}

export function AffectedViewList({ views }: { views: AffectedViews }) {
  const { t } = useTranslation('fields');
  const wording = { t: useTranslation('charts').t, formatters: useFormatters() };
  const describeOthers = (count: number) => (count > 0 ? [t('uses.ofOthers', { count })] : []);
  const alertNames = views.alerts.map((alert) => describeRule(alert, wording));
  return (
    <>
      <NameGroup title={t('uses.defaultView')} names={views.defaultViewTitles} />
      <NameGroup
        title={t('uses.bookmarks')}
        names={[...views.bookmarkNames, ...describeOthers(views.otherBookmarkCount)]}
      />
      <NameGroup title={t('uses.alerts')} names={[...alertNames, ...describeOthers(views.otherAlertCount)]} />
    </>
  );
}
