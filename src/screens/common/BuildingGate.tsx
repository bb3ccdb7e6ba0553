import { useNavigation } from '@react-navigation/native';
import { use, type PropsWithChildren } from 'react';

import { NotLoaded } from '@/components/Loaded';
import { BuildingContext } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

import { Screen } from './Screen';

/** Holds a condominium's screens back until `useBuilding` has something to give them. */
export function BuildingGate({ children }: PropsWithChildren) {
  const building = use(BuildingContext);
  const navigation = useNavigation();
  const { t } = useWords();
  if (building.data) return children;
  return (
    <Screen title={t('common.appName')} onBack={() => navigation.navigate('Picker')}>
      <NotLoaded resource={building} />
    </Screen>
  );
}
