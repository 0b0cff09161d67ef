import { delay } from 'es-toolkit';

/** Receives the completed fraction of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

const TIME_SLICE_MS = 12;

/** The current stretch of uninterrupted work, which ends when the event loop next runs timers. */
let currentSlice: { startTime: number; end: Promise<void> } | undefined;

async function endSliceOnNextTimer(): Promise<void> {
  await delay(0);
  currentSlice = undefined;
}

/**
 * To be awaited between the steps of a long computation. It yields to the event loop only once the
 * time slice is used up, because a timer costs a whole frame in React Native.
 */
export async function yieldIfNeeded(): Promise<void> {
  if (currentSlice && performance.now() - currentSlice.startTime >= TIME_SLICE_MS)
    await currentSlice.end;
  currentSlice ??= { startTime: performance.now(), end: endSliceOnNextTimer() };
}

const ITEMS_PER_CLOCK_CHECK = 32;

/** Like `Array.map`, but yields to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % ITEMS_PER_CLOCK_CHECK === 0) await yieldIfNeeded();
    results.push(mapItem(item, results.length));
  }
  return results;
}
