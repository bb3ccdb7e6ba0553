import { View } from 'react-native';

import type { Practices } from '@domain/reports/practices';

import { Column } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { space, themed } from '@/theme';

const HEIGHT = 64;
const EMPTY_BAR = 2;

export function WeeklyChart({ weeks }: Pick<Practices, 'weeks'>) {
  const { t, format } = useWords();
  const styles = useStyles();
  const [first] = weeks;
  const current = weeks.at(-1);
  const most = Math.max(...weeks.map(({ minutes }) => minutes));
  if (!first || !current || most === 0) return null;

  const spokenWeeks = weeks
    .filter(({ minutes }) => minutes > 0)
    .map(({ start, minutes }) => `${format.date(start, 'long')}, ${format.duration(minutes)}`);
  return (
    <Column
      gap={1}
      accessible
      role="img"
      aria-label={t('practices.spokenChart', { weeks: spokenWeeks.join('; ') })}
    >
      <View style={styles.bars}>
        {weeks.map((week) => (
          <View
            key={week.start}
            style={[
              styles.bar,
              week === current && styles.current,
              { height: Math.max(EMPTY_BAR, (week.minutes / most) * HEIGHT) },
            ]}
          />
        ))}
      </View>
      <View style={styles.captions}>
        <Txt kind="caption">
          {t('practices.hoursSince', { date: format.date(first.start, 'dayAndMonth') })}
        </Txt>
        <Txt kind="caption">
          {t('practices.thisWeek', { hours: format.number(current.minutes / 60) })}
        </Txt>
      </View>
    </Column>
  );
}

const useStyles = themed((palette) => ({
  bars: { height: HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  bar: {
    flex: 1,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: palette.stripFree,
  },
  current: { backgroundColor: palette.action },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space[2],
  },
}));
