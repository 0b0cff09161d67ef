import { joinPlayerNames } from '../../domain/game/describe';
import { findTeam, listPlayerIds, type Lineup } from '../../domain/game/teams';
import type { League } from '../../domain/league';
import { Notice } from '../../ui/Notice';

export function BusyPlayersNotice({ league, lineup }: { league: League; lineup: Lineup }) {
  const liveGames = league.games.filter((game) => game.status === 'InProgress');
  const busyIds = listPlayerIds(lineup).filter((id) =>
    liveGames.some((game) => findTeam(game.lineup, id)),
  );
  if (busyIds.length === 0) return null;
  const verb = busyIds.length === 1 ? 'is' : 'are';
  return (
    <Notice
      message={`${joinPlayerNames(league.players, busyIds)} ${verb} already in a game in progress. You can still start this one.`}
    />
  );
}
