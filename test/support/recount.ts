import { sumBy } from 'es-toolkit';
import type { Action, Game, GameWithActions } from '../../src/domain/game/types';

// An oracle written directly from the rules of the game. It shares no code with the app.

const SCORES_FOR_THROWER = ['Point', 'Sink', 'CupHit'];
const SCORES_FOR_DEFENDERS = ['Fifa', 'SelfSink'];
const VALID_TYPES = ['Point', 'Valid', 'Catch', 'Sink', 'CupHit'];

function sumPoints(game: Game, actions: readonly Action[]): number {
  return sumBy(actions, ({ type }) => (type === 'Point' ? 1 : (game.rules.housePoints[type] ?? 0)));
}

export function recountScore({ game, actions }: GameWithActions) {
  const recountTeam = (team: string) =>
    sumPoints(
      game,
      actions.filter(
        (action) =>
          !action.undone &&
          (action.team === team ? SCORES_FOR_THROWER : SCORES_FOR_DEFENDERS).includes(action.type),
      ),
    );
  return { A: recountTeam('A'), B: recountTeam('B') };
}

export function recountPlayer(allGames: readonly GameWithActions[], playerId: string) {
  const totals = {
    games: 0,
    wins: 0,
    throws: 0,
    validThrows: 0,
    points: 0,
    catches: 0,
    catchChances: 0,
    fifas: 0,
  };
  for (const { game, actions } of allGames) {
    const team = (['A', 'B'] as const).find((side) => game.lineup[side].includes(playerId));
    if (!team) continue;
    const log = actions.filter((action) => !action.undone && action.throwerId !== null);
    const ownThrows = log.filter((action) => action.throwerId === playerId);
    const credited = log.filter((action) => action.catcherId === playerId);
    totals.games += Number(game.status === 'Finished');
    totals.wins += Number(game.status === 'Finished' && game.winner === team);
    totals.throws += ownThrows.length;
    totals.validThrows += ownThrows.filter(({ type }) => VALID_TYPES.includes(type)).length;
    totals.points += sumPoints(
      game,
      ownThrows.filter(({ type }) => SCORES_FOR_THROWER.includes(type)),
    );
    totals.catches += credited.filter(({ type }) => type === 'Catch').length;
    totals.fifas += credited.filter(({ type }) => type === 'Fifa').length;
    totals.catchChances += log.filter(
      (action) => action.team !== team && ['Point', 'Catch'].includes(action.type),
    ).length;
  }
  return totals;
}
