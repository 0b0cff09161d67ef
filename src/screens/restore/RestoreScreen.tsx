import { useState } from 'react';
import { planRestore, type RestorePlan } from '../../db/backup/planRestore';
import { restoreBackup } from '../../db/backup/restoreBackup';
import { BACKUP_SIZE_LIMIT } from '../../domain/backup/format';
import { readBackup, type Backup } from '../../domain/backup/readBackup';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { useShowToast } from '../../ui/overlay/Toast';
import { Screen } from '../../ui/Screen';
import type { ScreenProps } from '../routes';
import { useStore } from '../shared/appContext';
import { usePickFile } from '../shared/usePickFile';
import { INTERRUPTED_TEXT, useRunTask } from '../shared/useTask';
import { listAdditions, RestorePreview } from './RestorePreview';

const TITLE = 'Restore';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>) {
  const store = useStore();
  const runTask = useRunTask();
  const runWithProgress = useRunWithProgress();
  const showToast = useShowToast();
  const [preview, setPreview] = useState<{ backup: Backup; plan: RestorePlan }>();
  const [overwrittenIds, setOverwrittenIds] = useState<string[]>([]);

  const pickBackup = usePickFile(BACKUP_SIZE_LIMIT, async ({ bytes }, onProgress) => {
    const backup = await readBackup(bytes, (fraction) => onProgress(fraction / 2));
    const plan = await planRestore(store, backup, (fraction) => onProgress((1 + fraction) / 2));
    setPreview({ backup, plan });
  });

  if (!preview) {
    return (
      <Screen
        title={TITLE}
        footer={<Button label="Choose a backup file" variant="primary" onPress={pickBackup} />}
      >
        <EmptyState
          icon="undo"
          title="Add what is missing"
          message="Restoring deletes nothing, so it also combines two phones. You see what it will do first."
        />
      </Screen>
    );
  }

  const { backup, plan } = preview;
  const hasChanges = listAdditions(plan).length > 0 || overwrittenIds.length > 0;
  const restoreAndLeave = async () => {
    await runWithProgress('Restoring', (onProgress) =>
      restoreBackup(store, backup, overwrittenIds, onProgress),
    );
    showToast({ text: 'Backup restored' });
    navigation.popTo('Home');
  };
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Restore"
          variant="primary"
          disabled={!hasChanges}
          onPress={() => runTask(restoreAndLeave, INTERRUPTED_TEXT)}
        />
      }
    >
      <RestorePreview
        createdAt={backup.createdAt}
        plan={plan}
        overwrittenIds={overwrittenIds}
        onChange={setOverwrittenIds}
      />
    </Screen>
  );
}
