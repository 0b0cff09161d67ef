import { View } from 'react-native';
import { abandonGame } from '../../db/games/revisionWrites';
import type { Preferences } from '../../db/preferences';
import { getRulesLockReason } from '../../domain/game/lifecycle';
import type { Game } from '../../domain/game/types';
import { findGameTournament } from '../../domain/tournament/participation';
import { ActionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlay/Sheet';
import { layout } from '../../ui/theme';
import { useStackNavigation } from '../routes';
import { useStore } from '../shared/appContext';
import { useLeague } from '../shared/useQuery';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';
import { SpokenScoreSwitch } from './SpokenScoreSwitch';

interface LiveMenuProps {
  game: Game;
  preferences: Preferences;
  onEditRules: () => void;
  onClose: () => void;
}

export function LiveMenu({ game, preferences, onEditRules, onClose }: LiveMenuProps) {
  const store = useStore();
  const navigation = useStackNavigation();
  const league = useLeague();
  const tournament = league && findGameTournament(league, game.id);
  const runTask = useRunTask();
  const confirmAbandon = useConfirmWarnings({
    title: 'Abandon this game?',
    confirmLabel: 'Abandon',
    isDestructive: true,
  });

  async function abandonAndExit() {
    if (await abandonGame(store, game.id, confirmAbandon)) navigation.goBack();
  }

  return (
    <Sheet title="Game menu" onClose={onClose}>
      <ActionRow
        icon="edit"
        title="Edit rules"
        subtitle="Score limit, win by two and house rules"
        disabledReason={
          tournament
            ? `Every match of ${tournament.name} has the same rules`
            : getRulesLockReason(game)
        }
        onPress={onEditRules}
      />
      <ActionRow
        icon="log"
        title="Game detail"
        subtitle="Every throw so far. Fix a wrong player or table."
        onPress={() => navigation.replace('GameDetail', { gameId: game.id })}
      />
      <ActionRow
        icon="flag"
        title="Abandon game"
        subtitle="Ends it with no winner"
        onPress={() => runTask(abandonAndExit)}
      />
      <ActionRow
        icon="exit"
        title="Exit"
        subtitle="The game stays in progress"
        onPress={() => navigation.goBack()}
      />
      <View style={layout.padded}>
        <SpokenScoreSwitch preferences={preferences} />
      </View>
    </Sheet>
  );
}
