// The strip's geometry, in its own units: it is stretched to whatever width it gets.
import type { Interval } from '@domain/time/intervals';
import { HOUR, SLOT, type Instant } from '@domain/time/units';

export const STRIP = { width: 336, height: 30, top: 4, band: 22 };
const HOUR_GAP = 2;
const ROUNDING = 3;

export const positionIn = ({ start, end }: Interval, instant: Instant): number =>
  Math.min(1, Math.max(0, (instant - start) / (end - start)));

function bar(window: Interval, { start, end }: Interval, top: number, height: number): string {
  const [left, right] = [start, end].map((at) => (positionIn(window, at) * STRIP.width).toFixed(1));
  return `M${left} ${top}H${right}v${height}H${left}z`;
}

export const solidBars = (window: Interval, intervals: readonly Interval[]): string =>
  intervals.map((interval) => bar(window, interval, STRIP.top, STRIP.band)).join('');

/** Blocked time is told by its stripes, not only by its colour. */
export const stripedBars = (window: Interval, intervals: readonly Interval[]): string =>
  intervals
    .flatMap((interval) => [2, 6, 10, 14, 18].map((y) => bar(window, interval, STRIP.top + y, 1.6)))
    .join('');

function drawStencil(length: number) {
  const hour = (HOUR / length) * STRIP.width;
  const across = hour - HOUR_GAP - 2 * ROUNDING;
  const down = STRIP.band - 2 * ROUNDING;
  const turn = (x: number, y: number) =>
    `a${ROUNDING} ${ROUNDING} 0 0 1 ${x * ROUNDING} ${y * ROUNDING}`;
  const block = `h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
  let frame = `M-1 0H${STRIP.width + 1}V${STRIP.height}H-1z`;
  let ticks = '';
  for (let at = 0; at < length; at += SLOT) {
    const x = (at / length) * STRIP.width;
    if (at % HOUR === 0) frame += `M${x + HOUR_GAP / 2 + ROUNDING} ${STRIP.top}${block}`;
    else ticks += `M${x} ${STRIP.top}v${STRIP.band}`;
  }
  return { frame, ticks };
}

const stencils = new Map<number, ReturnType<typeof drawStencil>>();

/** Laid over the runs in the card's colour, it cuts them into hours and quarter hours. */
export function stencilFor({ start, end }: Interval) {
  const stencil = stencils.get(end - start) ?? drawStencil(end - start);
  stencils.set(end - start, stencil);
  return stencil;
}
