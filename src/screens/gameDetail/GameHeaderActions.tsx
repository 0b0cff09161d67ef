import { useState } from 'react';
import type { GameView } from '../../db/games/gameQueries';
import { deleteGame } from '../../db/games/revisionWrites';
import type { League } from '../../domain/league';
import { IconButton } from '../../ui/IconButton';
import { useStackNavigation } from '../routes';
import { useStore } from '../shared/appContext';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';
import { EditGameSheet } from './EditGameSheet';

export function GameHeaderActions({ view, league }: { view: GameView; league: League }) {
  const store = useStore();
  const navigation = useStackNavigation();
  const runTask = useRunTask();
  const confirmDelete = useConfirmWarnings({
    title: 'Delete this game?',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [isEditing, setIsEditing] = useState(false);

  async function deleteAndLeave() {
    if (await deleteGame(store, view.game.id, confirmDelete)) navigation.goBack();
  }

  return (
    <>
      <IconButton icon="edit" label="Edit game" onPress={() => setIsEditing(true)} />
      <IconButton
        icon="delete"
        label="Delete game"
        onPress={() => runTask(deleteAndLeave, { title: 'Not deleted' })}
      />
      {isEditing && (
        <EditGameSheet league={league} game={view.game} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
