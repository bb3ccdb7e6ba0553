import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { SECOND } from '@domain/time/units';

import { useAppUpkeep } from '@/hooks/useAppUpkeep';
import { FeedsContext, useFeedsOf } from '@/hooks/useServices';
import { useSession } from '@/stores/session';
import { usePalette } from '@/theme';

import { SIGNED_OUT_SCREENS, preloadScreens } from './screens';
import { SignedInStack } from './SignedInStack';
import { STACK_LOOK, Stack, routesFor } from './Stack';

/** Long enough for the first screen to have the processor to itself. */
const PRELOAD_AFTER = 1.5 * SECOND;

/** Gives a browser's Back button the stack's steps, all at the address that was opened. */
const BROWSER_HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getStateFromPath: () => undefined,
  getPathFromState: () => window.location.pathname + window.location.search,
};

export function AppNavigator() {
  useAppUpkeep();
  const userId = useSession((session) => session.userId);
  const feeds = useFeedsOf(userId);
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_AFTER);
    return () => clearTimeout(timer);
  }, []);

  return (
    <NavigationContainer
      key={userId}
      theme={theme}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
    >
      {feeds ? (
        <FeedsContext value={feeds}>
          <SignedInStack />
        </FeedsContext>
      ) : (
        <Stack.Navigator {...STACK_LOOK}>{routesFor(SIGNED_OUT_SCREENS)}</Stack.Navigator>
      )}
    </NavigationContainer>
  );
}
