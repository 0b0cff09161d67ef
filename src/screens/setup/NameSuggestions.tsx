import { useMemo } from 'react';
import { View } from 'react-native';
import { restorePlayer } from '../../db/players/playerWrites';
import { listActivePlayers, type League, type Player } from '../../domain/league';
import { createSimilarNameFinder, findByName } from '../../domain/names';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { layout } from '../../ui/theme';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

const MAX_SUGGESTIONS = 3;

interface NameSuggestionsProps {
  league: League;
  name: string;
  onPick: (player: Player) => void;
}

/** Offers the archived player with a typed name, or active players with a similar one. */
export function NameSuggestions({ league, name, onPick }: NameSuggestionsProps) {
  const store = useStore();
  const runTask = useRunTask();
  const findSimilar = useMemo(() => createSimilarNameFinder(listActivePlayers(league)), [league]);
  const exactMatch = findByName(league.players.values(), name);

  if (exactMatch?.archived) {
    const restoreMatch = async () => onPick(await restorePlayer(store, exactMatch.id));
    return (
      <Notice message={`${exactMatch.name} is archived. Restore them to keep their history.`}>
        <Button label="Restore" onPress={() => runTask(restoreMatch)} />
      </Notice>
    );
  }

  const similarPlayers = exactMatch ? [] : findSimilar(name).slice(0, MAX_SUGGESTIONS);
  if (similarPlayers.length === 0) return null;
  return (
    <View style={layout.wrap}>
      {similarPlayers.map((player) => (
        <Chip
          key={player.id}
          label={`Did you mean ${player.name}?`}
          onPress={() => onPick(player)}
        />
      ))}
    </View>
  );
}
