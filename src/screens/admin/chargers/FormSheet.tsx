import type { PropsWithChildren } from 'react';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Sheet } from '@/components/Sheet';
import type { Failure, Outcome } from '@/hooks/useAction';
import { useOffline } from '@/stores/connection';
import { showToast } from '@/stores/toast';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: { dirty: boolean; pending: boolean; failure: Failure | null; submit(): void };
  look?: 'primary' | 'danger';
  disabled?: boolean;
  onClose(): void;
}

export function FormSheet(props: PropsWithChildren<FormSheetProps>) {
  const { submitLabel, form, look, disabled, ...sheet } = props;
  const isOffline = useOffline();
  const footer = (
    <>
      <FailureNote failure={isOffline ? { reason: 'offline' } : form.failure} />
      <Button
        look={look}
        label={submitLabel}
        pending={form.pending}
        disabled={disabled}
        needsConnection
        onPress={form.submit}
      />
    </>
  );
  return <Sheet {...sheet} holdsTyping={form.dirty} footer={footer} />;
}

/** For `then`: says that it worked and closes the sheet, or leaves the failure to the form. */
export const closing = (onClose: () => void, success: string) => (outcome: Outcome<unknown>) => {
  if (outcome.ok) {
    showToast(success);
    onClose();
  }
  return outcome;
};
