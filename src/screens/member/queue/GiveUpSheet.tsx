import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useCallable } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';

interface GiveUpSheetProps {
  way: 'leaveQueue' | 'declineOffer';
  entryId: string;
  onClose(): void;
}

/** Either way the member loses their place, so both ask first. */
export function GiveUpSheet({ way, entryId, onClose }: GiveUpSheetProps) {
  const { t } = useWords();
  const action = useCallable(way);
  return (
    <ConfirmSheet
      title={t(`queue.${way}.question`)}
      consequence={t(`queue.${way}.consequence`)}
      confirmLabel={t(`queue.${way}.confirm`)}
      keepLabel={t(`queue.${way}.keep`)}
      action={action}
      onConfirm={() => action.run({ entryId }).then(({ ok }) => ok && onClose())}
      onClose={onClose}
    />
  );
}
