import { Button, type ButtonProps } from '@/components/Button';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';

/** Check-in needs a connection, but the code can be picked up without one. */
export function OfflineScanButton({ onPress }: Pick<ButtonProps, 'onPress'>) {
  const { t } = useWords();
  return (
    useOffline() && (
      <Button look="link" compact label={t('reservations.scanForLater')} onPress={onPress} />
    )
  );
}
