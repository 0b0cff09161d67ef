import { UserFacingError } from '../../domain/errors';
import { createAction } from '../../domain/game/actions';
import { appendThrow, removeLastThrow } from '../../domain/game/lifecycle';
import { createThrow, getNextThrowerId } from '../../domain/game/throws';
import type { Action, Game, Throw, ThrowOutcome } from '../../domain/game/types';
import { actionCodec } from '../codecs';
import { commitChanges, prepareInsert, prepareUpdate } from '../rows';
import type { Store } from '../store';
import { prepareGameUpdate } from './gameChanges';
import { fetchGame, fetchLog } from './gameReads';

/** The action that was added or undone, and the game as it was saved. */
export interface LogChange {
  readonly action: Action;
  readonly game: Game;
}

async function commitThrow(
  store: Store,
  stored: Game,
  thrown: Throw,
  createdAt: number,
): Promise<LogChange> {
  const game = appendThrow(stored, thrown);
  const action = createAction(game.id, stored.nextSeq, {
    ...thrown,
    createdAt,
  });
  await commitChanges(store.database, [
    prepareInsert(actionCodec, action),
    prepareGameUpdate(store, game),
  ]);
  return { action, game };
}

export function recordThrow(store: Store, gameId: string, thrown: Throw): Promise<LogChange> {
  return store.database.write(async () =>
    commitThrow(store, await fetchGame(store.database, gameId), thrown, store.clock.getTime()),
  );
}

/** Resolves the thrower inside the write, so consecutive calls credit consecutive players. */
export function recordNextThrow(
  store: Store,
  gameId: string,
  outcome: ThrowOutcome,
): Promise<LogChange> {
  return store.database.write(async () => {
    const game = await fetchGame(store.database, gameId);
    const thrown = createThrow(game, getNextThrowerId(game), outcome);
    return commitThrow(store, game, thrown, store.clock.getTime());
  });
}

export function undoThrow(store: Store, gameId: string): Promise<LogChange> {
  return store.database.write(async () => {
    const log = await fetchLog(store.database, gameId);
    const lastAction = log.at(-1);
    if (!lastAction) throw new UserFacingError('Nothing to undo');
    const action = { ...lastAction, undone: true };
    const game = removeLastThrow(await fetchGame(store.database, gameId), log);
    const redoable = store.redoStack.value.filter((undone) => undone.gameId === gameId);
    await commitChanges(store.database, [
      prepareUpdate(actionCodec, action),
      prepareGameUpdate(store, game),
    ]);
    store.redoStack.next([...redoable, action]);
    return { action, game };
  });
}

export function redoThrow(store: Store, gameId: string): Promise<LogChange> {
  return store.database.write(async () => {
    const redoable = store.redoStack.value;
    const undone = redoable.at(-1);
    if (undone?.gameId !== gameId) throw new UserFacingError('Nothing to redo');
    const change = await commitThrow(
      store,
      await fetchGame(store.database, gameId),
      undone,
      undone.createdAt,
    );
    store.redoStack.next(redoable.slice(0, -1));
    return change;
  });
}
