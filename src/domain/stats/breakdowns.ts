import { joinPlayerNames } from '../game/describe';
import { findTeam, getOpposingTeam, TEAMS, type Team } from '../game/teams';
import type { Game } from '../game/types';
import { findActiveTable, listPlayerGames, type League, type Player, type Table } from '../league';
import { compareNames, type Named } from '../names';
import type { WinRecord } from './rates';

export const MIN_SHARED_GAMES = 2;
export const MIN_DUO_GAMES = 3;
const MAX_BEST_ENTRIES = 5;

/** A player's record with one teammate, against one opponent or on one table. */
export interface BreakdownEntry<Subject> extends WinRecord {
  readonly subject: Subject;
}

/** Sums the player's finished games by each subject that `listSubjects` returns for a game. */
function groupWinRecords<Subject>(
  games: readonly Game[],
  playerId: string,
  listSubjects: (game: Game, team: Team) => (Subject | undefined)[],
): BreakdownEntry<Subject>[] {
  const entries = new Map<Subject, BreakdownEntry<Subject>>();
  for (const game of listPlayerGames(games, playerId)) {
    const team = findTeam(game.lineup, playerId);
    if (!team || game.status !== 'Finished') continue;
    for (const subject of listSubjects(game, team)) {
      if (subject === undefined) continue;
      const record = entries.get(subject) ?? { games: 0, wins: 0 };
      entries.set(subject, {
        subject,
        games: record.games + 1,
        wins: record.wins + Number(game.winner === team),
      });
    }
  }
  return [...entries.values()];
}

function selectBestEntries<Subject extends Named>(
  entries: BreakdownEntry<Subject>[],
): BreakdownEntry<Subject>[] {
  return entries
    .filter((entry) => entry.games >= MIN_SHARED_GAMES)
    .sort(
      (first, second) =>
        second.wins / second.games - first.wins / first.games ||
        second.games - first.games ||
        compareNames(first.subject, second.subject),
    )
    .slice(0, MAX_BEST_ENTRIES);
}

export function listBestTeammates(league: League, playerId: string): BreakdownEntry<Player>[] {
  return selectBestEntries(
    groupWinRecords(league.games, playerId, (game, team) =>
      game.lineup[team].filter((id) => id !== playerId).map((id) => league.players.get(id)),
    ),
  );
}

export function listFrequentOpponents(league: League, playerId: string): BreakdownEntry<Player>[] {
  return groupWinRecords(league.games, playerId, (game, team) =>
    game.lineup[getOpposingTeam(team)].map((id) => league.players.get(id)),
  )
    .sort(
      (first, second) => second.games - first.games || compareNames(first.subject, second.subject),
    )
    .slice(0, MAX_BEST_ENTRIES);
}

/** The first player's record with the second, and against them. */
export function getPairRecords(
  games: readonly Game[],
  firstId: string,
  secondId: string,
): Record<'together' | 'against', WinRecord> {
  const entries = groupWinRecords(games, firstId, (game, team) => {
    const secondTeam = findTeam(game.lineup, secondId);
    return [secondTeam && (secondTeam === team ? 'together' : 'against')];
  });
  const getRecord = (subject: string) =>
    entries.find((entry) => entry.subject === subject) ?? { games: 0, wins: 0 };
  return { together: getRecord('together'), against: getRecord('against') };
}

export function listBestDuos(league: League): BreakdownEntry<Named>[] {
  const records = new Map<string, WinRecord & { playerIds: string[] }>();
  for (const { status, lineup, winner } of league.games) {
    for (const team of TEAMS) {
      if (status !== 'Finished' || lineup[team].length < 2) continue;
      const playerIds = [...lineup[team]].sort();
      const { games, wins } = records.get(playerIds.join()) ?? { games: 0, wins: 0 };
      records.set(playerIds.join(), {
        playerIds,
        games: games + 1,
        wins: wins + Number(winner === team),
      });
    }
  }
  return selectBestEntries(
    [...records.values()]
      .filter(({ games, wins }) => games >= MIN_DUO_GAMES && wins > 0)
      .map((record) => ({
        ...record,
        subject: { name: joinPlayerNames(league.players, record.playerIds) },
      })),
  );
}

export function listBestTables(league: League, playerId: string): BreakdownEntry<Table>[] {
  return selectBestEntries(
    groupWinRecords(league.games, playerId, (game) => [
      findActiveTable(league.tables, game.tableId),
    ]),
  );
}
