import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';

interface GiveUpSheetProps {
  way: 'leaveQueue' | 'declineOffer';
  entryId: string;
  onClose(): void;
}

/** Either way the member loses their place, so both ask first. */
export function GiveUpSheet({ way, entryId, onClose }: GiveUpSheetProps) {
  const { t } = useWords();
  return (
    <ConfirmCall
      callable={way}
      request={{ entryId }}
      title={t(`queue.${way}.question`)}
      consequence={t(`queue.${way}.consequence`)}
      confirmLabel={t(`queue.${way}.confirm`)}
      keepLabel={t(`queue.${way}.keep`)}
      onClose={onClose}
    />
  );
}
