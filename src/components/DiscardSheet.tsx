import { useWords } from '@/i18n/Words';

import { Button } from './Button';
import { SheetLayer } from './sheet/SheetHost';
import { Txt } from './Txt';

export function DiscardSheet({ onDiscard, onKeep }: { onDiscard(): void; onKeep(): void }) {
  const { t } = useWords();
  return (
    <SheetLayer
      title={t('common.discardTitle')}
      onClose={onKeep}
      footer={
        <>
          <Button look="danger" label={t('common.discard')} onPress={onDiscard} />
          <Button look="secondary" label={t('common.keepEditing')} onPress={onKeep} />
        </>
      }
    >
      <Txt>{t('common.discardBody')}</Txt>
    </SheetLayer>
  );
}
