/** Small enough that the work on one batch, between two queries, blocks the event loop for a few milliseconds. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}
