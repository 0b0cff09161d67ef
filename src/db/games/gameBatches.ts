import type { Game } from '../../domain/game/types';
import { yieldIfNeeded, type ProgressListener } from '../../domain/scheduling';

/** Small enough that processing one batch does not stall an interpreter without a JIT. */
const MAX_BATCH_COST = 600;
/** The cost of a game's own rows, in units of one action. */
const GAME_ROW_COST = 5;

/** Splits `games` into consecutive batches of whole games with a bounded number of rows. */
function splitIntoBatches(games: readonly Game[]): Game[][] {
  const batches: Game[][] = [];
  let batchCost = Infinity;
  for (const game of games) {
    if (batchCost >= MAX_BATCH_COST) {
      batches.push([]);
      batchCost = 0;
    }
    batches.at(-1)?.push(game);
    batchCost += GAME_ROW_COST + game.nextSeq;
  }
  return batches;
}

/** Processes `games` one batch at a time, yielding to the event loop in between. */
export async function mapGameBatches<Result>(
  games: readonly Game[],
  processBatch: (batch: Game[], index: number) => Promise<Result>,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const batches = splitIntoBatches(games);
  const results: Result[] = [];
  for (const [index, batch] of batches.entries()) {
    await yieldIfNeeded();
    results.push(await processBatch(batch, index));
    onProgress?.(results.length / batches.length);
  }
  return results;
}
