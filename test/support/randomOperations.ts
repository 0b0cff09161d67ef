import * as fc from 'fast-check';
import { fetchGame, fetchLog } from '../../src/db/games/gameReads';
import { confirmWin, editRules, keepPlaying, replacePlayer } from '../../src/db/games/gameWrites';
import { abandonGame, correctLog, deleteGame, reopenGame } from '../../src/db/games/revisionWrites';
import { recordThrow, redoThrow, undoThrow } from '../../src/db/games/throwWrites';
import type { Store } from '../../src/db/store';
import { requireValue } from '../../src/domain/errors';
import { listPlayerIds, TEAMS } from '../../src/domain/game/teams';
import { createTeamPoint, createThrow, listOutcomes } from '../../src/domain/game/throws';
import type { Game } from '../../src/domain/game/types';
import { ignoreRefusal } from './mutations';
import { acceptWarnings, findOrAddPlayer, storeGame } from './storeScript';

const LINEUPS = ['Ava & Ben vs Cy & Di', 'Ava vs Cy', 'Ben vs Di & Eli'];

const pointsArbitrary = fc.integer({ min: 1, max: 3 });

const rulesArbitrary = fc.record({
  scoreLimit: fc.integer({ min: 1, max: 7 }),
  winByTwo: fc.boolean(),
  redemption: fc.boolean(),
  housePoints: fc.record(
    {
      Sink: pointsArbitrary,
      CupHit: pointsArbitrary,
      Fifa: pointsArbitrary,
      SelfSink: pointsArbitrary,
    },
    { requiredKeys: [] },
  ),
});

const operationArbitrary = fc.record({
  name: fc.oneof(
    { weight: 10, arbitrary: fc.constant('throw') },
    {
      weight: 9,
      arbitrary: fc.constantFrom(
        'undo',
        'redo',
        'confirm',
        'keepPlaying',
        'editRules',
        'remove',
        'replace',
        'insertBefore',
        'insertAfter',
      ),
    },
    { weight: 1, arbitrary: fc.constantFrom('abandon', 'reopen', 'substitute') },
  ),
  index: fc.nat(),
  rules: rulesArbitrary,
});

/** Several games, each with its rules and a sequence of operations, valid or not. */
export const historyArbitrary = fc.array(
  fc.record({
    lineup: fc.constantFrom(...LINEUPS),
    rules: rulesArbitrary,
    operations: fc.array(operationArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
    ending: fc.constantFrom('confirm', 'confirm', 'delete', 'undo'),
  }),
  { minLength: 1, maxLength: 3 },
);

type History = typeof historyArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type GeneratedOperation = History[number]['operations'][number];
type Operation = Omit<GeneratedOperation, 'name'> & { name: GeneratedOperation['name'] | 'delete' };

function pickByIndex<Item>(items: readonly Item[], index: number): Item {
  return requireValue(items[index % items.length], 'items[index]');
}

function pickThrow(game: Game, index: number) {
  const throws = TEAMS.flatMap((team) => [
    createTeamPoint(team),
    ...game.lineup[team].flatMap((id) =>
      listOutcomes(game, team).map((outcome) => createThrow(game, id, outcome)),
    ),
  ]);
  return pickByIndex(throws, index);
}

async function applyOperation(
  store: Store,
  gameId: string,
  { name, index, rules }: Operation,
): Promise<unknown> {
  const game = await fetchGame(store.database, gameId);
  switch (name) {
    case 'throw':
      return recordThrow(store, gameId, pickThrow(game, index));
    case 'undo':
      return undoThrow(store, gameId);
    case 'redo':
      return redoThrow(store, gameId);
    case 'confirm':
      return confirmWin(store, gameId);
    case 'keepPlaying':
      return keepPlaying(store, gameId);
    case 'editRules':
      return editRules(store, gameId, { ...game.rules, ...rules });
    case 'abandon':
      return abandonGame(store, gameId, acceptWarnings);
    case 'reopen':
      return reopenGame(store, gameId, acceptWarnings);
    case 'delete':
      return deleteGame(store, gameId, acceptWarnings);
    case 'substitute':
      return replacePlayer(
        store,
        gameId,
        pickByIndex(listPlayerIds(game.lineup), index),
        await findOrAddPlayer(store, 'Eli'),
      );
    default: {
      const log = await fetchLog(store.database, gameId);
      const actionId = log[index % log.length]?.id ?? 'missing';
      return correctLog(
        store,
        gameId,
        { operation: name, actionId, thrown: pickThrow(game, index) },
        acceptWarnings,
      );
    }
  }
}

export async function applyHistory(store: Store, history: History): Promise<void> {
  for (const { lineup, rules, operations, ending } of history) {
    const gameId = await storeGame(store, '', { lineup, rules });
    for (const operation of [...operations, { name: ending, index: 0, rules }]) {
      await applyOperation(store, gameId, operation).catch(ignoreRefusal);
    }
  }
}
