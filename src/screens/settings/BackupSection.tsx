import { View } from 'react-native';
import { observeBackupStatus, type BackupStatus } from '../../db/backup/backupStatus';
import { createBackup } from '../../db/backup/createBackup';
import { updatePreferences } from '../../db/preferences';
import { formatCount, formatDateTime } from '../../domain/format';
import { Board } from '../../ui/Board';
import { Button } from '../../ui/Button';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { Text } from '../../ui/Text';
import { useStore } from '../shared/appContext';
import { useQuery } from '../shared/useQuery';
import { useShareFile } from '../shared/useShareFile';

function describeStatus({ lastBackupAt, newerGameCount }: BackupStatus) {
  const games = formatCount(newerGameCount, 'game is', 'games are');
  return lastBackupAt === null
    ? { title: 'No backup yet', detail: `${games} only on this phone.` }
    : {
        title: `Last backup made ${formatDateTime(lastBackupAt)}`,
        detail: `${games} newer. Keep the file somewhere other than this phone.`,
      };
}

export function BackupSection() {
  const store = useStore();
  const status = useQuery(observeBackupStatus);
  const shareFile = useShareFile();
  const runWithProgress = useRunWithProgress();
  const { title, detail } = status
    ? describeStatus(status)
    : { title: 'Backup', detail: 'Checking…' };

  const shareBackup = () =>
    shareFile(
      () => runWithProgress('Making the backup', (onProgress) => createBackup(store, onProgress)),
      ({ createdAt }) => updatePreferences(store, { lastBackupAt: createdAt }),
    );

  return (
    <Board>
      <View>
        <Text variant="strong" color="onBoard">
          {title}
        </Text>
        <Text variant="caption" color="onBoardMuted">
          {detail}
        </Text>
      </View>
      <Button label="Back up" icon="share" variant="primary" onPress={shareBackup} />
    </Board>
  );
}
