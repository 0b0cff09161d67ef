import type { Game } from '../../domain/game/types';
import { listIds } from '../../domain/ids';
import type { League } from '../../domain/league';
import type { ProgressListener } from '../../domain/scheduling';
import { formatIsoDate } from '../../domain/sheet/dates';
import {
  buildGameRow,
  buildPlayerRow,
  buildThrowRows,
  encodeCsvHeader,
  encodeCsvRows,
  GAME_HEADERS,
  PLAYER_HEADERS,
  THROW_HEADERS,
} from '../../domain/sheet/exportRows';
import { rankPlayers } from '../../domain/stats/standings';
import type { OutgoingFile } from '../../services';
import { mapGameBatches } from '../games/gameBatches';
import { fetchGamesWithActions } from '../games/gameReads';
import type { Store } from '../store';

export type ExportSubject = 'games' | 'throws' | 'players';

async function encodeSheet(
  store: Store,
  league: League,
  subject: ExportSubject,
  onProgress?: ProgressListener,
): Promise<Uint8Array[]> {
  const encodeGames = (batch: Game[]) =>
    Promise.resolve(encodeCsvRows(batch.map((game) => buildGameRow(league, game))));
  const encodeThrows = async (batch: Game[]) => {
    const games = await fetchGamesWithActions(store.database, listIds(batch));
    return encodeCsvRows(games.flatMap((game) => buildThrowRows(league, game)));
  };

  switch (subject) {
    case 'games':
      return [
        encodeCsvHeader(GAME_HEADERS),
        ...(await mapGameBatches(league.games, encodeGames, onProgress)),
      ];
    case 'throws':
      return [
        encodeCsvHeader(THROW_HEADERS),
        ...(await mapGameBatches(league.games, encodeThrows, onProgress)),
      ];
    case 'players': {
      const { model } = await store.ratingCache.loadRatings();
      const standings = rankPlayers([...league.players.values()], league.games, model, 'rankScore');
      return [encodeCsvHeader(PLAYER_HEADERS), encodeCsvRows(standings.map(buildPlayerRow))];
    }
  }
}

export function exportSheet(
  store: Store,
  subject: ExportSubject,
  onProgress?: ProgressListener,
): Promise<OutgoingFile> {
  return store.database.read(async () => ({
    name: `beer-die-${subject}-${formatIsoDate(store.clock.getTime())}.csv`,
    mimeType: 'text/csv',
    chunks: await encodeSheet(store, await store.leagueCache.loadLeague(), subject, onProgress),
  }));
}
