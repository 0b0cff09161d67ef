import { listPlayerGames, type League } from '../../domain/league';
import { ActionRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { GameRow } from '../games/GameRow';
import { useStackNavigation } from '../routes';

const PREVIEW_COUNT = 5;

interface GamesPlayedProps {
  league: League;
  playerId: string;
}

export function GamesPlayed({ league, playerId }: GamesPlayedProps) {
  const games = listPlayerGames(league.games, playerId);
  const navigation = useStackNavigation();
  return (
    <RowSection title="Games played" note={games.length === 0 ? 'None yet.' : undefined}>
      {games
        .slice(-PREVIEW_COUNT)
        .reverse()
        .map((game) => (
          <GameRow key={game.id} game={game} players={league.players} tables={league.tables} />
        ))}
      {games.length > PREVIEW_COUNT && (
        <ActionRow
          icon="log"
          title={`All ${games.length} games`}
          onPress={() => navigation.navigate('PlayerGames', { playerId })}
        />
      )}
    </RowSection>
  );
}
