import { addEventListener, clearInitialURL, getLinkingURL, useLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { inviteCodeIn } from '@domain/text/codes';

import { useSteadyCallback } from '@/utils/useSteadyCallback';

function forgetLink(): void {
  if (Platform.OS === 'web') window.history.replaceState(window.history.state, '', '/');
  else clearInitialURL();
}

/** The platform holds the latest link until it is forgotten, so an invitation outlasts signing in. */
export function useInvitations(onInvited: (code: string) => void): void {
  const follow = useSteadyCallback((link: string | null) => {
    const code = link && inviteCodeIn(link);
    if (!code) return;
    forgetLink();
    onInvited(code);
  });
  useEffect(() => {
    follow(getLinkingURL());
    const links = addEventListener('url', ({ url }) => follow(url));
    return () => links.remove();
  }, [follow]);
}

export const useIsInvited = (): boolean => inviteCodeIn(useLinkingURL() ?? '') !== null;
