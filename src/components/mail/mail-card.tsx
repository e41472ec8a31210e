import IconMail from '@tabler/icons-react-native/IconMail';
import { useTranslation } from 'react-i18next';

import { DEFAULT_MAIL_SETTINGS, type MailSettings, mailSettingsSchema } from '@core/mail/mail-settings';
import { hasPermission } from '@core/workspaces/permissions';
import { getMemberId } from '@core/workspaces/workspaces';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { useSession } from '@/contexts/session-context';
import { useWorkspace } from '@/contexts/workspace-context';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useLiveDocument } from '@/hooks/use-live-read';
import { usePortalChoices } from '@/hooks/use-portal-choices';
import { useWrite } from '@/hooks/use-write';
import { saveMailSettings } from '@/services/alerts';

import { ScheduleFields } from './schedule-fields';

type Changes = Partial<Pick<MailSettings, 'schedule' | 'mailsLoadNotices'>>;

function MailFields({ stored }: { stored: MailSettings }) {
  const { t } = useTranslation('alerts');
  const { workspace, workspaceId, role } = useWorkspace();
  const { email } = useSession();
  const { favoriteIds, isReady } = usePortalChoices();
  const save = useWrite((changes: Changes) => saveMailSettings({ workspaceId, ...changes }));
  const isDisabled = useIsOffline() || save.isPending;
  const { schedule, mailsLoadNotices } = { ...stored, ...(save.isPending && save.variables) };
  return (
    <>
      <ScheduleFields
        schedule={schedule}
        onChange={(changed) => save.mutate({ schedule: changed })}
        isDisabled={isDisabled}
      />
      <Text variant="caption" tone="muted">
        {schedule
          ? t('mail.delivery', { email, timeZone: workspace.timeZone.replaceAll('_', ' ') })
          : t('mail.hint')}
      </Text>
      {schedule && isReady && favoriteIds.length === 0 && (
        <Notice tone="warning" message={t('mail.noFavorites')} />
      )}
      {!workspace.mailShowsFigures && <Notice message={t('mail.noFigures')} />}
      {hasPermission(role, 'build') && (
        <SwitchRow
          label={t('mail.loads')}
          description={t('mail.loadsHint')}
          value={mailsLoadNotices}
          onChange={(isOn) => save.mutate({ mailsLoadNotices: isOn })}
          isDisabled={isDisabled}
        />
      )}
    </>
  );
}

export function MailCard() {
  const { t } = useTranslation('alerts');
  const { workspaceId, userId } = useWorkspace();
  const read = useLiveDocument({
    collection: 'mailSettings',
    id: getMemberId(workspaceId, userId),
    schema: mailSettingsSchema,
  });
  return (
    <Card icon={IconMail} title={t('mail.title')}>
      <ReadBoundary read={read} isCompact>
        {(settings) => <MailFields stored={settings ?? DEFAULT_MAIL_SETTINGS} />}
      </ReadBoundary>
    </Card>
  );
}
