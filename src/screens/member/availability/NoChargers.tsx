import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { enterCondominium } from '@/navigation/enter';

import { NO_FILTER, useChargerRows } from './useChargerRows';

/** Either the building has none yet, or the filters leave none. */
export function NoChargers() {
  const { t } = useWords();
  const { condo, chargers, isAdmin } = useBuilding();
  const { setFilter } = useChargerRows();

  if (chargers.length > 0) {
    return (
      <EmptyView
        drawing="search"
        title={t('availability.noMatch')}
        text={t('availability.noMatchHint')}
      >
        <Button label={t('availability.clearFilters')} onPress={() => setFilter(NO_FILTER)} />
      </EmptyView>
    );
  }
  const manageChargers = () =>
    enterCondominium(condo.id, 'manage', { name: 'Home', params: { screen: 'Chargers' } });
  return (
    <EmptyView
      drawing="charger"
      title={t('availability.noChargers')}
      text={t(isAdmin ? 'availability.noChargersAdmin' : 'availability.noChargersMember')}
    >
      {isAdmin && (
        <Button icon="add" label={t('availability.addCharger')} onPress={manageChargers} />
      )}
    </EmptyView>
  );
}
