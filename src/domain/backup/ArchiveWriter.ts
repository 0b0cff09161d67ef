import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { assertWithinLimit } from '../files';
import { BACKUP_FORMAT, BACKUP_SIZE_LIMIT, BACKUP_VERSION, MANIFEST_ENTRY } from './format';

/** Entries are stored uncompressed, because deflating in JavaScript would dominate the run time. */
export class ArchiveWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly checksums: Record<string, number> = {};
  private byteCount = 0;
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
    this.byteCount += chunk.length;
  });

  addBytes(name: string, bytes: Uint8Array): void {
    const entry = new ZipPassThrough(name);
    this.zip.add(entry);
    entry.push(bytes, true);
    this.checksums[name] = entry.crc >>> 0;
    assertWithinLimit(this.byteCount, BACKUP_SIZE_LIMIT);
  }

  addJson(name: string, value: unknown): void {
    this.addBytes(name, strToU8(JSON.stringify(value)));
  }

  finishArchive(): Uint8Array[] {
    this.addJson(MANIFEST_ENTRY, {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      checksums: this.checksums,
    });
    this.zip.end();
    assertWithinLimit(this.byteCount, BACKUP_SIZE_LIMIT);
    return this.chunks;
  }
}
