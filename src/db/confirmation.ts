import { commitChanges, type RowChange } from './rows';
import type { Store } from './store';

/** Shows `warnings` to the user and resolves to whether the write may proceed. */
export type ConfirmWarnings = (warnings: readonly string[]) => Promise<boolean>;

export interface WritePlan {
  readonly changes: readonly RowChange[];
  /** User-facing consequences that require confirmation. */
  readonly warnings: readonly string[];
}

/**
 * Commits a plan once the user has accepted all of its warnings, and resolves to false if they
 * decline. The writer queue is released during the prompt, so the plan is rebuilt afterwards.
 */
export async function commitWithConfirmation(
  store: Store,
  confirmWarnings: ConfirmWarnings,
  createPlan: () => Promise<WritePlan>,
): Promise<boolean> {
  let accepted: readonly string[] = [];
  for (;;) {
    const unaccepted = await store.database.write(async () => {
      const { changes, warnings } = await createPlan();
      if (warnings.some((warning) => !accepted.includes(warning))) return warnings;
      await commitChanges(store.database, changes);
      return null;
    });
    if (!unaccepted) return true;
    if (!(await confirmWarnings(unaccepted))) return false;
    accepted = unaccepted;
  }
}
