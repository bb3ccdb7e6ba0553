import { useState, type PropsWithChildren } from 'react';

import type { CallableName, RequestOf } from '@domain/contract/requests';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useCallable } from '@/hooks/useAction';
import { showToast } from '@/stores/toast';

interface Question extends PropsWithChildren {
  title: string;
  consequence: string;
  confirmLabel: string;
  keepLabel?: string;
  look?: 'danger' | 'primary';
  isConfirmDisabled?: boolean;
}

interface ConfirmCallProps<N extends CallableName> extends Question {
  callable: N;
  request: RequestOf<N>;
  /** What the toast says once it has worked, unless the screen says so itself. */
  success?: string;
  onDone?: () => void;
  onClose(): void;
}

/** Asks first, then calls the server. A refusal stays in the sheet. */
export function ConfirmCall<N extends CallableName>(props: ConfirmCallProps<N>) {
  const { callable, request, success, onDone, onClose, ...question } = props;
  const action = useCallable(callable);
  // Live data changes before the reply comes, and must not reword what was agreed to.
  const [agreed, setAgreed] = useState<Question>(question);

  async function confirm(): Promise<void> {
    setAgreed(question);
    if (!(await action.run(request)).ok) return;
    if (success) showToast(success);
    onClose();
    onDone?.();
  }

  return (
    <ConfirmSheet
      {...(action.pending ? agreed : question)}
      action={action}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
