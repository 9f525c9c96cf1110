const MAX_BATCH_COUNT = 10;
const MIN_BATCH_SIZE = 2;

/** Splits `items` in order into as many batches as the limits allow, with sizes within one. */
export function splitIntoBatches<T>(items: readonly T[]): T[][] {
  const fullBatchCount = Math.floor(items.length / MIN_BATCH_SIZE);
  const batchCount = Math.min(MAX_BATCH_COUNT, Math.max(1, fullBatchCount));
  const getStartIndex = (batchIndex: number): number =>
    Math.floor((batchIndex * items.length) / batchCount);
  return Array.from({ length: batchCount }, (_, batchIndex) =>
    items.slice(getStartIndex(batchIndex), getStartIndex(batchIndex + 1)),
  );
}
