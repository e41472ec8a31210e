import IconWorldUpload from '@tabler/icons-react-native/IconWorldUpload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EVERYONE } from '@core/access/groups';
import type { DashboardDraft } from '@core/dashboards/dashboard-writes';

import { ReadBoundary } from '@/components/screen/read-boundary';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAudienceDescription, useGroups } from '@/hooks/use-groups';
import { useIsOffline } from '@/hooks/use-is-offline';

import { AudienceField } from './audience-field';
import { CollectionField } from './collection-field';
import type { DraftState } from './use-dashboard-draft';
import { useViewerAccess } from './use-viewer-access';
import { ViewerFields } from './viewer-fields';

interface PublishSheetProps {
  isOpen: boolean;
  draft: DraftState;
  isBusy: boolean;
  /** Receives exactly what the sheet shows. */
  onConfirm: (access: Pick<DashboardDraft, 'viewerFields' | 'audience' | 'collection'>) => void;
  onClose: () => void;
}

/** Shows what viewers will be able to see, before a dashboard is published or a published one is saved. */
export function PublishSheet({ isOpen, draft, isBusy, onConfirm, onClose }: PublishSheetProps) {
  const { isPublished, setViewerFields } = draft;
  const { t } = useTranslation(['editor', 'common']);
  const isOffline = useIsOffline();
  const { datasetsRead, entries, viewerFields } = useViewerAccess(draft, isOpen);
  const groupsRead = useGroups();
  const [chosenAudience, setChosenAudience] = useState<string[]>();
  const audience = chosenAudience ?? draft.stored?.dashboard.audience ?? [EVERYONE];
  const audienceText = useAudienceDescription()(audience);
  const [chosenCollection, setChosenCollection] = useState<string>();
  const collection = chosenCollection ?? draft.stored?.dashboard.collection ?? '';

  function closeSheet() {
    setChosenCollection(undefined);
    setChosenAudience(undefined);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t(isPublished ? 'viewerAccess' : 'publishSheet.title')}
      subtitle={audienceText ?? t('publishSheet.audience')}
      icon={IconWorldUpload}
      footer={
        <ButtonRow>
          <Button label={t('common:back')} variant="outline" isDisabled={isBusy} onPress={closeSheet} />
          <Button
            label={t(isPublished ? 'common:save' : 'publish')}
            isBusy={isBusy}
            isDisabled={isOffline || !viewerFields || audience.length === 0}
            onPress={() => viewerFields && onConfirm({ viewerFields, audience, collection })}
          />
        </ButtonRow>
      }
      onClose={closeSheet}
    >
      <ReadBoundary read={groupsRead} isCompact>
        {(groups) => <AudienceField groups={groups} value={audience} onChange={setChosenAudience} />}
      </ReadBoundary>
      {entries.map((access) => (
        <ViewerFields
          key={access.dataset.id}
          access={access}
          onChange={(fieldNames) =>
            setViewerFields({ ...draft.viewerFields, [access.dataset.id]: fieldNames })
          }
        />
      ))}
      <ReadBoundary read={datasetsRead} isCompact>
        {() => (
          <Text variant="small" tone="muted">
            {t(entries.length > 0 ? 'publishSheet.explanation' : 'publishSheet.noData')}
          </Text>
        )}
      </ReadBoundary>
      <CollectionField value={collection} onChange={setChosenCollection} />
    </Sheet>
  );
}
