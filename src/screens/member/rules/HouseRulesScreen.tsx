import { Emblem } from '@/components/Emblem';
import type { IconName } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Labelled } from '@/components/Labelled';
import { ItemPanel } from '@/components/Panel';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { Screen } from '@/screens/common/Screen';
import { BlockNote, ZoneNote } from '@/screens/common/StandingNotes';
import { COUNT_GROUPS, useRuleWording, type NumberRule } from '@/screens/common/useRuleWording';

import { Allowance } from './Allowance';

const ICONS: Record<NumberRule, IconName> = {
  maxDurationMin: 'hourglass',
  maxDaytimeMin: 'sunny',
  maxPerDayPerUser: 'today',
  maxActiveFuturePerUser: 'albums',
  advanceDays: 'calendar',
  queueOfferMin: 'people',
  checkInGraceMin: 'scan',
  noShowLimit: 'alert-circle',
  blockDays: 'lock-closed',
};

export function HouseRulesScreen() {
  const { t } = useWords();
  const { rules } = useBuilding();
  const { sentenceFor, openHours, isAlwaysOpen } = useRuleWording(rules);

  const itemFor = (rule: NumberRule) => (
    <Item
      key={rule}
      lead={<Emblem icon={ICONS[rule]} />}
      title={t(`rules.label.${rule}`)}
      detail={sentenceFor(rule)}
    />
  );

  return (
    <Screen title={t('houseRules.title')}>
      <BlockNote />
      <Allowance />
      <Labelled label={t('rules.group.length')}>
        <ItemPanel>
          {itemFor('maxDurationMin')}
          {rules.maxDaytimeMin !== null && itemFor('maxDaytimeMin')}
          <Item
            lead={<Emblem icon="grid" />}
            title={t('rules.label.slotMinutes')}
            detail={t('rules.says.slotMinutes')}
          />
        </ItemPanel>
      </Labelled>
      <Labelled label={t('rules.group.hours')}>
        <ItemPanel>
          <Item
            lead={<Emblem icon="time" />}
            title={isAlwaysOpen ? t('rules.alwaysOpen') : `${rules.openFrom}–${rules.openTo}`}
            detail={openHours}
          />
        </ItemPanel>
        <ZoneNote />
      </Labelled>
      {COUNT_GROUPS.map(({ group, names }) => (
        <Labelled key={group} label={t(`rules.group.${group}`)}>
          <ItemPanel>{names.map(itemFor)}</ItemPanel>
        </Labelled>
      ))}
    </Screen>
  );
}
