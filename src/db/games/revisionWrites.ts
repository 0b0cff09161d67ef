import { createAction } from '../../domain/game/actions';
import { planCorrection, type Correction } from '../../domain/game/correction';
import { markAbandoned, markReopened } from '../../domain/game/lifecycle';
import { actionCodec } from '../codecs';
import { commitWithConfirmation, type ConfirmWarnings } from '../confirmation';
import { prepareInsert, prepareUpdate } from '../rows';
import type { Store } from '../store';
import { prepareGamesDelete, prepareGameUpdate } from './gameChanges';
import { fetchGame, fetchLog } from './gameReads';

export function correctLog(
  store: Store,
  gameId: string,
  correction: Correction,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => {
    const stored = await fetchGame(store.database, gameId);
    const plan = planCorrection(stored, await fetchLog(store.database, gameId), correction);
    const rewrittenActions = plan.rewrittenThrows.map((thrown, index) =>
      createAction(store.ids.createId(), gameId, stored.nextSeq + index, thrown),
    );
    const changes = [
      ...plan.retiredActions.map((action) =>
        prepareUpdate(actionCodec, { ...action, undone: true }),
      ),
      ...rewrittenActions.map((action) => prepareInsert(actionCodec, action)),
      prepareGameUpdate(store, plan.game),
    ];
    return { changes, warnings: plan.warnings };
  });
}

export function abandonGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => {
    const game = markAbandoned(await fetchGame(store.database, gameId), store.clock.getTime());
    return {
      changes: [prepareGameUpdate(store, game)],
      warnings: ['The score and the throws are kept, but nobody gets the win.'],
    };
  });
}

export function reopenGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => {
    const game = markReopened(await fetchGame(store.database, gameId));
    return { changes: [prepareGameUpdate(store, game)], warnings: [] };
  });
}

export function deleteGame(
  store: Store,
  gameId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => ({
    changes: await prepareGamesDelete(store, [await fetchGame(store.database, gameId)]),
    warnings: ['The game leaves everyone’s stats. This cannot be undone.'],
  }));
}
