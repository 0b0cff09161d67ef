import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { yieldIfNeeded } from '../domain/scheduling';
import type { FileExchange } from '../services';

const incomingDirectory = new Directory(Paths.cache, 'DocumentPicker');
const outgoingDirectory = new Directory(Paths.cache, 'outgoing');

async function writeChunks(file: File, chunks: readonly Uint8Array[]): Promise<void> {
  const handle = file.open();
  try {
    for (const chunk of chunks) {
      handle.writeBytes(chunk);
      await yieldIfNeeded();
    }
  } finally {
    handle.close();
  }
}

export const fileExchange: FileExchange = {
  async pickFile() {
    // The picker copies each file into the cache, and never deletes a copy.
    if (incomingDirectory.exists) incomingDirectory.delete();
    // Providers label CSV and backup files inconsistently, so no MIME type is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ name, mimeType, chunks }) {
    // The receiving app may read the file after shareAsync resolves, so the system evicts it.
    const file = new File(outgoingDirectory, name);
    file.create({ intermediates: true, overwrite: true });
    await writeChunks(file, chunks);
    await shareAsync(file.uri, { mimeType });
  },
};
