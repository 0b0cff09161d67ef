import type { League } from '../../domain/league';
import type { RatingLookup } from '../../domain/rating/RatingModel';
import { filterGames, isFilterActive, type GameFilter } from '../../domain/stats/gameFilter';
import { rankPlayers, type PlayerSort, type Standing } from '../../domain/stats/standings';

export interface StandingsOptions extends GameFilter {
  readonly sort: PlayerSort;
  readonly isSeedView: boolean;
  readonly includesArchived: boolean;
}

export const DEFAULT_OPTIONS: StandingsOptions = {
  sort: 'rankScore',
  isSeedView: false,
  includesArchived: false,
  period: null,
  teamSize: null,
};

/** A filter hides players without a finished game in it. Archived players are never seeded. */
export function selectStandings(
  league: League,
  model: RatingLookup,
  options: StandingsOptions,
  now: number,
): Standing[] {
  const includesArchived = options.includesArchived && !options.isSeedView;
  const players = [...league.players.values()].filter(
    (player) => includesArchived || !player.archived,
  );
  const standings = rankPlayers(
    players,
    filterGames(league.games, options, now),
    model,
    options.sort,
  );
  return isFilterActive(options) ? standings.filter(({ stats }) => stats.games > 0) : standings;
}
