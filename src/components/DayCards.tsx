import { memo, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { DAY, type Day } from '@domain/time/units';
import { shiftDay } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import { corner, size, space, themed } from '@/theme';

import { DaySheet } from './DaySheet';
import { Icon } from './Icon';
import type { DayChoice } from './MonthCalendar';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const CARD_WIDTH = 56;

interface DayCardProps {
  day: Day;
  isChosen: boolean;
  onChange(day: Day): void;
}

const DayCard = memo(function DayCard({ day, isChosen, onChange }: DayCardProps) {
  const { t, format, today } = useWords();
  const styles = useStyles();
  const name = format.day(day, 'full');
  return (
    <Touchable
      role="radio"
      label={day === today ? `${t('common.today')}, ${name}` : name}
      aria-checked={isChosen}
      onPress={() => onChange(day)}
      style={[styles.card, isChosen && styles.chosen]}
    >
      <Txt kind="small" colour={isChosen ? 'onAction' : undefined} numberOfLines={1}>
        {day === today ? t('common.today') : format.day(day, 'weekday')}
      </Txt>
      <Txt kind="heading" colour={isChosen ? 'onAction' : undefined}>
        {Number(day.slice(8))}
      </Txt>
    </Touchable>
  );
});

/** As many days as fit, and a button for the month. The line shown is the one holding `value`. */
export function DayCards(choice: DayChoice) {
  const { value, last, onChange } = choice;
  const { t, today } = useWords();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [isMonthOpen, setMonthOpen] = useState(false);

  const room = Math.min(width, size.column) - 2 * space[4];
  const count = Math.max(2, Math.floor(room / (CARD_WIDTH * fontScale)) - 1);
  const line = Math.floor((Date.parse(value) - Date.parse(today)) / DAY / count);
  const lineEnd = shiftDay(today, (line + 1) * count - 1);
  const end = last && last < lineEnd ? last : lineEnd;
  const days = Array.from({ length: count }, (_, index) => shiftDay(end, index + 1 - count));

  return (
    <View style={styles.line}>
      {days
        .filter((day) => day >= (choice.first ?? day))
        .map((day) => (
          <DayCard key={day} day={day} isChosen={day === value} onChange={onChange} />
        ))}
      <Touchable
        label={t('common.chooseDay')}
        onPress={() => setMonthOpen(true)}
        style={styles.card}
      >
        <Icon name="calendar-outline" size={22} />
      </Touchable>
      {isMonthOpen && <DaySheet {...choice} onClose={() => setMonthOpen(false)} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  line: { flexDirection: 'row', gap: space[2] },
  card: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, backgroundColor: palette.action },
}));
