import { useNavigation } from '@react-navigation/native';

import { STRIKE_WINDOW_DAYS } from '@domain/booking/strikes';
import type { NoShowCount } from '@domain/reports/noShows';

import { Item } from '@/components/Item';
import { Tag } from '@/components/Tag';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useRecentNoShows } from '@/hooks/useOversight';
import { usePerson } from '@/hooks/usePerson';
import { useWords } from '@/i18n/Words';
import { PersonEmblem } from '@/screens/admin/PersonEmblem';

import { ListPanel, firstFew } from './ListPanel';

function CountItem({ userId, count }: NoShowCount) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { noShowLimit } = useBuilding().rules;
  const person = usePerson(userId);
  const label = t('reports.noShowCount', { count });
  return (
    <Item
      lead={<PersonEmblem person={person} />}
      title={person.name}
      detail={person.unitAndPlate}
      trail={<Tag label={label} tone={count >= noShowLimit ? 'danger' : 'neutral'} />}
      spokenTrail={label}
      onPress={person.isKnown ? () => navigation.navigate('Member', { userId }) : undefined}
    />
  );
}

/** Who misses most often. It draws nothing while nobody does. */
export function NoShowPanel() {
  const navigation = useNavigation();
  const { t } = useWords();
  const { members = [] } = useRecentNoShows() ?? {};
  if (members.length === 0) return null;
  return (
    <ListPanel
      title={t('overview.noShows')}
      aside={<Txt kind="small">{t('overview.lastDays', { days: STRIKE_WINDOW_DAYS })}</Txt>}
    >
      {firstFew(
        members.map((member) => <CountItem key={member.userId} {...member} />),
        t('overview.allNoShows'),
        () => navigation.navigate('Home', { screen: 'Schedule', params: { status: 'no_show' } }),
      )}
    </ListPanel>
  );
}
