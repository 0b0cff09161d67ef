import { assertWithinLimit, type SizeLimit } from '../../domain/files';
import type { ProgressListener } from '../../domain/scheduling';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { useServices } from './appContext';
import { useRunTask } from './useTask';

const FAILURE_TEXT = {
  title: 'Can’t use this file',
  message: 'The file could not be read. Nothing was changed.',
};

type ProcessFile = (
  file: { name: string; bytes: Uint8Array },
  onProgress: ProgressListener,
) => Promise<void>;

/** Returns a function that asks for a file and processes it. An oversized file is never read. */
export function usePickFile(limit: SizeLimit, processFile: ProcessFile): () => void {
  const { files } = useServices();
  const runTask = useRunTask();
  const runWithProgress = useRunWithProgress();
  return () =>
    runTask(async () => {
      const file = await files.pickFile();
      if (!file) return;
      assertWithinLimit(file.size, limit);
      await runWithProgress('Checking the file', async (onProgress) =>
        processFile({ name: file.name, bytes: await file.readBytes() }, onProgress),
      );
    }, FAILURE_TEXT);
}
