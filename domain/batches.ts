/** Splits `items`, in order, into arrays of at most `batchSize`. */
export const splitIntoBatches = <T>(items: readonly T[], batchSize: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / batchSize) }, (_, batchIndex) =>
    items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
