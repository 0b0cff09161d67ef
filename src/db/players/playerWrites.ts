import { UserFacingError } from '../../domain/errors';
import { createPlayer, listPlayerGames, type League, type Player } from '../../domain/league';
import { parseName } from '../../domain/names';
import {
  findRunningTournament,
  listPlayerTournaments,
} from '../../domain/tournament/participation';
import { playerCodec } from '../codecs';
import { commitWithConfirmation, type ConfirmWarnings } from '../confirmation';
import {
  commitChanges,
  fetchEntityMap,
  prepareDelete,
  prepareInsert,
  prepareUpdate,
} from '../rows';
import type { Store } from '../store';

export function requirePlayer(players: League['players'], playerId: string): Player {
  const player = players.get(playerId);
  if (!player) throw new UserFacingError('This player was deleted');
  return player;
}

export function addPlayer(store: Store, name: string): Promise<Player> {
  return store.database.write(async () => {
    const players = await fetchEntityMap(store.database, playerCodec);
    const player = createPlayer(
      store.ids.createId(),
      parseName(name, players.values()),
      store.clock.getTime(),
    );
    await commitChanges(store.database, [prepareInsert(playerCodec, player)]);
    return player;
  });
}

function updatePlayer(
  store: Store,
  playerId: string,
  fields: Partial<Pick<Player, 'name' | 'archived'>>,
): Promise<Player> {
  return store.database.write(async () => {
    const players = await fetchEntityMap(store.database, playerCodec);
    const edited = { ...requirePlayer(players, playerId), ...fields };
    players.delete(playerId);
    const player = { ...edited, name: parseName(edited.name, players.values()) };
    await commitChanges(store.database, [prepareUpdate(playerCodec, player)]);
    return player;
  });
}

export function renamePlayer(store: Store, playerId: string, name: string): Promise<Player> {
  return updatePlayer(store, playerId, { name });
}

export function restorePlayer(store: Store, playerId: string): Promise<Player> {
  return updatePlayer(store, playerId, { archived: false });
}

/** Archives a player who has history, and removes one who has none. */
export function deletePlayer(
  store: Store,
  playerId: string,
  confirmWarnings: ConfirmWarnings,
): Promise<boolean> {
  return commitWithConfirmation(store, confirmWarnings, async () => {
    const league = await store.leagueCache.loadLeague();
    const player = requirePlayer(league.players, playerId);
    const games = listPlayerGames(league.games, playerId);
    if (games.some((game) => game.status === 'InProgress')) {
      throw new UserFacingError(
        `${player.name} is in a game that is still in progress. Finish or abandon that game first.`,
      );
    }
    const runningTournament = await findRunningTournament(league, playerId);
    if (runningTournament) {
      throw new UserFacingError(
        `${player.name} is in ${runningTournament.name}, which is still running. Finish or delete that tournament first.`,
      );
    }
    if (games.length === 0 && listPlayerTournaments(league, playerId).length === 0) {
      return {
        changes: [prepareDelete('players', playerId)],
        warnings: [`${player.name} has no games and will be removed for good.`],
      };
    }
    return {
      changes: [prepareUpdate(playerCodec, { ...player, archived: true })],
      warnings: [
        `${player.name} will be archived: left out of pickers and seeding, with every game kept. You can restore them later.`,
      ],
    };
  });
}
