import { isEqual, partition, uniq } from 'es-toolkit';
import { getLineupError, mapTeams } from '../game/teams';
import { indexGamesById, listActiveTables, type League } from '../league';
import { createSimilarNameFinder, getNameKey, type Named } from '../names';
import { mapInSlices } from '../scheduling';
import { identifyGames, selectNewGames, type IdentifiedGame } from './gameIdentity';
import { sortIntoPlayingOrder } from './playingOrder';
import type { RowProblem, SheetGame } from './types';

const EDITED_GAME_REASON =
  'This phone has this game with another score. Correct it in the app, or clear the row’s ID to add it as a new game';

/** Maps a spelling in the sheet to the name that the user says it means. */
export type NameAliases = ReadonlyMap<string, string>;

export interface SimilarName {
  readonly name: string;
  readonly similarTo: string;
}

export interface ImportPlan {
  /** In playing order. */
  readonly newGames: readonly IdentifiedGame[];
  /** The ids of all the sheet's games, new or not. */
  readonly gameIds: ReadonlySet<string>;
  readonly knownGameCount: number;
  readonly newPlayerNames: readonly string[];
  readonly newTableNames: readonly string[];
  readonly similarNames: readonly SimilarName[];
  readonly problems: readonly RowProblem[];
}

function selectUnknownNames(names: readonly string[], known: Iterable<Named>): string[] {
  const knownKeys = new Set([...known].map(({ name }) => getNameKey(name)));
  return uniq(names).filter((name) => !knownKeys.has(getNameKey(name)));
}

/** Pairs each new name with a known player or an earlier new name, so aliases cannot form a cycle. */
async function listSimilarNames(
  league: League,
  newNames: readonly string[],
): Promise<SimilarName[]> {
  const findSimilar = createSimilarNameFinder([
    ...[...league.players.values()].map(({ name }) => ({ name, index: -1 })),
    ...newNames.map((name, index) => ({ name, index })),
  ]);
  const pairs = await mapInSlices(newNames, (name, index) => {
    const match = findSimilar(name).find((candidate) => candidate.index < index);
    return match ? [{ name, similarTo: match.name }] : [];
  });
  return pairs.flat();
}

/** Maps each name that was merged into another player, and that nobody has taken since, to that player. */
function findMergedNames(league: League, games: readonly SheetGame[]): NameAliases {
  const players = [...league.players.values()];
  const currentNames = new Map(
    players.flatMap(({ name, formerNames }) =>
      formerNames.map((formerName) => [getNameKey(formerName), name] as const),
    ),
  );
  const unknownNames = selectUnknownNames(
    games.flatMap(({ names }) => [...names.A, ...names.B]),
    players,
  );
  return new Map(
    unknownNames.flatMap((name) => {
      const currentName = currentNames.get(getNameKey(name));
      return currentName === undefined ? [] : [[name, currentName] as const];
    }),
  );
}

function resolveAlias(name: string, aliases: NameAliases): string {
  const alias = aliases.get(name);
  return alias === undefined ? name : resolveAlias(alias, aliases);
}

export async function planImport(
  league: League,
  sheetGames: readonly SheetGame[],
  aliases: NameAliases = new Map(),
): Promise<ImportPlan> {
  const storedGames = indexGamesById(league.games);
  const [editedGames, usableGames] = partition(
    sheetGames,
    ({ id, score }) => !isEqual(storedGames.get(id ?? '')?.score ?? score, score),
  );
  const identified = await identifyGames(league, sortIntoPlayingOrder(usableGames));
  const allAliases = new Map([...findMergedNames(league, sheetGames), ...aliases]);
  const aliased = await mapInSlices(identified, (game) => {
    const names = mapTeams((team) =>
      game.names[team].map((name) => resolveAlias(name, allAliases)),
    );
    return { game: { ...game, names }, reason: getLineupError(names) };
  });
  const games = aliased.flatMap(({ game, reason }) => (reason ? [] : game));
  const newGames = await selectNewGames(league, games);
  const newPlayerNames = selectUnknownNames(
    newGames.flatMap(({ names }) => [...names.A, ...names.B]),
    league.players.values(),
  );
  return {
    newGames,
    knownGameCount: games.length - newGames.length,
    newPlayerNames,
    newTableNames: selectUnknownNames(
      newGames.flatMap((game) => game.tableName ?? []),
      listActiveTables(league),
    ),
    similarNames: await listSimilarNames(league, newPlayerNames),
    problems: [
      ...editedGames.map(({ line }) => ({ line, reason: EDITED_GAME_REASON })),
      ...aliased.flatMap(({ game, reason }) => (reason ? { line: game.line, reason } : [])),
    ],
    gameIds: new Set(identified.map(({ id }) => id)),
  };
}
