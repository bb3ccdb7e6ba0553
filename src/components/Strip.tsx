import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Run } from '@domain/booking/grid';
import { holdsInstant, type Interval } from '@domain/time/intervals';
import type { Instant } from '@domain/time/units';
import { dayOf, instantAt, shiftDay } from '@domain/time/zone';

import { useWords } from '@/i18n/Words';
import { usePalette } from '@/theme';

import { STRIP, positionIn, solidBars, stencilFor, stripedBars } from './stripShapes';
import { Txt } from './Txt';

const LABELLED_HOURS = ['00', '06', '12', '18'];
const LABEL_WIDTH = 28;

const Shape = memo(Path);

const HourLabels = memo(function HourLabels(window: Interval) {
  const { timeZone } = useWords();
  const first = dayOf(window.start, timeZone);
  const marks = [first, shiftDay(first, 1)]
    .flatMap((day) =>
      LABELLED_HOURS.map((hour) => ({ hour, at: instantAt(day, `${hour}:00`, timeZone) })),
    )
    .filter(({ at }) => at >= window.start && at <= window.end);
  return (
    <View style={styles.labels}>
      {marks.map(({ hour, at }, index) => (
        <HourLabel
          key={index}
          text={at === window.end && hour === '00' ? '24' : hour}
          position={positionIn(window, at)}
        />
      ))}
    </View>
  );
});

const HourLabel = memo(function HourLabel({ text, position }: { text: string; position: number }) {
  const inner = [styles.inner, { left: `${position * 100}%` as const }];
  const place = { 0: styles.first, 1: styles.last }[position] ?? inner;
  return (
    <Txt kind="caption" maxFontSizeMultiplier={1.3} style={[styles.label, place]}>
      {text}
    </Txt>
  );
});

interface StripProps {
  /** About a day, starting on the hour. */
  window: Interval;
  runs: readonly Run[];
  now: Instant;
  /** A slot that is being chosen or offered, drawn like one of the member's own. */
  selection?: Interval;
}

/** A charger's 15-minute cells, drawn on a card. Whatever holds it says the same in words. */
export function Strip({ window, runs, now, selection }: StripProps) {
  const palette = usePalette();
  const { frame, ticks } = stencilFor(window);
  const runsIn = (state: Run['state']) => runs.filter((run) => run.state === state);
  const own = [...runsIn('mine'), ...(selection ? [selection] : [])];
  const marker = `M${positionIn(window, now) * STRIP.width} 0v${STRIP.height}`;
  return (
    <View aria-hidden style={styles.strip}>
      <Svg
        width="100%"
        height={STRIP.height}
        viewBox={`0 0 ${STRIP.width} ${STRIP.height}`}
        preserveAspectRatio="none"
      >
        <Shape d={solidBars(window, runsIn('free'))} fill={palette.stripFree} />
        <Shape d={stripedBars(window, runsIn('blocked'))} fill={palette.stripBooked} />
        <Shape d={solidBars(window, own)} fill={palette.blue} />
        <Shape d={solidBars(window, runsIn('booked'))} fill={palette.stripBooked} />
        <Shape
          d={solidBars(window, [{ ...window, end: now }])}
          fill={palette.card}
          opacity={0.62}
        />
        <Shape d={ticks} stroke={palette.card} strokeWidth={0.5} opacity={0.6} />
        <Shape d={frame} fill={palette.card} fillRule="evenodd" />
        {holdsInstant(window, now) && <Shape d={marker} stroke={palette.heading} strokeWidth={2} />}
      </Svg>
      <HourLabels start={window.start} end={window.end} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { pointerEvents: 'none' },
  labels: { height: 16 },
  label: { position: 'absolute' },
  first: { left: 0 },
  last: { right: 0 },
  inner: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
});
