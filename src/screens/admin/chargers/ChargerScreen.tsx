import { useState } from 'react';

import { inService } from '@domain/booking/chargers';
import type { SitedCharger } from '@domain/model/building';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { FailureNote } from '@/components/FailureNote';
import { Item } from '@/components/Item';
import { ItemPanel, Panel } from '@/components/Panel';
import { RoundButton } from '@/components/RoundButton';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { ConfirmCall } from '@/screens/common/ConfirmCall';
import { Screen } from '@/screens/common/Screen';

import { ChargerCode } from './ChargerCode';
import { Closures } from './Closures';
import { EditChargerSheet } from './EditChargerSheet';
import { PosterButton } from './PosterButton';
import { ServiceButton, StationServiceButton } from './ServiceButton';

function CodePanel({ charger }: { charger: SitedCharger }) {
  const { id: chargerId, condoId, label } = charger;
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  return (
    <Panel>
      <ChargerCode charger={charger} />
      <Button
        look="secondary"
        icon="refresh"
        label={t('charger.replace')}
        needsConnection
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmCall
          callable="replaceChargerCode"
          request={{ condoId, chargerId }}
          title={t('charger.replaceTitle', { label })}
          consequence={t('charger.replaceBody')}
          confirmLabel={t('charger.replace')}
          success={t('charger.replaced')}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}

export function ChargerScreen({ route, navigation }: ScreenProps<'Charger'>) {
  const { chargerId } = route.params;
  const { t, format } = useWords();
  const charger = useBuilding().chargerById.get(chargerId);
  const [isEditing, setEditing] = useState(false);
  if (!charger) {
    return (
      <Screen title={t('reserve.charger')}>
        <FailureNote failure={{ reason: 'not_found' }} />
      </Screen>
    );
  }

  const { condoId, stationId, label, connector, powerKw, active, station } = charger;
  const request = { condoId, chargerId, stationId, label, connector, powerKw, active };
  return (
    <Screen
      title={label}
      action={
        <RoundButton
          icon="create-outline"
          label={t('charger.edit')}
          onPress={() => setEditing(true)}
        />
      }
      footer={<PosterButton chargerId={chargerId} />}
    >
      {!inService(charger) && (
        <Callout
          tone="warning"
          title={t('common.chargerNow.inactive')}
          text={t(station.active ? 'charger.inactive' : 'charger.stationInactive', {
            name: station.name,
          })}
        />
      )}
      {!station.active && <StationServiceButton station={station} />}
      <ItemPanel>
        <Item
          lead={<Emblem icon="flash" />}
          title={format.plug(charger)}
          detail={`${station.name} · ${station.location}`}
        />
        <Item
          lead={<Emblem icon="calendar" />}
          title={t('charger.reservations')}
          onPress={() => navigation.popTo('Home', { screen: 'Schedule', params: { chargerId } })}
        />
      </ItemPanel>
      <CodePanel charger={charger} />
      <Closures charger={charger} />
      <ServiceButton kind="charger" name={label} request={request} chargerIds={[chargerId]} />
      {isEditing && <EditChargerSheet charger={charger} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
