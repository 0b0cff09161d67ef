import hashFnv1a from '@sindresorhus/fnv1a';
import { memoize } from 'es-toolkit';
import { getPlayerName } from '../game/describe';
import { mapTeams, TEAMS } from '../game/teams';
import { ID_LENGTH } from '../ids';
import type { League } from '../league';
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

/**
 * Derives each id from the row's content and its occurrence among identical rows. The same row thus
 * has the same id in a longer sheet, on another phone, and after its players are renamed or merged.
 */
export function identifyGames(games: readonly SheetGame[]): Promise<IdentifiedGame[]> {
  const buildContentKey = createContentKeyBuilder();
  const occurrences = new Map<string, number>();
  return mapInSlices(games, (game) => {
    // A row that was copied in an exported sheet repeats an id, and is a game of its own.
    if (game.id !== null && addToCount(occurrences, game.id, 1) === 1)
      return { ...game, id: game.id };
    const key = buildContentKey(game);
    const hash = hashFnv1a(`${addToCount(occurrences, key, 1)}\n${key}`, { size: 64 });
    return { ...game, id: `R${hash.toString(36).padStart(ID_LENGTH - 1, '0')}` };
  });
}

/** Omits the games that the league holds: by id, or else one for one by date, names and score. */
export async function selectNewGames(
  league: League,
  games: readonly IdentifiedGame[],
): Promise<IdentifiedGame[]> {
  const buildContentKey = createContentKeyBuilder();
  const sheetIds = new Set(games.map((game) => game.id));
  const storedIds = new Set(league.games.map((game) => game.id));

  const unmatchedCounts = new Map<string, number>();
  const unmatchedGames = league.games.filter(
    (game) => game.status === 'Finished' && !sheetIds.has(game.id),
  );
  await mapInSlices(unmatchedGames, ({ startedAt, lineup, score }) => {
    const names = mapTeams((team) => lineup[team].map((id) => getPlayerName(league.players, id)));
    return addToCount(
      unmatchedCounts,
      buildContentKey({ date: startedAt === null ? null : formatIsoDate(startedAt), names, score }),
      1,
    );
  });

  const isNew = await mapInSlices(
    games,
    (game) => !storedIds.has(game.id) && addToCount(unmatchedCounts, buildContentKey(game), -1) < 0,
  );
  return games.filter((_, index) => isNew[index]);
}
