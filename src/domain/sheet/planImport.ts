import { uniq } from 'es-toolkit';
import { getLineupError, mapTeams } from '../game/teams';
import { listActiveTables, type League } from '../league';
import { createSimilarNameFinder, getNameKey, type Named } from '../names';
import { mapInSlices } from '../scheduling';
import { identifyGames, selectNewGames, type IdentifiedGame } from './gameIdentity';
import { sortIntoPlayingOrder } from './playingOrder';
import type { RowProblem, SheetGame } from './types';

/** Maps a spelling in the sheet to the name that the user says it means. */
export type NameAliases = ReadonlyMap<string, string>;

export interface SimilarName {
  readonly name: string;
  readonly similarTo: string;
}

export interface ImportPlan {
  /** In playing order. */
  readonly newGames: readonly IdentifiedGame[];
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

function resolveAlias(name: string, aliases: NameAliases): string {
  const alias = aliases.get(name);
  return alias === undefined ? name : resolveAlias(alias, aliases);
}

export async function planImport(
  league: League,
  sheetGames: readonly SheetGame[],
  aliases: NameAliases = new Map(),
): Promise<ImportPlan> {
  const identified = await identifyGames(sortIntoPlayingOrder(sheetGames));
  const aliased = await mapInSlices(identified, (game) => {
    const names = mapTeams((team) => game.names[team].map((name) => resolveAlias(name, aliases)));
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
    problems: aliased.flatMap(({ game, reason }) => (reason ? { line: game.line, reason } : [])),
  };
}
