import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { addPlayer } from '../../db/players/playerWrites';
import { listPlayersByRecency, type League, type Player } from '../../domain/league';
import { filterByName, findByName, getNameError, normalizeName } from '../../domain/names';
import { Chip } from '../../ui/Chip';
import { TextField } from '../../ui/TextField';
import { layout, type Tone } from '../../ui/theme';
import { useStore } from '../shared/appContext';
import { reportFailure } from '../shared/useTask';
import { NameSuggestions } from './NameSuggestions';

interface PlayerPickerProps {
  league: League;
  /** Number of chips to display at first, and to add with each "Show more". */
  pageSize?: number;
  excludedIds?: readonly string[];
  /** Returns undefined for a player who is not picked. */
  getPickedColor?: (playerId: string) => Tone | undefined;
  /** Set while no further player can be picked. */
  fullMessage?: string;
  onPick: (playerId: string) => void;
  onRemove?: (playerId: string) => void;
}

/** One field that filters the known players and adds new ones, above a chip for each. */
export function PlayerPicker({
  league,
  pageSize = 12,
  excludedIds = [],
  getPickedColor,
  fullMessage,
  onPick,
  onRemove,
}: PlayerPickerProps) {
  const store = useStore();
  const [{ text, error }, setField] = useState<{ text: string; error?: string }>({ text: '' });
  const [chipCount, setChipCount] = useState(pageSize);
  const players = useMemo(() => listPlayersByRecency(league), [league]);
  const matches = filterByName(players, text).filter(({ id }) => !excludedIds.includes(id));
  const visibleMatches = matches.filter(
    ({ id }, index) => index < chipCount || getPickedColor?.(id),
  );
  const exactMatch = findByName(league.players.values(), text);

  function pickPlayer(player: Player) {
    if (fullMessage) {
      setField({ text, error: fullMessage });
      return;
    }
    setField({ text: '' });
    onPick(player.id);
  }

  function submitName() {
    const nameError = getNameError(text) ?? fullMessage;
    if (nameError) {
      setField({ text, error: nameError });
    } else if (!exactMatch) {
      // Cleared before the write completes, so the next name can be typed at once.
      setField({ text: '' });
      addPlayer(store, text).then(
        (player) => onPick(player.id),
        (failure: unknown) => setField({ text, error: reportFailure(failure) }),
      );
    } else if (!exactMatch.archived) {
      pickPlayer(exactMatch);
    }
  }

  return (
    <View style={layout.stack}>
      <TextField
        label="Player name"
        placeholder={players.length > 0 ? 'Find or add' : 'Add a player'}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        value={text}
        error={error}
        onChangeText={(value) => setField({ text: value })}
        onSubmitEditing={submitName}
      />
      <NameSuggestions league={league} name={text} onPick={pickPlayer} />
      <View style={layout.wrap}>
        {visibleMatches.map((player) => {
          const pickedColor = getPickedColor?.(player.id);
          return (
            <Chip
              key={player.id}
              label={player.name}
              isSelected={pickedColor !== undefined}
              selectedColor={pickedColor}
              onPress={() => (pickedColor ? onRemove?.(player.id) : pickPlayer(player))}
            />
          );
        })}
        {matches.length > visibleMatches.length && (
          <Chip
            label="Show more"
            icon="expand"
            onPress={() => setChipCount(chipCount + pageSize)}
          />
        )}
        {!exactMatch && normalizeName(text) !== '' && (
          <Chip label={`Add ${normalizeName(text)}`} icon="add" onPress={submitName} />
        )}
      </View>
    </View>
  );
}
