import type { OutgoingFile } from '../../services';
import { useServices } from './appContext';
import { useRunTask } from './useTask';

const FAILURE_TEXT = {
  title: 'Not shared',
  message: 'The file could not be made. Check that the phone has free space, then try again.',
};

/** Returns a function that builds a file and hands it to the share sheet, one at a time. */
export function useShareFile() {
  const { files } = useServices();
  const runTask = useRunTask();
  return <File extends OutgoingFile>(
    createFile: () => Promise<File>,
    onShared?: (file: File) => Promise<void>,
  ) =>
    runTask(async () => {
      const file = await createFile();
      await files.shareFile(file);
      await onShared?.(file);
    }, FAILURE_TEXT);
}
