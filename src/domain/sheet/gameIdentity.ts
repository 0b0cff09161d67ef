import hashFnv1a from '@sindresorhus/fnv1a';
import { countBy, memoize } from 'es-toolkit';
import { getPlayerName } from '../game/describe';
import { mapTeams, TEAMS } from '../game/teams';
import type { Game } from '../game/types';
import { ID_LENGTH } from '../ids';
import { indexGamesById, type League } from '../league';
import { getNameKey } from '../names';
import { mapInSlices } from '../scheduling';
import { formatIsoDate } from './dates';
import type { SheetGame } from './types';

export type IdentifiedGame = SheetGame & { readonly id: string };

/** Returns a function whose result ignores letter case and the order of teams and partners. */
function createContentKeyBuilder() {
  const getCachedNameKey = memoize((name: string) => getNameKey(name));
  return ({ date, names, score }: Pick<SheetGame, 'date' | 'names' | 'score'>) => {
    const teamKeys = TEAMS.map((team) =>
      [...names[team].map(getCachedNameKey).sort(), score[team]].join('\t'),
    );
    return [date, ...teamKeys.sort()].join('\n');
  };
}

function addToCount(counts: Map<string, number>, key: string, delta: number): number {
  const count = (counts.get(key) ?? 0) + delta;
  counts.set(key, count);
  return count;
}

function assignIds(
  games: readonly SheetGame[],
  reservedIds: ReadonlySet<string>,
): Promise<IdentifiedGame[]> {
  const buildContentKey = createContentKeyBuilder();
  const occurrences = new Map<string, number>();

  function createNextId(key: string): string {
    const hash = hashFnv1a(`${addToCount(occurrences, key, 1)}\n${key}`, { size: 64 });
    const id = `R${hash.toString(36).padStart(ID_LENGTH - 1, '0')}`;
    return reservedIds.has(id) ? createNextId(key) : id;
  }

  return mapInSlices(games, (game) => {
    // A row that was copied in an exported sheet repeats an id, and is a game of its own.
    const ownId = game.id !== null && addToCount(occurrences, game.id, 1) === 1 ? game.id : null;
    return { ...game, id: ownId ?? createNextId(buildContentKey(game)) };
  });
}

/** Undated games of imports that share under half their rows with this sheet: equal only by chance. */
function selectCoincidentalGames(league: League, games: readonly IdentifiedGame[]): Game[] {
  const storedGames = indexGamesById(league.games);
  const importSizes = countBy(league.games, (game) => game.importId ?? '');
  const sharedCounts = countBy(games, ({ id }) => storedGames.get(id)?.importId ?? '');
  const isOtherSheet = (importId: string) =>
    (sharedCounts[importId] ?? 0) <= Math.min(importSizes[importId] ?? 0, games.length) / 2;
  return league.games.filter(
    ({ startedAt, importId }) => startedAt === null && importId !== null && isOtherSheet(importId),
  );
}

/**
 * Derives each id from the row's content and its occurrence among identical rows. The same row thus
 * has the same id in a longer sheet, on another phone, and after its players are renamed or merged.
 */
export async function identifyGames(
  league: League,
  games: readonly SheetGame[],
): Promise<IdentifiedGame[]> {
  const identified = await assignIds(games, new Set());
  const reservedIds = new Set(selectCoincidentalGames(league, identified).map((game) => game.id));
  return reservedIds.size > 0 ? assignIds(games, reservedIds) : identified;
}

/** Omits the games that the league holds: by id, or else one for one by date, names and score. */
export async function selectNewGames(
  league: League,
  games: readonly IdentifiedGame[],
): Promise<IdentifiedGame[]> {
  const buildContentKey = createContentKeyBuilder();
  const sheetIds = new Set(games.map((game) => game.id));
  const storedGames = indexGamesById(league.games);

  const unmatchedCounts = new Map<string, number>();
  await mapInSlices(league.games, ({ id, status, startedAt, lineup, score }) => {
    if (status !== 'Finished' || startedAt === null || sheetIds.has(id)) return;
    const names = mapTeams((team) =>
      lineup[team].map((playerId) => getPlayerName(league.players, playerId)),
    );
    addToCount(
      unmatchedCounts,
      buildContentKey({ date: formatIsoDate(startedAt), names, score }),
      1,
    );
  });

  const isNew = await mapInSlices(
    games,
    (game) =>
      !storedGames.has(game.id) && addToCount(unmatchedCounts, buildContentKey(game), -1) < 0,
  );
  return games.filter((_, index) => isNew[index]);
}
