import { memo, useState } from 'react';

import { inService } from '@domain/booking/chargers';
import type { SitedCharger } from '@domain/model/building';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { PillChoice } from '@/components/PillChoice';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { ChargerPickerSheet } from '@/screens/common/ChargerPickerSheet';

const MAX_INLINE_CHARGERS = 6;

interface ChargerChoiceProps {
  selected: SitedCharger;
  onChange(changes: { chargerId: string }): void;
}

/** Shows a few chargers as pills. A longer list opens in a sheet of its own. */
export const ChargerChoice = memo(function ChargerChoice(props: ChargerChoiceProps) {
  const { selected, onChange } = props;
  const { t, format } = useWords();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const chargers = useBuilding().chargers.filter((each) => inService(each) || each === selected);

  function selectCharger(chargerId: string | null): void {
    if (chargerId) onChange({ chargerId });
    setPickerOpen(false);
  }

  if (chargers.length <= MAX_INLINE_CHARGERS) {
    const options = chargers.map(({ id, label, powerKw }) => ({
      value: id,
      label: id === selected.id ? `${label} · ${format.kW(powerKw)}` : label,
    }));
    return (
      <PillChoice
        label={t('reserve.charger')}
        options={options}
        value={selected.id}
        onChange={selectCharger}
      />
    );
  }
  return (
    <Row>
      <Column gap={0} fill>
        <Txt kind="strong">{selected.label}</Txt>
        <Txt kind="small">{format.charger(selected)}</Txt>
      </Column>
      <Button
        look="secondary"
        compact
        label={t('reserve.change')}
        spokenLabel={t('reserve.changeCharger')}
        onPress={() => setPickerOpen(true)}
      />
      {isPickerOpen && (
        <ChargerPickerSheet
          chargers={chargers}
          value={selected.id}
          onChange={selectCharger}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </Row>
  );
});
