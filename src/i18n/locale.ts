import { useCalendars, useLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@domain/model/people';

import { useChoices } from '@/stores/choices';

/** The person's choice, or else the first of the phone's languages that the app speaks. */
export function useLanguage(): Language {
  const chosen = useChoices((choices) => choices.language);
  const [spoken] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return chosen ?? spoken ?? 'en';
}

export const usePhoneZone = (): string => useCalendars()[0].timeZone ?? 'UTC';
