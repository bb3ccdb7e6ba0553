import type { Reservation } from '@domain/model/reservations';
import type { Interval } from '@domain/time/intervals';
import { SECOND, type Instant } from '@domain/time/units';

import { useSpoken } from '@/components/Callout';
import { Countdown } from '@/components/Countdown';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Column, Divider } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { Ring } from '@/components/Ring';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { useNow } from '@/stores/clock';

function TimeToAnswer({ start, end }: Interval) {
  const { t } = useWords();
  const now = useNow(SECOND);
  return (
    <Ring share={(end - now) / (end - start)} colour="action">
      <Txt kind="overline" colour="action" centred maxFontSizeMultiplier={1.2}>
        {t('queue.offer.held')}
      </Txt>
      <Countdown until={end} />
      <Txt kind="small" centred maxFontSizeMultiplier={1.4}>
        {t('queue.offer.toAccept')}
      </Txt>
    </Ring>
  );
}

export function HeldSlot({ offer, expiresAt }: { offer: Reservation; expiresAt: Instant }) {
  const { t, format } = useWords();
  const charger = useBuilding().chargerById.get(offer.chargerId);
  useSpoken(t('queue.offer.title'));
  return (
    <Panel>
      <Txt kind="title" role="heading" aria-level={2} centred>
        {t('queue.offer.title')}
      </Txt>
      <TimeToAnswer start={offer.createdAt} end={expiresAt} />
      {charger && (
        <Column gap={0}>
          <Divider />
          <Item
            lead={<Emblem icon="flash" />}
            title={format.slot(offer)}
            detail={[charger.label, charger.station.location, format.kW(charger.powerKw)].join(
              ' · ',
            )}
          />
          <SlotStrip charger={charger} slot={offer} reservationId={offer.id} />
        </Column>
      )}
    </Panel>
  );
}
