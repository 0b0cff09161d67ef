/** A refusal whose `message` is written for the user and is displayed verbatim. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** Returns `value`, or throws when an invariant that guarantees its presence is violated. */
export function requireValue<T>(value: T | null | undefined, description: string): T {
  if (value === null || value === undefined) {
    throw new Error(`Expected ${description} to be defined`);
  }
  return value;
}
