import { Q } from '@nozbe/watermelondb';
import { map, switchMap, type Observable } from 'rxjs';
import { observePreferences } from '../preferences';
import type { Store } from '../store';

export interface BackupStatus {
  readonly lastBackupAt: number | null;
  /** Games added or changed since `lastBackupAt`. */
  readonly newerGameCount: number;
}

export function observeBackupStatus(store: Store): Observable<BackupStatus> {
  return observePreferences(store).pipe(
    switchMap(({ lastBackupAt }) =>
      store.database
        .get('games')
        .query(Q.where('saved_at', Q.gt(lastBackupAt ?? 0)))
        .observeCount(false)
        .pipe(map((newerGameCount) => ({ lastBackupAt, newerGameCount }))),
    ),
  );
}
