import ZONE_GROUPS from '@vvo/tzdb/raw-time-zones.json';

import { offsetLabel } from '@domain/time/labels';
import { searchZones } from '@domain/time/zoneSearch';

import { EmptyView } from '@/components/EmptyView';
import { Icon } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { Divided } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

interface ZoneListProps {
  search: string;
  current: string;
  onChoose(timeZone: string): void;
}

export function ZoneList({ search, current, onChoose }: ZoneListProps) {
  const { t } = useWords();
  const now = useNow();
  const matches = searchZones(ZONE_GROUPS, search, current);
  if (matches.length === 0) {
    return <EmptyView drawing="search" title={t('zone.noneTitle')} text={t('zone.none')} />;
  }
  return (
    <Divided>
      {matches.map(({ timeZone, city, country, otherCities }) => {
        const offset = offsetLabel(now, timeZone);
        const isCurrent = timeZone === current;
        return (
          <Item
            key={timeZone}
            title={`${city}, ${country}`}
            detail={otherCities.join(', ')}
            trail={
              <Row gap={1}>
                {isCurrent && <Icon name="checkmark-circle" colour="action" />}
                <Tag label={offset} tone={isCurrent ? 'green' : 'neutral'} />
              </Row>
            }
            spokenTrail={isCurrent ? t('zone.chosen', { offset }) : offset}
            onPress={() => onChoose(timeZone)}
          />
        );
      })}
    </Divided>
  );
}
