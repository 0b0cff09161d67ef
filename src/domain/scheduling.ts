/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const TIME_SLICE_MS = 12;

/**
 * Returns a function to await between the steps of a long computation. It yields to the event loop
 * only once the time slice is used up, because a timer costs a whole frame in React Native.
 */
export function createYielder(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStart = performance.now();
  };
}

const ITEMS_PER_CLOCK_CHECK = 32;

/** Like `Array.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const yieldIfNeeded = createYielder();
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfNeeded();
    results.push(mapItem(item, results.length));
  }
  return results;
}
