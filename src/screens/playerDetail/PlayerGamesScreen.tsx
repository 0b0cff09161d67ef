import { listPlayerGames } from '../../domain/league';
import { Screen } from '../../ui/Screen';
import { GameList } from '../games/GameList';
import type { ScreenProps } from '../routes';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague } from '../shared/useQuery';

const TITLE = 'Games played';

export function PlayerGamesScreen({ route }: ScreenProps<'PlayerGames'>) {
  const league = useLeague();
  if (!league) return <LoadingScreen title={TITLE} />;
  return (
    <Screen title={TITLE}>
      <GameList {...league} games={listPlayerGames(league.games, route.params.playerId)} />
    </Screen>
  );
}
