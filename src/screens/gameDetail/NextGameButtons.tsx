import { View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { startGame } from '../../db/games/gameWrites';
import { mapTeams } from '../../domain/game/teams';
import { getRepeatSetup } from '../../domain/league';
import type { Tournament } from '../../domain/tournament/types';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/theme';
import { useStackNavigation } from '../routes';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

interface NextGameButtonsProps {
  view: GameView;
  tournament: Tournament | undefined;
}

export function NextGameButtons({ view: { game, tables }, tournament }: NextGameButtonsProps) {
  const store = useStore();
  const navigation = useStackNavigation();
  const runTask = useRunTask();
  const setup = getRepeatSetup(tables, game);
  const openLive = (gameId: string) => navigation.replace('Live', { gameId });
  const startRematch = async () => openLive((await startGame(store, setup)).id);

  function openSetupWithWinners() {
    const lineup = mapTeams((team) => (team === game.winner ? game.lineup[team] : []));
    navigation.replace('GameSetup', { preset: { ...setup, lineup } });
  }

  if (game.status === 'InProgress') {
    return <Button label="Resume game" variant="primary" onPress={() => openLive(game.id)} />;
  }
  if (tournament) {
    const openTournament = () => navigation.popTo('Tournament', { tournamentId: tournament.id });
    return (
      <Button label="Back to tournament" icon="trophy" variant="primary" onPress={openTournament} />
    );
  }
  return (
    <View style={layout.columns}>
      {game.winner && (
        <Button label="Winners stay" onPress={openSetupWithWinners} style={layout.fill} />
      )}
      <Button
        label="Rematch"
        variant="primary"
        onPress={() => runTask(startRematch, { title: 'No rematch' })}
        style={layout.fill}
      />
    </View>
  );
}
