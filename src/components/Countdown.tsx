import { Fragment } from 'react';

import { DAY, HOUR, MINUTE, SECOND, type Instant } from '@domain/time/units';

import { useClock } from '@/stores/clock';
import type { ColourName } from '@/theme';

import { Txt, type TextKind } from './Txt';

/** The two largest units, as in `18 min 42 s`, so that it is never read as a time of day. */
function spell(milliseconds: number): string {
  const time = Math.ceil(Math.max(0, milliseconds) / SECOND) * SECOND;
  const part = (unit: number, within = Infinity) => Math.floor((time % within) / unit);
  if (time >= DAY) return `${part(DAY)} d ${part(HOUR, DAY)} h`;
  if (time >= HOUR) return `${part(HOUR)} h ${part(MINUTE, HOUR)} min`;
  return `${part(MINUTE)} min ${part(SECOND, MINUTE)} s`;
}

type CountdownProps = ({ until: Instant } | { since: Instant }) & {
  kind?: TextKind;
  colour?: ColourName;
};

/** Follows the clock by itself, so that nothing around it is drawn again each second. */
export function Countdown({ kind = 'display', colour, ...anchor }: CountdownProps) {
  const text = useClock((now) =>
    spell('until' in anchor ? anchor.until - now : now - anchor.since),
  );
  const isLarge = kind === 'display';
  const scaleLimit = isLarge ? 1.1 : 2;
  return (
    <Txt role="timer" kind={kind} colour={colour} tabular maxFontSizeMultiplier={scaleLimit}>
      {text.split(/(\d+)/).map((piece, index) => (
        <Fragment key={index}>
          {isLarge && index % 2 === 0 ? (
            <Txt kind="strong" colour={colour} maxFontSizeMultiplier={scaleLimit}>
              {piece}
            </Txt>
          ) : (
            piece
          )}
        </Fragment>
      ))}
    </Txt>
  );
}
