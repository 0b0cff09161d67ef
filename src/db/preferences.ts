import type { Observable } from 'rxjs';
import {
  commitChanges,
  fetchEntities,
  observeQuery,
  prepareInsert,
  prepareUpdate,
  type Codec,
} from './rows';
import type { Store } from './store';

/** Settings of this phone. They are not part of a backup. */
export interface Preferences {
  readonly isScoreSpoken: boolean;
  readonly isPadCollapsed: boolean;
  readonly lastBackupAt: number | null;
}

const DEFAULT_PREFERENCES: Preferences = {
  isScoreSpoken: false,
  isPadCollapsed: false,
  lastBackupAt: null,
};

const preferencesCodec: Codec<'preferences', Preferences> = {
  collection: 'preferences',
  encodeRow: (preferences) => ({ id: 'preferences', values_json: JSON.stringify(preferences) }),
  decodeRow: (row) => ({
    ...DEFAULT_PREFERENCES,
    ...(JSON.parse(row.values_json) as Partial<Preferences>),
  }),
};

export async function fetchPreferences({ database }: Store): Promise<Preferences> {
  const [stored] = await fetchEntities(database, preferencesCodec);
  return stored ?? DEFAULT_PREFERENCES;
}

export function observePreferences(store: Store): Observable<Preferences> {
  return observeQuery(store.database, ['preferences'], () => fetchPreferences(store));
}

export function updatePreferences(
  { database }: Store,
  fields: Partial<Preferences>,
): Promise<void> {
  return database.write(async () => {
    const [stored] = await fetchEntities(database, preferencesCodec);
    await commitChanges(database, [
      stored
        ? prepareUpdate(preferencesCodec, { ...stored, ...fields })
        : prepareInsert(preferencesCodec, { ...DEFAULT_PREFERENCES, ...fields }),
    ]);
  });
}
