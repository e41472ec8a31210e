import { useNavigation } from '@react-navigation/native';
import IconDatabaseExclamation from '@tabler/icons-react-native/IconDatabaseExclamation';
import { sort } from 'd3-array';

import { describeLoadNotice } from '@core/alerts/describe-alert';
import { loadNoticeSchema } from '@core/alerts/load-notices';

import { ExpandableRows } from '@/components/datasets/expandable-rows';
import { ReadBoundary } from '@/components/screen/read-boundary';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useWorkspace } from '@/contexts/workspace-context';
import { useLiveQuery } from '@/hooks/use-live-read';
import { useLanguage } from '@/i18n/language-store';

import { useWording } from '../hooks/use-wording';

/** Analysts and admins only. It draws nothing while all loads have gone well. */
export function LoadNoticesCard() {
  const { t, formatters } = useWording();
  const language = useLanguage();
  const navigation = useNavigation();
  const { workspaceId, userId } = useWorkspace();
  const read = useLiveQuery({
    collection: 'loadNotices',
    where: { workspaceId, userId },
    schema: loadNoticeSchema,
  });
  if (!read.data?.length && !read.error) return null;
  return (
    <Card icon={IconDatabaseExclamation} title={t('loadsTitle', { ns: 'alerts' })} isPadded={false}>
      <ReadBoundary read={read} isCompact>
        {(notices) => (
          <ExpandableRows collapsedCount={2}>
            {sort(notices, ({ createdAt }) => -createdAt).map((notice) => {
              const { title, cause } = describeLoadNotice(notice, language, t);
              return (
                <ListRow
                  key={notice.id}
                  title={title}
                  subtitle={`${formatters.formatTime(notice.createdAt)} · ${cause}`}
                  hasChevron
                  onPress={() => navigation.navigate('Dataset', { datasetId: notice.datasetId })}
                />
              );
            })}
          </ExpandableRows>
        )}
      </ReadBoundary>
    </Card>
  );
}
