import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View, useColorScheme } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { usePhoneZone } from '@/i18n/locale';
import { WordsProvider } from '@/i18n/Words';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/types';
import { useChoices } from '@/stores/choices';
import { useStoresRestored } from '@/stores/persistence';
import { SchemeContext, size, themed } from '@/theme';
import { FONT_FILES } from '@/theme/fonts';

/** In a wide window the app is a centred column. */
function Page({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.window}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** An entry point hands in the services, and anything of its own to draw on top. */
export function App({ services, children }: PropsWithChildren<{ services: Services }>) {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useStoresRestored();
  const phoneZone = usePhoneZone();
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = useChoices((choices) => choices.scheme) ?? phoneScheme;

  return (
    <ServicesContext value={services}>
      <SchemeContext value={scheme}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <WordsProvider timeZone={phoneZone}>
            <Page>
              {isRestored && (hasFonts || fontError) && <AppNavigator />}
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
