import { unzipSync, type Unzipped } from 'fflate';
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

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZip(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Returns null for a damaged archive. Checks the declared sizes before it inflates anything. */
export function unzipWithinLimit(bytes: Uint8Array, limit: SizeLimit): Unzipped | null {
  let unpackedSize = 0;
  try {
    unzipSync(bytes, {
      filter({ size, originalSize }) {
        unpackedSize += Math.max(size, originalSize);
        return false;
      },
    });
    assertWithinLimit(unpackedSize, limit);
    return unzipSync(bytes);
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    return null;
  }
}
