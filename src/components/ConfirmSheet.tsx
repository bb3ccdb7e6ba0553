import type { ComponentProps, PropsWithChildren } from 'react';

import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';

import { Button } from './Button';
import { FailureNote } from './FailureNote';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface ConfirmSheetProps {
  title: string;
  /** What will happen, in a sentence or two. */
  consequence: string;
  confirmLabel: string;
  keepLabel?: string;
  look?: 'danger' | 'primary';
  /** The state of the request that confirming sends, if it sends one. */
  action?: { pending: boolean } & ComponentProps<typeof FailureNote>;
  isConfirmDisabled?: boolean;
  holdsTyping?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet(props: PropsWithChildren<ConfirmSheetProps>) {
  const { action, onClose } = props;
  const { t } = useWords();
  const isOffline = useOffline();
  return (
    <Sheet
      title={props.title}
      holdsTyping={props.holdsTyping}
      onClose={onClose}
      footer={
        <>
          {action && <FailureNote failure={isOffline ? { reason: 'offline' } : action.failure} />}
          <Button
            look={props.look ?? 'danger'}
            label={props.confirmLabel}
            pending={action?.pending}
            disabled={props.isConfirmDisabled}
            needsConnection={action !== undefined}
            onPress={props.onConfirm}
          />
          <Button
            look="secondary"
            label={props.keepLabel ?? t('common.cancel')}
            disabled={action?.pending}
            onPress={onClose}
          />
        </>
      }
    >
      <Txt>{props.consequence}</Txt>
      {props.children}
    </Sheet>
  );
}
