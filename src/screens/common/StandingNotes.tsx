import { memo } from 'react';

import { notBlocked } from '@domain/booking/checks';
import { offsetLabel } from '@domain/time/labels';
import { offsetAt } from '@domain/time/zone';

import { Callout } from '@/components/Callout';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { usePhoneZone } from '@/i18n/locale';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

/** A blocked member's end date. It draws nothing for anyone else. */
export function BlockNote() {
  const { format } = useWords();
  const block = notBlocked(useStanding());
  return block && <Callout tone="warning" icon="lock-closed" text={format.failure(block)} />;
}

/** Says whose clock the times are on, when the phone's shows another time. */
export const ZoneNote = memo(function ZoneNote() {
  const { t } = useWords();
  const { city, timeZone } = useBuilding().condo;
  const now = useNow();
  if (offsetAt(now, usePhoneZone()) === offsetAt(now, timeZone)) return null;
  return (
    <Row gap={1}>
      <Icon name="globe-outline" size={14} colour="quiet" />
      <Column fill>
        <Txt kind="small">{t('common.zoneNote', { city, offset: offsetLabel(now, timeZone) })}</Txt>
      </Column>
    </Row>
  );
});
