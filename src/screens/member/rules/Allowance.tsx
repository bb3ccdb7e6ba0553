import { countOnDay, notBlocked, upcomingCount } from '@domain/booking/checks';
import { countingStrikes } from '@domain/booking/strikes';

import { Column, Row } from '@/components/Layout';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { SeeMineButton } from '@/screens/common/SeeMineButton';
import type { ColourName } from '@/theme';

interface QuotaProps {
  label: string;
  used: number;
  limit: number;
  colour?: ColourName;
}

function Quota({ label, used, limit, colour }: QuotaProps) {
  const { t } = useWords();
  return (
    <Column gap={1} accessible>
      <Row>
        <Column fill>
          <Txt>{label}</Txt>
        </Column>
        <Txt kind="strong" tabular>
          {t('houseRules.used', { used, limit })}
        </Txt>
      </Row>
      <Meter share={used / limit} colour={colour} />
    </Column>
  );
}

export function Allowance() {
  const { t, today } = useWords();
  const { membership, rules } = useBuilding();
  const standing = useStanding();
  return (
    <Panel title={t('houseRules.allowance')}>
      <Quota
        label={t('houseRules.upcoming')}
        used={upcomingCount(standing)}
        limit={rules.maxActiveFuturePerUser}
      />
      <Quota
        label={t('houseRules.today')}
        used={countOnDay(standing, today)}
        limit={rules.maxPerDayPerUser}
      />
      <Quota
        label={t(notBlocked(standing) === null ? 'houseRules.noShows' : 'houseRules.noShowsSince')}
        used={countingStrikes(membership.strikes, standing.now).length}
        limit={rules.noShowLimit}
        colour="danger"
      />
      <SeeMineButton look="secondary" />
    </Panel>
  );
}
