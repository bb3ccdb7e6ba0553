import type { PropsWithChildren } from 'react';

import { Button } from '@/components/Button';
import { FailureNote } from '@/components/FailureNote';
import { Sheet } from '@/components/Sheet';
import type { Failure } from '@/hooks/useAction';
import { useOffline } from '@/stores/connection';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  form: { dirty: boolean; pending: boolean; failure: Failure | null; submit(): void };
  look?: 'primary' | 'danger';
  disabled?: boolean;
  /** By default, any change to the form is worth a question before closing. */
  holdsTyping?: boolean;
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
  return <Sheet holdsTyping={form.dirty} {...sheet} footer={footer} />;
}
