import { useState } from 'react';

import type { SitedCharger } from '@domain/model/building';
import { fold } from '@domain/text/typing';

import { SearchInput } from '@/components/Input';
import { PillChoice } from '@/components/PillChoice';
import { Sheet } from '@/components/Sheet';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

const MAX_CHARGERS_WITHOUT_SEARCH = 12;

interface ChargerPickerSheetProps {
  chargers: readonly SitedCharger[];
  /** Adds a first option with this label, whose value is null. */
  nullOptionLabel?: string;
  value: string | null;
  onChange(chargerId: string | null): void;
  onClose(): void;
}

export function ChargerPickerSheet(props: ChargerPickerSheetProps) {
  const { chargers, nullOptionLabel, value, onChange, onClose } = props;
  const { t } = useWords();
  const [query, setQuery] = useState('');
  const matches = chargers.filter(({ label, station }) =>
    fold(`${label} ${station.name} ${station.location}`).includes(fold(query)),
  );
  const options = [
    ...(nullOptionLabel ? [{ value: null, label: nullOptionLabel }] : []),
    ...matches.map(({ id, label }) => ({ value: id, label })),
  ];
  return (
    <Sheet title={t('schedule.charger')} onClose={onClose}>
      {chargers.length > MAX_CHARGERS_WITHOUT_SEARCH && (
        <SearchInput label={t('schedule.searchChargers')} value={query} onChangeText={setQuery} />
      )}
      <PillChoice
        label={t('schedule.charger')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {query !== '' && matches.length === 0 && <Txt kind="small">{t('schedule.noCharger')}</Txt>}
    </Sheet>
  );
}
