import { useNavigation } from '@react-navigation/native';

import { presetOf } from '@domain/rules/changes';

import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Labelled } from '@/components/Labelled';
import { ItemPanel } from '@/components/Panel';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { TabScreen } from '@/screens/common/TabScreen';

import { Departure } from './Departure';

const RECORDS = [
  { screen: 'UsageReport', icon: 'stats-chart' },
  { screen: 'Problems', icon: 'flag' },
  { screen: 'Activity', icon: 'list' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const { condo, rules, membership } = useBuilding();
  const preset = presetOf(rules);
  return (
    <TabScreen title={t('common.tab.Settings')}>
      <ItemPanel>
        <Item
          lead={<Emblem icon="business" />}
          title={t('settings.details')}
          detail={`${t(`register.types.${condo.type}`)} · ${condo.city}`}
          onPress={() => navigation.navigate('CondominiumDetails')}
        />
        <Item
          lead={<Emblem icon="options" />}
          title={t('rules.title')}
          detail={t('settings.rulesHint', {
            preset: preset ? t(`rules.preset.${preset}`) : t('settings.ownRules'),
            duration: format.duration(rules.maxDurationMin),
          })}
          onPress={() => navigation.navigate('Rules')}
        />
      </ItemPanel>
      <Labelled label={t('settings.records')}>
        <ItemPanel>
          {RECORDS.map(({ screen, icon }) => (
            <Item
              key={screen}
              lead={<Emblem icon={icon} />}
              title={t(`settings.${screen}.title`)}
              detail={t(`settings.${screen}.hint`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </ItemPanel>
      </Labelled>
      <Labelled label={t('settings.you')}>
        <ItemPanel>
          <Item
            lead={<Emblem initialsOf={membership.name} tone="blue" />}
            title={t('settings.account')}
            detail={t('settings.accountHint')}
            onPress={() => navigation.navigate('Account')}
          />
          <Item
            lead={<Emblem icon="swap-horizontal" tone="blue" />}
            title={t('settings.switch')}
            onPress={() => navigation.navigate('Picker')}
          />
        </ItemPanel>
      </Labelled>
      <Departure />
    </TabScreen>
  );
}
