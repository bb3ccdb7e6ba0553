/** A count as far as it was read, as in `20+`. */
export const atLeast = (count: number, hasMore: boolean): string => `${count}${hasMore ? '+' : ''}`;
