import type { Rules } from '../../domain/game/rules';
import { TEAMS, type Team } from '../../domain/game/teams';
import type { Game, GameStatus, GameTally } from '../../domain/game/types';
import type { Row } from '../schema';

export function encodeGameRow(game: Game, savedAt: number): Row<'games'> {
  return {
    id: game.id,
    table_id: game.tableId,
    score_limit: game.rules.scoreLimit,
    win_by_two: game.rules.winByTwo,
    recording: game.rules.recording,
    throw_order: game.rules.throwOrder,
    redemption: game.rules.redemption,
    house_points_json: JSON.stringify(game.rules.housePoints),
    status: game.status,
    score_a: game.score.A,
    score_b: game.score.B,
    tally_json: JSON.stringify(game.tally),
    winner: game.winner,
    started_at: game.startedAt,
    ended_at: game.endedAt,
    sort_key: game.sortKey,
    next_seq: game.nextSeq,
    keep_playing: game.keepPlaying,
    import_id: game.importId,
    saved_at: savedAt,
  };
}

/** Row ids extend the game's id, so a lineup is updated or deleted without being read first. */
export function encodeLineupRows(game: Game): Row<'game_players'>[] {
  return TEAMS.flatMap((team) =>
    game.lineup[team].map((playerId, position) => ({
      id: `${game.id}${team}${position}`,
      game_id: game.id,
      player_id: playerId,
      team,
      position,
    })),
  );
}

export function decodeGame(row: Row<'games'>, lineupRows: readonly Row<'game_players'>[]): Game {
  const lineup: Record<Team, string[]> = { A: [], B: [] };
  for (const { team, position, player_id } of lineupRows)
    lineup[team as Team][position] = player_id;
  return {
    id: row.id,
    tableId: row.table_id,
    lineup,
    rules: {
      scoreLimit: row.score_limit,
      winByTwo: Boolean(row.win_by_two),
      recording: row.recording as Rules['recording'],
      throwOrder: row.throw_order as Rules['throwOrder'],
      redemption: Boolean(row.redemption),
      housePoints: JSON.parse(row.house_points_json) as Rules['housePoints'],
    },
    status: row.status as GameStatus,
    score: { A: row.score_a, B: row.score_b },
    tally: JSON.parse(row.tally_json) as GameTally,
    winner: row.winner as Team | null,
    startedAt: row.started_at,
    endedAt: row.ended_at,
    sortKey: row.sort_key,
    nextSeq: row.next_seq,
    keepPlaying: Boolean(row.keep_playing),
    importId: row.import_id,
  };
}
