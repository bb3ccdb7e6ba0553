import type { Reservation } from '../model/reservations';

export interface NoShowCount {
  userId: string;
  count: number;
}

export const isCountedNoShow = ({ status, excused }: Reservation): boolean =>
  status === 'no_show' && !excused;

/** By member, highest first. */
export function countNoShows(reservations: readonly Reservation[]): NoShowCount[] {
  const counts = new Map<string, number>();
  for (const { userId } of reservations.filter(isCountedNoShow)) {
    counts.set(userId, (counts.get(userId) ?? 0) + 1);
  }
  return [...counts]
    .map(([userId, count]) => ({ userId, count }))
    .sort((a, b) => b.count - a.count);
}
