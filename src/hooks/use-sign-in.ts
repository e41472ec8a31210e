import { useMutation } from '@tanstack/react-query';
import { useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';

import { useLanguage } from '@/i18n/language-store';
import { isSignInLink, openSignInPage, redeemSignInLink } from '@/services/sign-in';
import { useTheme } from '@/theme/use-theme';

/** Signs in through the hosted page, also when its link arrives after the browser session or the process ended. */
export function useSignIn() {
  const language = useLanguage();
  const colorScheme = useTheme().isDark ? 'dark' : 'light';
  const latestLink = useLinkingURL();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async (receivedLink: string | null) =>
      redeemSignInLink(receivedLink ?? (await openSignInPage({ language, colorScheme }))),
  });

  useEffect(() => {
    if (latestLink && isSignInLink(latestLink)) mutate(latestLink);
  }, [latestLink, mutate]);

  return { start: () => mutate(null), isPending, isError };
}
