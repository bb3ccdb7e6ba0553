import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardSheet } from '@/components/DiscardSheet';

/** Asks before a screen with unsaved changes is left. Render `question`; call `release` once saved. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isReleased.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    release: () => void (isReleased.current = true),
    question: held && (
      <DiscardSheet
        onDiscard={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
        onKeep={() => setHeld(null)}
      />
    ),
  };
}
