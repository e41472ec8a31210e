import { formatInviteCode, getUseLimit, type Invite } from '@core/workspaces/invites';
import IconCopy from '@tabler/icons-react-native/IconCopy';
import IconShare from '@tabler/icons-react-native/IconShare';
import IconTicket from '@tabler/icons-react-native/IconTicket';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useWorkspace } from '@/contexts/workspace-context';
import { useGroupNames } from '@/hooks/use-groups';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useWrite } from '@/hooks/use-write';
import { useFormatters } from '@/i18n/use-formatters';
import { showToast } from '@/lib/toast';
import { revokeInvite } from '@/services/workspaces';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/use-theme';

const QR_CODE_SIZE = 180;
const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator;

interface InviteSheetProps {
  invite: Invite;
  isOpen: boolean;
  onClose: () => void;
}

export function InviteSheet({ invite, isOpen, onClose }: InviteSheetProps) {
  const { t } = useTranslation(['teams', 'common']);
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { workspace, workspaceId } = useWorkspace();
  const isOffline = useIsOffline();
  const groupNames = useGroupNames()(invite.groupIds);
  const code = formatInviteCode(invite.code);
  const revocation = useWrite(() => revokeInvite({ workspaceId, code: invite.code }), {
    onSuccess: () => showToast(t('invites.revoked')),
  });

  function describeRemainingUses(): string {
    const limit = getUseLimit(invite);
    if (limit === null) return t('invites.multipleUse');
    const count = limit - invite.usedCount;
    return count > 0 ? t('invites.remainingUses', { count }) : t('invites.used');
  }

  async function copyCode() {
    if (await setStringAsync(code)) showToast(t('common:copied'));
  }

  function shareCode() {
    // A browser rejects when the user dismisses the share sheet.
    Share.share({ message: t('invites.shareMessage', { workspace: workspace.name, code }) }).catch(
      () => undefined,
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      icon={IconTicket}
      title={t('invites.codeTitle')}
      subtitle={[t(`common:role.${invite.role}`), groupNames].filter(Boolean).join(' · ')}
      footer={
        <ButtonRow>
          <Button
            label={t('common:copy')}
            icon={IconCopy}
            variant={CAN_SHARE ? 'outline' : 'solid'}
            onPress={() => void copyCode()}
          />
          {CAN_SHARE && <Button label={t('invites.share')} icon={IconShare} onPress={shareCode} />}
        </ButtonRow>
      }
    >
      <View style={styles.content}>
        <View accessible role="img" aria-label={t('invites.qrLabel')} style={styles.qrCode}>
          <QRCode value={invite.code} size={QR_CODE_SIZE} quietZone={spacing.xl} />
        </View>
        <Text variant="display" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
          {code}
        </Text>
        <Text tone="muted" align="center">
          {t('invites.validUntil', { time: formatTime(invite.expiresAt) })}
          {'\n'}
          {describeRemainingUses()}
        </Text>
        <Button
          label={t('invites.revoke')}
          variant="dangerOutline"
          size="small"
          isDisabled={isOffline}
          isBusy={revocation.isPending}
          onPress={() => revocation.mutate()}
        />
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { alignItems: 'center', gap: spacing.md },
  qrCode: { overflow: 'hidden', borderWidth: 1, borderColor: colors.border, borderRadius: radius.sheet },
  code: { letterSpacing: 3 },
}));
