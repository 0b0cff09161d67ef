import { attempt, sumBy } from 'es-toolkit';
import { unzipSync, type UnzipFileInfo } from 'fflate';
import { UserFacingError } from './errors';

export const MEGABYTE = 1_000_000;

export interface SizeLimit {
  /** Completes "The limit for … is". */
  readonly subject: string;
  readonly maxBytes: number;
}

export function assertWithinLimit(byteCount: number, { subject, maxBytes }: SizeLimit): void {
  if (byteCount > maxBytes) {
    throw new UserFacingError(
      `This file is too large. The limit for ${subject} is ${maxBytes / MEGABYTE} MB.`,
    );
  }
}

const MAX_ZIP_ENTRY_COUNT = 65_535;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Lists the entries without inflating any, or returns null for a damaged archive. */
export function listZipEntries(
  bytes: Uint8Array,
  unpackedLimit: SizeLimit,
): UnzipFileInfo[] | null {
  const entries: UnzipFileInfo[] = [];
  const recordEntry = (entry: UnzipFileInfo) => {
    entries.push(entry);
    if (entries.length > MAX_ZIP_ENTRY_COUNT)
      throw new RangeError(`The archive has over ${MAX_ZIP_ENTRY_COUNT} entries`);
    return false;
  };
  const [error] = attempt(() => unzipSync(bytes, { filter: recordEntry }));
  if (error) return null;
  assertWithinLimit(
    sumBy(entries, ({ size, originalSize }) => Math.max(size, originalSize)),
    unpackedLimit,
  );
  return entries;
}
