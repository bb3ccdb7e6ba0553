import { useState } from 'react';

import { fold } from '@domain/text/typing';

import { SearchInput } from '@/components/Input';
import { PillChoice } from '@/components/PillChoice';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

/** More chargers than this are searched rather than looked through. */
const AT_A_GLANCE = 12;

interface ChargerFilterSheetProps {
  value: string | null;
  onChange(chargerId: string | null): void;
  onClose(): void;
}

export function ChargerFilterSheet({ value, onChange, onClose }: ChargerFilterSheetProps) {
  const { t } = useWords();
  const { chargers } = useBuilding();
  const [search, setSearch] = useState('');
  const found = chargers.filter(({ label, station }) =>
    fold(`${label} ${station.name} ${station.location}`).includes(fold(search)),
  );
  return (
    <Sheet title={t('schedule.charger')} onClose={onClose}>
      {chargers.length > AT_A_GLANCE && (
        <SearchInput label={t('schedule.searchChargers')} value={search} onChangeText={setSearch} />
      )}
      <PillChoice
        label={t('schedule.charger')}
        options={[
          { value: null, label: t('schedule.allChargers') },
          ...found.map(({ id, label }) => ({ value: id, label })),
        ]}
        value={value}
        onChange={onChange}
      />
      {search !== '' && found.length === 0 && <Txt kind="small">{t('schedule.noCharger')}</Txt>}
    </Sheet>
  );
}
