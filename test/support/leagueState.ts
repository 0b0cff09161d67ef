import { omit, sortBy } from 'es-toolkit';
import { createBackup } from '../../src/db/backup/createBackup';
import { restoreBackup } from '../../src/db/backup/restoreBackup';
import { fetchIds } from '../../src/db/rows';
import type { Store } from '../../src/db/store';
import { readBackup } from '../../src/domain/backup/readBackup';
import { formatScore, getPlayerName, joinPlayerNames } from '../../src/domain/game/describe';
import { remapPlayers } from '../../src/domain/game/remapPlayers';
import { getLineupError, listPlayerIds } from '../../src/domain/game/teams';
import { recountScore } from './recount';
import { fetchAllGames } from './storeScript';

export async function createBackupBytes(store: Store): Promise<Uint8Array> {
  return new Uint8Array(Buffer.concat((await createBackup(store)).chunks));
}

export async function copyLeague(
  source: Store,
  target: Store,
  overwrittenIds?: string[],
): Promise<void> {
  await restoreBackup(target, await readBackup(await createBackupBytes(source)), overwrittenIds);
}

/** The whole content of a store, with names for player ids and bytes for photo paths. */
export async function captureLeague(store: Store) {
  const league = await store.leagueCache.loadLeague();
  const getName = (playerId: string) => getPlayerName(league.players, playerId);
  const tables = [...league.tables.values()].map(async ({ photoUri, ...table }) => ({
    ...table,
    photo:
      photoUri && Buffer.from((await store.photoStore.readPhoto(photoUri)) ?? []).toString('hex'),
  }));
  return {
    players: sortBy([...league.players.values()], ['name']).map((player) =>
      omit(player, ['id', 'createdAt']),
    ),
    tables: sortBy(await Promise.all(tables), ['id']),
    games: (await fetchAllGames(store)).map((game) => remapPlayers(game, getName)),
    tournaments: [...league.tournaments.values()].map((tournament) => ({
      ...tournament,
      entrants: tournament.entrants.map((ids) => ids.map(getName)),
    })),
  };
}

export async function describeStoredResults(store: Store): Promise<string[]> {
  const { games, players } = await store.leagueCache.loadLeague();
  return games.map(
    ({ lineup, score }) =>
      `${joinPlayerNames(players, lineup.A)} ${formatScore(score)} ${joinPlayerNames(players, lineup.B)}`,
  );
}

/** Describes every partial game, dangling reference, and score that differs from its log. */
export async function listIntegrityViolations(store: Store): Promise<string[]> {
  const games = await fetchAllGames(store);
  const playerIds = new Set(await fetchIds(store.database, 'players'));
  const violations = games.flatMap(({ game, actions }) => {
    const checks = {
      lineup:
        !getLineupError(game.lineup) && listPlayerIds(game.lineup).every((id) => playerIds.has(id)),
      actionCount: actions.length === game.nextSeq - 1,
      throwers: actions.every(
        ({ team, throwerId }) => throwerId === null || game.lineup[team].includes(throwerId),
      ),
      score:
        game.rules.recording === 'resultOnly' ||
        formatScore(recountScore({ game, actions })) === formatScore(game.score),
    };
    return Object.entries(checks).flatMap(([name, holds]) =>
      holds ? [] : `Game ${game.id} has an invalid ${name}`,
    );
  });
  const orphanCount =
    (await fetchIds(store.database, 'actions')).length -
    games.flatMap(({ actions }) => actions).length;
  return orphanCount === 0 ? violations : [...violations, `${orphanCount} actions have no game`];
}
