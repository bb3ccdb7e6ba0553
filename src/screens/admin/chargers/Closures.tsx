import { useState } from 'react';

import type { Charger, Closure } from '@domain/model/building';
import { DAY } from '@domain/time/units';

import { Button } from '@/components/Button';
import { Item } from '@/components/Item';
import { Divided, Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useAnnounce, useCallable } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

import { ClosureSheet } from './ClosureSheet';

function ClosureItem({ charger, closure }: { charger: Charger; closure: Closure }) {
  const { id: closureId, start, end, reason } = closure;
  const { t, format } = useWords();
  const reopen = useCallable('reopenCharger');
  const announce = useAnnounce();
  const request = { condoId: charger.condoId, chargerId: charger.id, closureId };
  const period =
    end - start > DAY ? `${format.when(start)} – ${format.when(end)}` : format.slot(closure);
  return (
    <Item
      title={period}
      detail={reason}
      actions={
        <Button
          look="secondary"
          compact
          label={t('closures.reopen')}
          spokenLabel={`${t('closures.reopen')}, ${period}`}
          pending={reopen.pending}
          needsConnection
          onPress={async () => announce(await reopen.run(request), t('closures.reopened'))}
        />
      }
    />
  );
}

export function Closures({ charger }: { charger: Charger }) {
  const { t } = useWords();
  const now = useNow();
  const [isAdding, setAdding] = useState(false);
  const ahead = charger.closures.filter(({ end }) => end > now);
  return (
    <Panel title={t('closures.title')}>
      {ahead.length === 0 ? (
        <Txt kind="small">{t('closures.none')}</Txt>
      ) : (
        <Divided>
          {ahead.map((closure) => (
            <ClosureItem key={closure.id} charger={charger} closure={closure} />
          ))}
        </Divided>
      )}
      <Button
        look="secondary"
        icon="construct-outline"
        label={t('closures.add')}
        needsConnection
        onPress={() => setAdding(true)}
      />
      {isAdding && <ClosureSheet charger={charger} onClose={() => setAdding(false)} />}
    </Panel>
  );
}
