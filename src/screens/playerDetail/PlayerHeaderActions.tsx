import { useState } from 'react';
import { deletePlayer } from '../../db/players/playerWrites';
import type { League, Player } from '../../domain/league';
import { IconButton } from '../../ui/IconButton';
import { PlayerNameSheet } from '../players/PlayerNameSheet';
import { useStackNavigation } from '../routes';
import { useStore } from '../shared/appContext';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';

export function PlayerHeaderActions({ league, player }: { league: League; player: Player }) {
  const store = useStore();
  const navigation = useStackNavigation();
  const runTask = useRunTask();
  const confirmDelete = useConfirmWarnings({
    title: `Delete ${player.name}?`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [isRenaming, setIsRenaming] = useState(false);

  async function deleteAndLeave() {
    if (await deletePlayer(store, player.id, confirmDelete)) navigation.goBack();
  }

  return (
    <>
      <IconButton icon="edit" label="Rename player" onPress={() => setIsRenaming(true)} />
      {!player.archived && (
        <IconButton
          icon="delete"
          label="Delete player"
          onPress={() => runTask(deleteAndLeave, { title: `Can’t delete ${player.name}` })}
        />
      )}
      {isRenaming && (
        <PlayerNameSheet league={league} player={player} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
