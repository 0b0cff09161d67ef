import { applyThrow, replayLog } from './scoring';
import type { Action, Game, Score } from './types';

export interface TimelineEntry {
  readonly action: Action;
  /** One-based position in the log. */
  readonly throwNumber: number;
  /** The score after the action. */
  readonly score: Score;
}

export function buildTimeline(game: Game, log: readonly Action[]): TimelineEntry[] {
  let state = replayLog(game, []);
  return log.map((action, index) => {
    state = applyThrow(state, action);
    return { action, throwNumber: index + 1, score: state.score };
  });
}
