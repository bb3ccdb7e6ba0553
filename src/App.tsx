import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ToastHost';
import { useAppearance } from '@/hooks/useAppearance';
import { useSilenceWhenSignedOut } from '@/hooks/usePhoneReminders';
import { ServicesContext, useServices } from '@/hooks/useServices';
import { usePhoneZone } from '@/i18n/locale';
import { WordsProvider } from '@/i18n/Words';
import { AppNavigator } from '@/navigation/AppNavigator';
import { CrashBoundary } from '@/screens/account/CrashBoundary';
import { forgetEverything } from '@/services/savedData';
import type { Services } from '@/services/types';
import { useConnection } from '@/stores/connection';
import { useRestored } from '@/stores/persistence';
import { SchemeContext, size, themed } from '@/theme';
import { FONT_FILES } from '@/theme/fonts';

void SplashScreen.preventAutoHideAsync();

/** In a wide window the app is a centred column. */
function Page({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** Takes over from the splash screen, once the fonts and the stored session are there. */
function Screens() {
  const { crashes } = useServices();
  useSilenceWhenSignedOut();
  useEffect(() => void SplashScreen.hideAsync(), []);

  function recoverFrom(error: Error) {
    crashes?.report(error);
    // The saved copy of a document that caused it would cause it again at every start.
    if (useConnection.getState().hasNetwork) void forgetEverything();
  }

  return (
    <CrashBoundary onCrash={recoverFrom}>
      <AppNavigator />
    </CrashBoundary>
  );
}

/** An entry point hands in the services, and anything of its own to draw on top. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useRestored();
  const phoneZone = usePhoneZone();
  const scheme = useAppearance();

  return (
    <ServicesContext value={services}>
      <SchemeContext value={scheme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <WordsProvider timeZone={phoneZone}>
            <Page>
              {isRestored && (hasFonts || fontError) && <Screens />}
              <ToastHost />
              {children}
            </Page>
          </WordsProvider>
        </SafeAreaProvider>
      </SchemeContext>
    </ServicesContext>
  );
}

const useStyles = themed((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: size.column },
}));
