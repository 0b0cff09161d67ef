import { meanBy } from 'es-toolkit';
import { createAction } from '../../src/domain/game/actions';
import { appendThrow } from '../../src/domain/game/lifecycle';
import { isKindEnabled } from '../../src/domain/game/rules';
import { getOpposingTeam } from '../../src/domain/game/teams';
import { createThrow, getNextThrowerId, getPlayerTeam } from '../../src/domain/game/throws';
import type { Action, Game, GameWithActions, ThrowOutcome } from '../../src/domain/game/types';
import { findPendingWinner } from '../../src/domain/game/winning';
import type { Random } from './random';

/** Gives about 120 throws in a game to 7. */
const BASE_POINT_CHANCE = 0.091;
const THROW_INTERVAL_MS = 8000;

type GetSkill = (playerId: string) => number;

function simulateOutcome(
  game: Game,
  throwerId: string,
  getSkill: GetSkill,
  random: Random,
): ThrowOutcome {
  const defenderIds = game.lineup[getOpposingTeam(getPlayerTeam(game, throwerId))];
  const advantage = getSkill(throwerId) - meanBy(defenderIds, getSkill);
  if (random.nextFloat() < BASE_POINT_CHANCE * Math.exp(advantage / 2)) {
    const isSink = isKindEnabled(game.rules, 'Sink') && random.nextFloat() < 0.08;
    return { type: isSink ? 'Sink' : 'Point', catcherId: null };
  }
  if (random.nextFloat() < 0.38 - 0.15 * getSkill(throwerId))
    return { type: 'Miss', catcherId: null };
  if (random.nextFloat() < 0.35) return { type: 'Valid', catcherId: null };
  return { type: 'Catch', catcherId: random.pickItem(defenderIds) };
}

/** Plays `newGame` until a team wins or `maxThrows` is reached. The game stays in progress. */
export function simulateGame(
  newGame: Game,
  getSkill: GetSkill,
  random: Random,
  maxThrows = Infinity,
): GameWithActions {
  let game = newGame;
  const actions: Action[] = [];
  while (!findPendingWinner(game) && actions.length < maxThrows) {
    const throwerId = getNextThrowerId(game);
    const thrown = createThrow(game, throwerId, simulateOutcome(game, throwerId, getSkill, random));
    const createdAt = game.sortKey + game.nextSeq * THROW_INTERVAL_MS;
    actions.push(createAction(game.id, game.nextSeq, { ...thrown, createdAt }));
    game = appendThrow(game, thrown);
  }
  return { game, actions };
}
