import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { addPlayer, renamePlayer } from '../../db/players/playerWrites';
import type { League, Player } from '../../domain/league';
import { getNameError } from '../../domain/names';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/overlay/Sheet';
import { layout } from '../../ui/theme';
import { NameSuggestions } from '../setup/NameSuggestions';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

interface PlayerNameSheetProps {
  league: League;
  /** The player to rename. Without it, the sheet adds a player. */
  player?: Player;
  onClose: () => void;
}

export function PlayerNameSheet({ league, player, onClose }: PlayerNameSheetProps) {
  const store = useStore();
  const runTask = useRunTask();
  const { control, handleSubmit } = useForm({ defaultValues: { name: player?.name ?? '' } });
  const typedName = useWatch({ control, name: 'name' });
  const otherPlayers = [...league.players.values()].filter((other) => other.id !== player?.id);

  const submitForm = () =>
    runTask(
      handleSubmit(async ({ name }) => {
        await (player ? renamePlayer(store, player.id, name) : addPlayer(store, name));
        onClose();
      }),
    );

  return (
    <Sheet
      title={player ? 'Rename player' : 'New player'}
      onClose={onClose}
      footer={<Button label="Save" variant="primary" onPress={submitForm} />}
    >
      <View style={layout.padded}>
        <FormTextField
          control={control}
          name="name"
          rules={{ validate: (name) => getNameError(name, otherPlayers) }}
          label="Player name"
          autoFocus
          autoCapitalize="words"
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
        {!player && <NameSuggestions league={league} name={typedName} onPick={onClose} />}
      </View>
    </Sheet>
  );
}
