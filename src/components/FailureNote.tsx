import type { Formats } from '@/i18n/formats';
import { useWords } from '@/i18n/Words';

import { Callout } from './Callout';

/** Says why an action failed, or draws nothing. */
export function FailureNote({ failure }: { failure: Parameters<Formats['failure']>[0] | null }) {
  const { format } = useWords();
  return failure && <Callout tone="danger" text={format.failure(failure)} />;
}
