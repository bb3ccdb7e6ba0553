import { memo } from 'react';

import { inService } from '@domain/booking/chargers';
import type { SitedCharger } from '@domain/model/building';

import { PillChoice } from '@/components/PillChoice';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';

const PILLS_IN_VIEW = 3;

interface ChargerChoiceProps {
  /** The charger that the sheet opened with. It leads the line if it would be out of view. */
  first: SitedCharger;
  value: string;
  onChange(changes: { chargerId: string }): void;
}

export const ChargerChoice = memo(function ChargerChoice({
  first,
  value,
  onChange,
}: ChargerChoiceProps) {
  const { t, format } = useWords();
  const usable = useBuilding().chargers.filter((each) => inService(each) || each === first);
  const isInView = usable.indexOf(first) < PILLS_IN_VIEW;
  const ordered = isInView ? usable : [first, ...usable.filter((each) => each !== first)];
  return (
    <PillChoice
      layout="scroll"
      label={t('reserve.charger')}
      options={ordered.map(({ id, label, powerKw }) => ({
        value: id,
        label: id === value ? `${label} · ${format.kW(powerKw)}` : label,
      }))}
      value={value}
      onChange={(chargerId) => onChange({ chargerId })}
    />
  );
});
