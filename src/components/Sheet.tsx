import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { SheetLayer } from './sheet/SheetHost';
import type { SheetContent } from './sheet/SheetPanel';

interface SheetProps extends SheetContent {
  /** While it holds typed text, it asks before it closes. */
  holdsTyping?: boolean;
  onClose(): void;
}

/** Open for as long as it is rendered. The latest one covers the others. */
export function Sheet({ holdsTyping, onClose, ...content }: SheetProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <SheetLayer
        {...content}
        asksFirst={holdsTyping}
        onClose={holdsTyping ? () => setAsking(true) : onClose}
      />
      {isAsking && <DiscardSheet onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
