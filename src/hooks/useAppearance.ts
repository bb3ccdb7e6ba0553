import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import { useLanguage } from '@/i18n/locale';
import { useChoices } from '@/stores/choices';
import { palettes, type Scheme } from '@/theme';

/** The theme in force. The system hears of it too, for its keyboards, pickers and dialogs. */
export function useAppearance(): Scheme {
  const chosen = useChoices((choices) => choices.scheme);
  const ofSystem = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen ?? ofSystem;
  const language = useLanguage();

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = scheme;
      document.documentElement.lang = language;
    } else {
      Appearance.setColorScheme(chosen ?? 'unspecified');
    }
  }, [chosen, scheme, language]);

  return scheme;
}
