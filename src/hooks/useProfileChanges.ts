import { useEffect, useEffectEvent } from 'react';

import type { Language, ProfileChanges } from '@domain/model/people';

import { useLanguage } from '@/i18n/locale';

import { useProfile } from './useAccount';
import { useAction } from './useAction';
import { useServices, useUserId } from './useServices';

export function useUpdateProfile() {
  const { database } = useServices();
  const userId = useUserId();
  return useAction((changes: ProfileChanges) => database.updateProfile(userId, changes));
}

/**
 * The server words pushes and e-mail in the stored language. It is written when this phone connects
 * or changes language, never in answer to the document: two phones would take turns for ever.
 */
export function useStoredLanguage(): void {
  const { database } = useServices();
  const { data: user, status } = useProfile();
  const language = useLanguage();
  const store = useEffectEvent((spoken: Language) => {
    if (!user || user.language === spoken) return;
    // The next connection tries again.
    database.updateProfile(user.id, { language: spoken }).catch(() => undefined);
  });
  useEffect(() => {
    if (status === 'live') store(language);
  }, [language, status]);
}
