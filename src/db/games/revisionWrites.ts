import { createAction } from '../../domain/game/actions';
import { planCorrection, type Correction } from '../../domain/game/correction';
import { describeWinnerChange } from '../../domain/game/describe';
import { markAbandoned, markReopened } from '../../domain/game/lifecycle';
import { createResultGame } from '../../domain/game/result';
import type { Game, Score } from '../../domain/game/types';
import { actionCodec } from '../codecs';
import { commitWithConfirmation, type ConfirmWarnings, type WritePlan } from '../confirmation';
import { prepareInsert, prepareUpdate } from '../rows';
import type { Store } from '../store';
import { planUnlinking } from '../tournaments/unlinking';
import { prepareGamesDelete, prepareGameUpdate } from './gameChanges';
import { fetchGame, fetchLog } from './gameReads';

// Writes that can take back a game's result. Each resolves to false if the user declines it.

interface Revision extends Partial<WritePlan> {
  /** Null if `changes` delete the game. */
  readonly game: Game | null;
}

function reviseGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
  planRevision: (stored: Game) => Revision | Promise<Revision>,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => {
    const {
      game,
      changes = [],
      warnings = [],
    } = await planRevision(await fetchGame(store.database, gameId));
    const unlinking = await planUnlinking(store, gameId, game);
    return {
      changes: [
        ...changes,
        ...(game ? [prepareGameUpdate(store, game)] : []),
        ...unlinking.changes,
      ],
      warnings: [...warnings, ...unlinking.warnings],
    };
  });
}

export function correctLog(
  store: Store,
  gameId: string,
  correction: Correction,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return reviseGame(store, gameId, confirmWarnings, async (stored) => {
    const plan = planCorrection(stored, await fetchLog(store.database, gameId), correction);
    const changes = [
      ...plan.retiredActions.map((action) =>
        prepareUpdate(actionCodec, { ...action, undone: true }),
      ),
      ...plan.rewrittenThrows.map((thrown, index) =>
        prepareInsert(actionCodec, createAction(gameId, stored.nextSeq + index, thrown)),
      ),
    ];
    return { game: plan.game, changes, warnings: plan.warnings };
  });
}

/** Applies to result-only games, whose score has no log to follow from. */
export function correctScore(
  store: Store,
  gameId: string,
  score: Score,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return reviseGame(store, gameId, confirmWarnings, (stored) => {
    if (stored.rules.recording !== 'resultOnly')
      throw new Error(`Game ${gameId} is not result-only`);
    const game = {
      ...createResultGame(gameId, { ...stored, score }, stored.sortKey),
      importId: stored.importId,
    };
    return {
      game,
      warnings:
        game.winner && game.winner !== stored.winner
          ? [describeWinnerChange(score, game.winner)]
          : [],
    };
  });
}

export function abandonGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return reviseGame(store, gameId, confirmWarnings, (stored) => ({
    game: markAbandoned(stored, store.clock.getTime()),
    warnings: ['The score and the throws are kept, but nobody gets the win.'],
  }));
}

export function reopenGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return reviseGame(store, gameId, confirmWarnings, (stored) => ({ game: markReopened(stored) }));
}

export function deleteGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return reviseGame(store, gameId, confirmWarnings, async (stored) => ({
    game: null,
    changes: await prepareGamesDelete(store, [stored]),
    warnings: ['The game leaves everyone’s stats. This cannot be undone.'],
  }));
}
