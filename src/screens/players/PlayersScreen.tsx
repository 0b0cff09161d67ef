import { useState } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague } from '../shared/useQuery';
import { PlayerNameSheet } from './PlayerNameSheet';
import { StandingsList } from './StandingsList';

const TITLE = 'Players';

export function PlayersScreen() {
  const league = useLeague();
  const [isAdding, setIsAdding] = useState(false);
  if (!league) return <LoadingScreen title={TITLE} isTab />;
  return (
    <Screen
      title={TITLE}
      isTab
      footer={
        <Button label="Add player" icon="add" variant="primary" onPress={() => setIsAdding(true)} />
      }
    >
      {league.players.size > 0 ? (
        <StandingsList league={league} />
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
