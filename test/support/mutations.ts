import * as fc from 'fast-check';
import { UserFacingError } from '../../src/domain/errors';

/** Overwrites a few bytes of `original` and sometimes truncates it. */
export function createMutationArbitrary(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const offsetArbitrary = fc.noBias(fc.nat(original.length - 1));
  const editsArbitrary = fc.array(fc.tuple(offsetArbitrary, fc.nat(255)), {
    minLength: 1,
    maxLength: 3,
  });
  const lengthArbitrary = fc.oneof(
    { weight: 5, arbitrary: fc.constant(original.length) },
    offsetArbitrary,
  );
  return fc.tuple(editsArbitrary, lengthArbitrary).map(([edits, length]) => {
    const bytes = original.slice(0, length);
    for (const [offset, value] of edits) bytes[offset] = value;
    return bytes;
  });
}

/** Swallows the app's own refusals, and rethrows any other error. */
export function ignoreRefusal(error: unknown): void {
  if (!(error instanceof UserFacingError)) throw error;
}
