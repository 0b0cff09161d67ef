import { useState } from 'react';
import { View } from 'react-native';
import { observeGameList, type GamePage } from '../../db/games/gameQueries';
import { STATUS_LABELS } from '../../domain/game/describe';
import { GAME_STATUSES, type GameStatus } from '../../domain/game/types';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { layout } from '../../ui/theme';
import { useStackNavigation } from '../routes';
import { useQuery } from '../shared/useQuery';
import { GameList } from './GameList';
import { PlayersPreloader } from './PlayersPreloader';

function FilteredGames({ page }: { page: GamePage }) {
  const [status, setStatus] = useState<GameStatus | null>(null);
  const games = status ? page.games.filter((game) => game.status === status) : page.games;
  return (
    <>
      <View style={layout.toolbar}>
        <SegmentedControl
          label="Status filter"
          options={[null, ...GAME_STATUSES]}
          value={status}
          getOptionLabel={(option) => (option ? STATUS_LABELS[option] : 'All')}
          onChange={setStatus}
        />
      </View>
      {games.length > 0 ? (
        <GameList key={status} {...page} games={games} />
      ) : (
        <EmptyState
          icon="die"
          title="No games with this status"
          message="Choose All to see every game."
        />
      )}
    </>
  );
}

export function GamesScreen() {
  const navigation = useStackNavigation();
  const page = useQuery(observeGameList);
  return (
    <Screen
      title="Games"
      isTab
      headerActions={
        <>
          <IconButton
            icon="trophy"
            label="Tournaments"
            onPress={() => navigation.navigate('Tournaments')}
          />
          <IconButton
            icon="settings"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
      footer={
        <Button
          label="New game"
          icon="add"
          variant="primary"
          onPress={() => navigation.navigate('GameSetup')}
        />
      }
    >
      {page ? <PlayersPreloader /> : <LoadingState />}
      {page?.games.length === 0 && (
        <EmptyState
          icon="die"
          title="No games yet"
          message="Start one, and the app keeps the score while you keep your drink."
        />
      )}
      {page && page.games.length > 0 && <FilteredGames page={page} />}
    </Screen>
  );
}
