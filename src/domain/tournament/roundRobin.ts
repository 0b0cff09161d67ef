import { range, sumBy } from 'es-toolkit';
import { getOpposingTeam } from '../game/teams';
import type { Match, RoundRobinStanding } from './bracketTypes';

/** Orders by wins, then wins among the tied entrants, then point difference, then seed. */
export function rankRoundRobin(
  entrantCount: number,
  matches: readonly Match[],
): RoundRobinStanding[] {
  const results = matches.flatMap(({ winner, entrantIndexes, game }) =>
    winner
      ? {
          winnerIndex: entrantIndexes[winner],
          loserIndex: entrantIndexes[getOpposingTeam(winner)],
          margin: game ? Math.abs(game.score.A - game.score.B) : 0,
        }
      : [],
  );
  const listWins = (entrantIndex: number | null) =>
    results.filter((result) => result.winnerIndex === entrantIndex);

  return range(entrantCount)
    .map((entrantIndex) => {
      const wins = listWins(entrantIndex);
      const losses = results.filter((result) => result.loserIndex === entrantIndex);
      return {
        entrantIndex,
        wins: wins.length,
        losses: losses.length,
        headToHeadWins: wins.filter(({ loserIndex }) => listWins(loserIndex).length === wins.length)
          .length,
        pointDifference:
          sumBy(wins, ({ margin }) => margin) - sumBy(losses, ({ margin }) => margin),
      };
    })
    .sort(
      (first, second) =>
        second.wins - first.wins ||
        second.headToHeadWins - first.headToHeadWins ||
        second.pointDifference - first.pointDifference ||
        first.entrantIndex - second.entrantIndex,
    );
}
