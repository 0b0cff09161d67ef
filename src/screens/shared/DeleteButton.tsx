import type { ConfirmWarnings } from '../../db/confirmation';
import { IconButton } from '../../ui/IconButton';
import { useStackNavigation } from '../routes';
import { useConfirmWarnings, useRunTask } from './useTask';

interface DeleteButtonProps {
  subject: 'game' | 'player' | 'tournament';
  /** Resolves to whether the record was deleted. */
  onDelete: (confirmWarnings: ConfirmWarnings) => Promise<boolean>;
}

/** Deletes the record that the screen displays, after confirmation, and leaves the screen. */
export function DeleteButton({ subject, onDelete }: DeleteButtonProps) {
  const navigation = useStackNavigation();
  const runTask = useRunTask();
  const confirmDelete = useConfirmWarnings({
    title: `Delete this ${subject}?`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });

  async function deleteAndLeave() {
    if (await onDelete(confirmDelete)) navigation.goBack();
  }

  return (
    <IconButton
      icon="delete"
      label={`Delete ${subject}`}
      onPress={() => runTask(deleteAndLeave, { title: `Can’t delete this ${subject}` })}
    />
  );
}
