import { useTranslation } from 'react-i18next';

import {
  MAX_DISMISSED_KEYS,
  MAX_FAVORITES,
  type PortalChoices,
  portalChoicesSchema,
} from '@core/portal/portal-choices';
import { getMemberId } from '@core/workspaces/workspaces';

import { useOptionalWorkspace, useWorkspace } from '@/contexts/workspace-context';
import { showToast } from '@/lib/toast';
import { updatePortalChoices } from '@/services/portal';

import { createSharedRead } from './shared-read';
import { useLiveDocument } from './use-live-read';
import { useWrite } from './use-write';

const NO_CHOICES = portalChoicesSchema.parse({});
const MAX_LENGTHS = { favoriteIds: MAX_FAVORITES, dismissedKeys: MAX_DISMISSED_KEYS };

function useChoicesListener(): PortalChoices & { isReady: boolean } {
  const owner = useOptionalWorkspace();
  const { data, status } = useLiveDocument(
    owner && {
      collection: 'portalChoices',
      id: getMemberId(owner.workspaceId, owner.userId),
      schema: portalChoicesSchema,
    },
  );
  return { ...(data && !owner?.viewedMember ? data : NO_CHOICES), isReady: status !== 'loading' };
}

/** The user's favourites and dismissed findings. There are none while they view as someone else. */
export const [PortalChoicesProvider, usePortalChoices] = createSharedRead(useChoicesListener);

/** A write that adds `items` to one of the lists, or removes them. A full list loses its oldest items. */
export function useChoiceWrite(list: keyof PortalChoices) {
  const owner = useWorkspace();
  return useWrite(({ items, isListed }: { items: string[]; isListed: boolean }) =>
    updatePortalChoices(owner, (choices) => {
      const others = choices[list].filter((item) => !items.includes(item));
      return { ...choices, [list]: (isListed ? [...others, ...items] : others).slice(-MAX_LENGTHS[list]) };
    }),
  );
}

export function useFavorite(dashboardId: string) {
  const { t } = useTranslation('portal');
  const { favoriteIds } = usePortalChoices();
  const write = useChoiceWrite('favoriteIds');
  const isFavorite = write.isPending ? write.variables.isListed : favoriteIds.includes(dashboardId);

  function toggleFavorite(): void {
    const replacesOldest = !isFavorite && favoriteIds.length === MAX_FAVORITES;
    write.mutate(
      { items: [dashboardId], isListed: !isFavorite },
      {
        onSuccess: () =>
          replacesOldest && showToast(t('favoriteLimit', { limit: MAX_FAVORITES }), { tone: 'info' }),
      },
    );
  }

  return { isFavorite, toggleFavorite };
}
