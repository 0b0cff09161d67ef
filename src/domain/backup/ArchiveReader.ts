import { buf as computeCrc32 } from 'crc-32';
import { attempt } from 'es-toolkit';
import { strFromU8, unzipSync } from 'fflate';
import type { z } from 'zod';
import { UserFacingError } from '../errors';
import { assertWithinLimit, isZip, listZipEntries } from '../files';
import {
  BACKUP_SIZE_LIMIT,
  BACKUP_VERSION,
  MANIFEST_ENTRY,
  manifestHeaderSchema,
  manifestSchema,
} from './format';

const READ_AHEAD_COUNT = 32;
const FOREIGN_FILE_MESSAGE = 'This file is not a Beer Die backup.';

export function createDamageError(detail: string): UserFacingError {
  return new UserFacingError(`This backup was altered or damaged: ${detail}.`);
}

function parseJson(bytes: Uint8Array | undefined): unknown {
  const [, value] = attempt((): unknown => bytes && JSON.parse(strFromU8(bytes)));
  return value;
}

export class ArchiveReader {
  private readonly entryNames: readonly string[];
  private extracted = new Map<string, Uint8Array>();
  private readonly checksums: Record<string, number>;

  constructor(private readonly bytes: Uint8Array) {
    assertWithinLimit(bytes.length, BACKUP_SIZE_LIMIT);
    if (!isZip(bytes)) throw new UserFacingError(FOREIGN_FILE_MESSAGE);
    const entries = listZipEntries(bytes, BACKUP_SIZE_LIMIT);
    if (!entries)
      throw new UserFacingError(
        'This file is cut short or damaged. Copy it again from where it was kept.',
      );

    this.entryNames = entries.map(({ name }) => name);
    const manifestJson = parseJson(this.extractEntry(MANIFEST_ENTRY));
    const header = manifestHeaderSchema.safeParse(manifestJson).data;
    if (!header) throw new UserFacingError(FOREIGN_FILE_MESSAGE);
    if (header.version > BACKUP_VERSION) {
      throw new UserFacingError(
        'This backup was made by a newer version of the app. Update the app to restore it.',
      );
    }
    this.checksums = manifestSchema.safeParse(manifestJson).data?.checksums ?? {};
  }

  readBytes(name: string): Uint8Array {
    const bytes = this.extractEntry(name);
    if (!bytes) throw createDamageError(`${name} is missing`);
    return bytes;
  }

  readJson(name: string): unknown {
    return parseJson(this.readBytes(name));
  }

  verifyChecksum(name: string): void {
    if (computeCrc32(this.readBytes(name)) >>> 0 !== this.checksums[name]) {
      throw createDamageError(`${name} does not match its checksum`);
    }
  }

  readVerifiedJson<Value>(name: string, schema: z.ZodType<Value>): Value {
    this.verifyChecksum(name);
    const result = schema.safeParse(this.readJson(name));
    if (result.success) return result.data;
    throw createDamageError(
      `${name} has an invalid value at “${result.error.issues[0]?.path.join('.') ?? ''}”`,
    );
  }

  /** Extracts a few entries ahead. Each extraction scans the index, and one of all would double the memory. */
  private extractEntry(name: string): Uint8Array | undefined {
    if (!this.extracted.has(name)) {
      const start = this.entryNames.indexOf(name);
      const names = new Set(this.entryNames.slice(start, start + READ_AHEAD_COUNT));
      const [, entries] = attempt(() =>
        unzipSync(this.bytes, { filter: (entry) => names.has(entry.name) }),
      );
      this.extracted = new Map(Object.entries(entries ?? {}));
    }
    return this.extracted.get(name);
  }
}
