import { listBestTables, listBestTeammates, MIN_SHARED_GAMES } from '../../domain/stats/breakdowns';
import { getPlayerStats } from '../../domain/stats/playerStats';
import { Deferred } from '../../ui/Deferred';
import { Screen, ScrollBody } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { DeletedScreen, LoadingScreen } from '../shared/FallbackScreens';
import { useLeague, useRatings } from '../shared/useQuery';
import { GamesPlayed } from './GamesPlayed';
import { PlayerBoard } from './PlayerBoard';
import { PlayerHeaderActions } from './PlayerHeaderActions';
import { PlayerInsights } from './PlayerInsights';
import { TotalsGrid } from './TotalsGrid';
import { WinRecordRows } from './WinRecordRows';

const TITLE = 'Player';

export function PlayerDetailScreen({ navigation, route }: ScreenProps<'PlayerDetail'>) {
  const league = useLeague();
  const ratings = useRatings();
  if (!league || !ratings) return <LoadingScreen title={TITLE} />;
  const player = league.players.get(route.params.playerId);
  if (!player) return <DeletedScreen title={TITLE} />;

  const stats = getPlayerStats(league.games, player.id);
  return (
    <Screen title={TITLE} headerActions={<PlayerHeaderActions league={league} player={player} />}>
      <ScrollBody>
        <PlayerBoard player={player} games={league.games} model={ratings.model} />
        <TotalsGrid stats={stats} />
        <WinRecordRows
          title="Best teammates"
          emptyNote={`Needs ${MIN_SHARED_GAMES} finished games with the same teammate.`}
          entries={listBestTeammates(league, player.id)}
          onSelect={({ id }) => navigation.push('PlayerDetail', { playerId: id })}
        />
        <WinRecordRows
          title="Best tables"
          emptyNote={`Needs ${MIN_SHARED_GAMES} finished games on the same table.`}
          entries={listBestTables(league, player.id)}
        />
        <Deferred>
          <GamesPlayed league={league} playerId={player.id} />
          <PlayerInsights league={league} ratings={ratings} playerId={player.id} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
