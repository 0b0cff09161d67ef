import { mapKeys } from 'es-toolkit';
import { UserFacingError } from '../errors';
import { getLineupError, mapTeams } from './teams';
import type { GameWithActions } from './types';

/** Replaces every player id in a game and its actions. Serves substitution, merge and restore. */
export function remapPlayers(
  { game, actions }: GameWithActions,
  mapId: (playerId: string) => string,
): GameWithActions {
  const mapNullableId = (playerId: string | null) => (playerId === null ? null : mapId(playerId));
  const lineup = mapTeams((team) => game.lineup[team].map(mapId));
  const lineupError = getLineupError(lineup);
  if (lineupError) throw new UserFacingError(lineupError);

  const tally = {
    ...game.tally,
    lastThrowerId: mapNullableId(game.tally.lastThrowerId),
    players: mapKeys(game.tally.players, (_, playerId) => mapId(playerId)),
  };
  return {
    game: { ...game, lineup, tally },
    actions: actions.map((action) => ({
      ...action,
      throwerId: mapNullableId(action.throwerId),
      catcherId: mapNullableId(action.catcherId),
    })),
  };
}
