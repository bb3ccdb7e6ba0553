import { StyleSheet, View } from 'react-native';

import type { Station } from '@domain/model/building';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { PanelSlice } from '@/components/Panel';
import { RoundButton } from '@/components/RoundButton';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

/** The top of a station's card. Its chargers' rows follow. */
export function StationTop({ station, onEdit }: { station: Station; onEdit(): void }) {
  const { name, location, active } = station;
  const { t } = useWords();
  return (
    <PanelSlice isFirst isLast={false}>
      <Item
        lead={<Emblem icon="flash" tone={active ? 'green' : 'neutral'} />}
        title={name}
        detail={active ? location : `${location} · ${t('common.chargerNow.inactive')}`}
        trail={
          <RoundButton
            look="bare"
            icon="create-outline"
            label={t('station.editName', { name })}
            onPress={onEdit}
          />
        }
      />
    </PanelSlice>
  );
}

export function StationEnd({ station, onAdd }: { station: Station; onAdd(): void }) {
  const { t } = useWords();
  return (
    <View style={styles.end}>
      <PanelSlice isFirst={false} isLast>
        <Button
          look="link"
          compact
          icon="add"
          label={t('station.addCharger')}
          spokenLabel={`${t('station.addCharger')}, ${station.name}`}
          needsConnection
          onPress={onAdd}
        />
      </PanelSlice>
    </View>
  );
}

const styles = StyleSheet.create({ end: { marginBottom: space[3] } });
