import { memo, useState } from 'react';

import {
  DEMAND_WEEKS,
  FULL_SHARE,
  hoursAtLeast,
  judgeDemand,
  type DemandProfile,
} from '@domain/reports/demand';

import { Button } from '@/components/Button';
import { Callout, useSpoken } from '@/components/Callout';
import { FailureNote } from '@/components/FailureNote';
import { Figure, Figures } from '@/components/Figure';
import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useAnswer } from '@/hooks/useAnswer';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

import { DemandMap } from './DemandMap';

const VERDICT_LOOKS = {
  tooEarly: { tone: 'neutral', icon: 'hourglass-outline' },
  enough: { tone: 'green', icon: 'checkmark-circle' },
  busy: { tone: 'blue', icon: 'trending-up' },
  short: { tone: 'warning', icon: 'add-circle' },
} as const;

function Findings({ profile }: { profile: DemandProfile }) {
  const { t, format } = useWords();
  const verdict = judgeDemand(profile);
  const title = t(`demand.verdict.${verdict}`);
  useSpoken(title);
  const figures = [
    ['reservations', profile.reservations],
    ['fullHours', hoursAtLeast(profile, FULL_SHARE)],
    ['unmetWishes', profile.unmetWishes],
  ] as const;
  return (
    <>
      <Callout {...VERDICT_LOOKS[verdict]} title={title} text={t(`demand.because.${verdict}`)} />
      <DemandMap shares={profile.shares} />
      <Figures>
        {figures.map(([name, value]) => (
          <Figure key={name} small value={format.number(value)} label={t(`demand.${name}`)} />
        ))}
      </Figures>
    </>
  );
}

/** It reads four weeks of reservations, so it waits to be asked, and the answer lasts for the day. */
export const DemandPanel = memo(function DemandPanel() {
  const { t, today } = useWords();
  const { condo } = useBuilding();
  const [askedOn, setAskedOn] = useState<string>();
  const isAsked = askedOn === today;
  const demand = useAnswer('demandProfile', isAsked ? { condoId: condo.id } : null);
  return (
    <Panel
      title={t('demand.title')}
      aside={<Txt kind="small">{t('demand.lastWeeks', { weeks: DEMAND_WEEKS })}</Txt>}
    >
      {demand.data ? (
        <Findings profile={demand.data} />
      ) : (
        <>
          <Txt>{t('demand.pitch')}</Txt>
          <FailureNote failure={demand.failure} />
          <Button
            look="secondary"
            icon={demand.failed ? 'refresh' : 'stats-chart'}
            label={t(demand.failed ? 'common.retry' : 'demand.show')}
            pending={isAsked && !demand.failed}
            needsConnection
            onPress={() => {
              setAskedOn(today);
              demand.retry();
            }}
          />
        </>
      )}
    </Panel>
  );
});
