import { useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import type { Day } from '@domain/time/units';
import { shiftMonth } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import { corner, size, space, themed } from '@/theme';

import { useSpoken } from './Callout';
import { Row } from './Layout';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** Any week that starts on a Monday. */
const WEEK = [1, 2, 3, 4, 5, 6, 7].map((date) => `2001-01-0${date}`);
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };
const NoHeader = () => null;

export interface DayChoice {
  value: Day;
  first?: Day;
  last?: Day;
  onChange(day: Day): void;
}

/** The header and the days are ours, so that they follow the app's language and theme. */
export function MonthCalendar({ value, first = '0', last = '9', onChange }: DayChoice) {
  const { t, format, today } = useWords();
  const styles = useStyles();
  const [month, setMonth] = useState(value.slice(0, 7));
  const monthLabel = format.day(`${month}-01`, 'month');
  useSpoken(monthLabel);

  const renderDay = ({ date }: { date?: { dateString: Day; day: number } }) => {
    if (!date) return null;
    const day = date.dateString;
    const isDisabled = day < first || day > last;
    return (
      <Touchable
        role="radio"
        label={format.day(day, 'full')}
        aria-checked={day === value}
        disabled={isDisabled}
        onPress={() => onChange(day)}
        style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
      >
        <Txt
          kind="strong"
          colour={day === value ? 'onAction' : isDisabled ? 'outline' : 'heading'}
          maxFontSizeMultiplier={1.5}
        >
          {date.day}
        </Txt>
      </Touchable>
    );
  };

  return (
    <View>
      <Row>
        <RoundButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={`${month}-01` <= first}
          onPress={() => setMonth(shiftMonth(month, -1))}
        />
        <Txt kind="heading" centred aria-live="polite" style={styles.share}>
          {monthLabel}
        </Txt>
        <RoundButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={`${shiftMonth(month, 1)}-01` > last}
          onPress={() => setMonth(shiftMonth(month, 1))}
        />
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {WEEK.map((day) => (
          <Txt key={day} kind="caption" centred maxFontSizeMultiplier={1.5} style={styles.share}>
            {format.day(day, 'weekday')}
          </Txt>
        ))}
      </Row>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={1}
        showSixWeeks
        customHeader={NoHeader}
        dayComponent={renderDay}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}

const useStyles = themed((palette) => ({
  share: { flex: 1 },
  weekdays: { paddingVertical: space[3] },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: {
    width: '100%',
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
  today: { backgroundColor: palette.greenTint },
  chosen: { backgroundColor: palette.action },
}));
