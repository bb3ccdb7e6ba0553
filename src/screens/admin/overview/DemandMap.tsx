import { View } from 'react-native';

import { FULL_SHARE, peakOf, type DemandProfile } from '@domain/reports/demand';
import { shiftDay } from '@domain/time/zone';

import { Column, Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { corner, space, themed } from '@/theme';

const A_MONDAY = '2001-01-01';
const LABELLED_HOURS = ['00', '06', '12', '18', '24'];
const LEGEND_SHARES = [0, 0.25, 0.5, 0.75, 1];
const WEEKDAY_WIDTH = 32;

/** A closed hour is blank. A full one has a dot, so that it does not rest on colour alone. */
function Hour({ share }: { share: number | null }) {
  const styles = useStyles();
  return (
    <View style={[styles.hour, share !== null && styles.open]}>
      {share !== null && share > 0 && (
        <View style={[styles.fill, { opacity: 0.12 + 0.88 * share }]}>
          {share >= FULL_SHARE && <View style={styles.dot} />}
        </View>
      )}
    </View>
  );
}

/** The week by weekday and hour. A screen reader hears each day's peak. */
export function DemandMap({ shares }: Pick<DemandProfile, 'shares'>) {
  const { t, format } = useWords();
  const styles = useStyles();

  function speak(weekday: string, hours: (number | null)[]): string {
    const peak = peakOf(hours);
    if (!peak) return t('demand.spokenQuiet', { weekday });
    const time = `${String(peak.hour).padStart(2, '0')}:00`;
    return t('demand.spokenPeak', { weekday, time, share: format.percent(peak.share) });
  }

  return (
    <Column style={styles.map}>
      {shares.map((hours, index) => {
        const day = shiftDay(A_MONDAY, index);
        const label = speak(format.day(day, 'weekdayName'), hours);
        return (
          <Row key={day} accessible role="img" aria-label={label} style={styles.map}>
            <Txt kind="caption" maxFontSizeMultiplier={1.2} style={styles.weekday}>
              {format.day(day, 'weekday')}
            </Txt>
            {hours.map((share, hour) => (
              <Hour key={hour} share={share} />
            ))}
          </Row>
        );
      })}
      <Row aria-hidden style={styles.scale}>
        {LABELLED_HOURS.map((hour) => (
          <Txt key={hour} kind="caption" maxFontSizeMultiplier={1.3}>
            {hour}
          </Txt>
        ))}
      </Row>
      <Row aria-hidden style={styles.legend}>
        <Txt kind="caption">{t('demand.quiet')}</Txt>
        <Row style={styles.swatches}>
          {LEGEND_SHARES.map((share) => (
            <Hour key={share} share={share} />
          ))}
        </Row>
        <Txt kind="caption">{t('demand.full')}</Txt>
      </Row>
    </Column>
  );
}

const useStyles = themed((palette) => ({
  map: { gap: 2 },
  weekday: { width: WEEKDAY_WIDTH },
  hour: { flex: 1, height: 18, borderRadius: 3, overflow: 'hidden' },
  open: { backgroundColor: palette.inset },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.action,
  },
  dot: { width: 4, height: 4, borderRadius: corner.pill, backgroundColor: palette.onAction },
  scale: { justifyContent: 'space-between', marginLeft: WEEKDAY_WIDTH },
  legend: { justifyContent: 'flex-end', marginTop: space[1] },
  swatches: { width: 58, gap: 2 },
}));
