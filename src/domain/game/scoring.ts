import { requireValue } from '../errors';
import { getThrowPoints } from './rules';
import { getOpposingTeam, listPlayerIds, type Lineup, type Team } from './teams';
import { THROW_KINDS } from './throwKinds';
import type { Game, GameTally, PlayerTally, Throw } from './types';

export const EMPTY_PLAYER_TALLY: PlayerTally = {
  throws: 0,
  validThrows: 0,
  points: 0,
  catchChances: 0,
  kindCounts: {},
};

export function createEmptyTally(lineup: Lineup): GameTally {
  const players = Object.fromEntries(listPlayerIds(lineup).map((id) => [id, EMPTY_PLAYER_TALLY]));
  return { logLength: 0, lastThrowerId: null, players };
}

export function getPlayerTally(game: Game, playerId: string): PlayerTally {
  return requireValue(game.tally.players[playerId], 'game.tally.players[playerId]');
}

export function getScoringTeam(thrown: Throw): Team | null {
  const { scoresFor } = THROW_KINDS[thrown.type];
  if (scoresFor === null) return null;
  return scoresFor === 'thrower' ? thrown.team : getOpposingTeam(thrown.team);
}

function countThrow(game: Game, thrown: Throw, playerId: string): PlayerTally {
  const tally = getPlayerTally(game, playerId);
  if (thrown.throwerId === null) return tally;

  const kind = THROW_KINDS[thrown.type];
  const countsRates = game.rules.recording === 'everyThrow';
  const isThrower = playerId === thrown.throwerId;
  const isDefender = !game.lineup[thrown.team].includes(playerId);
  const isCredited = kind.creditsDefender ? playerId === thrown.catcherId : isThrower;
  const isScorer = isThrower && kind.scoresFor === 'thrower';
  return {
    throws: tally.throws + Number(countsRates && isThrower),
    validThrows: tally.validThrows + Number(countsRates && isThrower && kind.isValid),
    points: tally.points + (isScorer ? getThrowPoints(game.rules, thrown.type) : 0),
    catchChances: tally.catchChances + Number(countsRates && isDefender && kind.isCatchChance),
    kindCounts: isCredited
      ? { ...tally.kindCounts, [thrown.type]: (tally.kindCounts[thrown.type] ?? 0) + 1 }
      : tally.kindCounts,
  };
}

/** The only function that changes a score or a tally. Its cost is independent of the log length. */
export function applyThrow(game: Game, thrown: Throw): Game {
  const scoringTeam = getScoringTeam(thrown);
  const points = getThrowPoints(game.rules, thrown.type);
  const players: Record<string, PlayerTally> = {};
  for (const playerId of listPlayerIds(game.lineup)) {
    players[playerId] = countThrow(game, thrown, playerId);
  }
  return {
    ...game,
    score: scoringTeam
      ? { ...game.score, [scoringTeam]: game.score[scoringTeam] + points }
      : game.score,
    tally: {
      logLength: game.tally.logLength + 1,
      lastThrowerId: thrown.throwerId ?? game.tally.lastThrowerId,
      players,
    },
  };
}

/** Recomputes `score` and `tally` from `log`. A result-only game has no log and keeps its score. */
export function replayLog(game: Game, log: readonly Throw[]): Game {
  const score = game.rules.recording === 'resultOnly' ? game.score : { A: 0, B: 0 };
  return log.reduce(applyThrow, { ...game, score, tally: createEmptyTally(game.lineup) });
}
