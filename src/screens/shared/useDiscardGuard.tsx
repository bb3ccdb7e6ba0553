import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useWords } from '@/i18n/Words';

/** Asks before a screen with unsaved changes is left. Render `question`; call `release` once saved. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const { t } = useWords();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isReleased.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    release: () => void (isReleased.current = true),
    question: held && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        consequence={t('common.discardBody')}
        confirmLabel={t('common.discard')}
        keepLabel={t('common.keepEditing')}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
