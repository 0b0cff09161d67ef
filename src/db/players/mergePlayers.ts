import { UserFacingError } from '../../domain/errors';
import { listIds } from '../../domain/ids';
import { listPlayerGames } from '../../domain/league';
import { getMergeRefusal } from '../../domain/mergeRefusal';
import type { ProgressListener } from '../../domain/scheduling';
import { listPlayerTournaments } from '../../domain/tournament/participation';
import { playerCodec, tournamentCodec } from '../codecs';
import { mapGameBatches } from '../games/gameBatches';
import { preparePlayerReplacement } from '../games/gameWrites';
import { commitChanges, prepareDelete, prepareUpdate } from '../rows';
import type { Store } from '../store';
import { requirePlayer } from './playerWrites';

/** The duplicate is deleted last, so an interrupted merge leaves both players and can be repeated. */
export function mergePlayers(
  store: Store,
  duplicateId: string,
  keptId: string,
  onProgress?: ProgressListener,
): Promise<void> {
  return store.database.write(async () => {
    const league = await store.leagueCache.loadLeague();
    const duplicate = requirePlayer(league.players, duplicateId);
    const kept = requirePlayer(league.players, keptId);
    const refusal = getMergeRefusal(league, duplicate, kept);
    if (refusal) throw new UserFacingError(refusal);

    await mapGameBatches(
      listPlayerGames(league.games, duplicateId),
      async (batch) =>
        commitChanges(
          store.database,
          await preparePlayerReplacement(store, listIds(batch), duplicateId, keptId),
        ),
      onProgress,
    );

    const tournaments = listPlayerTournaments(league, duplicateId).map((tournament) => ({
      ...tournament,
      entrants: tournament.entrants.map((playerIds) =>
        playerIds.map((id) => (id === duplicateId ? keptId : id)),
      ),
    }));
    await commitChanges(store.database, [
      ...tournaments.map((tournament) => prepareUpdate(tournamentCodec, tournament)),
      prepareUpdate(playerCodec, {
        ...kept,
        archived: kept.archived && duplicate.archived,
        formerNames: [...kept.formerNames, duplicate.name, ...duplicate.formerNames],
      }),
      prepareDelete('players', duplicateId),
    ]);
  });
}
