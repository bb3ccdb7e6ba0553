import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RESERVATION_STATUSES } from '@domain/model/reservations';
import { shiftDay } from '@domain/time/zone';

import { Button } from '@/components/Button';
import { DaySheet } from '@/components/DaySheet';
import { Column, Row } from '@/components/Layout';
import { PillChoice } from '@/components/PillChoice';
import { RoundButton } from '@/components/RoundButton';
import { Sheet } from '@/components/Sheet';
import { Switcher } from '@/components/Switcher';
import { useBuilding } from '@/hooks/useBuilding';
import type { ScheduleFilter } from '@/hooks/useSchedule';
import { useWords } from '@/i18n/Words';
import { ChargerPickerSheet } from '@/screens/common/ChargerPickerSheet';
import { ZoneNote } from '@/screens/common/StandingNotes';

interface ScheduleFiltersProps {
  filter: ScheduleFilter;
  onChange(changes: Partial<ScheduleFilter>): void;
}

export function ScheduleFilters({ filter, onChange }: ScheduleFiltersProps) {
  const { t, format, today } = useWords();
  const { chargers, chargerById } = useBuilding();
  const [choosing, setChoosing] = useState<keyof ScheduleFilter | null>(null);
  const close = () => setChoosing(null);

  function choose(changes: Partial<ScheduleFilter>): void {
    onChange(changes);
    close();
  }

  const tomorrow = shiftDay(today, 1);
  const otherDay = filter.day && filter.day !== today ? filter.day : tomorrow;
  const days = [
    { value: today, label: t('common.today') },
    {
      value: otherDay,
      label: otherDay === tomorrow ? t('common.tomorrow') : format.day(otherDay, 'dayAndMonth'),
    },
    { value: null, label: t('schedule.anyDate') },
  ];

  return (
    <Column gap={2}>
      <Row>
        <Column fill>
          <Switcher
            label={t('common.day')}
            options={days}
            value={filter.day}
            onChange={(day) => onChange({ day })}
          />
        </Column>
        <RoundButton
          icon="calendar-outline"
          label={t('common.chooseDay')}
          onPress={() => setChoosing('day')}
        />
      </Row>
      <Row wrap>
        <Button
          compact
          look={filter.chargerId ? 'primary' : 'secondary'}
          icon="flash-outline"
          label={chargerById.get(filter.chargerId ?? '')?.label ?? t('schedule.charger')}
          onPress={() => setChoosing('chargerId')}
          style={styles.menu}
        />
        <Button
          compact
          look={filter.status ? 'primary' : 'secondary'}
          icon="filter"
          label={t(filter.status ? `common.status.${filter.status}` : 'schedule.status')}
          onPress={() => setChoosing('status')}
          style={styles.menu}
        />
      </Row>
      <ZoneNote />
      {choosing === 'day' && (
        <DaySheet
          value={filter.day ?? today}
          onChange={(day) => onChange({ day })}
          onClose={close}
        />
      )}
      {choosing === 'chargerId' && (
        <ChargerPickerSheet
          chargers={chargers}
          nullOptionLabel={t('schedule.allChargers')}
          value={filter.chargerId}
          onChange={(chargerId) => choose({ chargerId })}
          onClose={close}
        />
      )}
      {choosing === 'status' && (
        <Sheet title={t('schedule.status')} onClose={close}>
          <PillChoice
            label={t('schedule.status')}
            options={[null, ...RESERVATION_STATUSES].map((value) => ({
              value,
              label: t(value ? `common.status.${value}` : 'schedule.anyStatus'),
            }))}
            value={filter.status}
            onChange={(status) => choose({ status })}
          />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ menu: { flexGrow: 1, flexShrink: 1 } });
