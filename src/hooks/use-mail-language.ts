import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/contexts/session-context';
import { saveMailSettings } from '@/services/alerts';

import { useMemberships } from './use-memberships';

/**
 * Returns a function that makes the app's language that of the user's mail in all workspaces. A failure is not
 * shown: the user asked for something else, and the next saved alert or subscription sets the language too.
 */
export function useMailLanguageSync(): () => void {
  const { data: memberships = [] } = useMemberships(useSession().userId);
  const { mutate } = useMutation({
    mutationFn: () => Promise.all(memberships.map(({ workspaceId }) => saveMailSettings({ workspaceId }))),
  });
  return mutate;
}
