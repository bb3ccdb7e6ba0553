import type { Membership } from '@domain/model/people';

import { useWords } from '@/i18n/Words';
import { useClock } from '@/stores/clock';

/** Whether someone who was rejected or removed may ask again, and that in a sentence. */
export function useAskAgain({ askAgainAt }: Membership) {
  const { t, format } = useWords();
  const at = useClock((now) => (askAgainAt && now < askAgainAt ? askAgainAt : null));
  return {
    mayAsk: at === null,
    text: at ? format.failure({ reason: 'ask_again_later', at }) : t('picker.mayAskAgain'),
  };
}
