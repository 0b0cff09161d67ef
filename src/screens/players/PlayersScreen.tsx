import { useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { useStackNavigation } from '../routes';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague, useRatings } from '../shared/useQuery';
import { PlayerNameSheet } from './PlayerNameSheet';
import { StandingsList } from './StandingsList';

const TITLE = 'Players';

export function PlayersScreen() {
  const navigation = useStackNavigation();
  const league = useLeague();
  const ratings = useRatings();
  const [isAdding, setIsAdding] = useState(false);
  if (!league || !ratings) return <LoadingScreen title={TITLE} isTab />;
  return (
    <Screen
      title={TITLE}
      isTab
      headerActions={
        <IconButton icon="chart" label="League" onPress={() => navigation.navigate('League')} />
      }
      footer={
        <Button label="Add player" icon="add" variant="primary" onPress={() => setIsAdding(true)} />
      }
    >
      {league.players.size > 0 ? (
        <StandingsList league={league} model={ratings.model} />
      ) : (
        <EmptyState
          icon="players"
          title="Add players to start tracking"
          message="Every throw they make builds their stats and their rank."
        />
      )}
      {isAdding && <PlayerNameSheet league={league} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
