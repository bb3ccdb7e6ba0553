import { Button } from '@/components/Button';
import { useWords } from '@/i18n/Words';

import { usePosters } from './usePosters';

export function PosterButton({ chargerId }: { chargerId: string }) {
  const { t } = useWords();
  const { print, pending, isLoading } = usePosters(chargerId);
  return (
    <Button
      icon="print-outline"
      label={t('charger.print')}
      pending={pending}
      disabled={isLoading}
      onPress={print}
    />
  );
}
