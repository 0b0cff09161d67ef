import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { openSqliteAdapter } from '../../src/db/sqliteAdapter';

export function getDatabasePath(directory: string): string {
  return path.join(directory, 'league.db');
}

/** Opens the phone's adapter on a file in `directory`, through WatermelonDB's own Node bridge. */
export function openNodeAdapter(directory: string) {
  const markerPath = path.join(directory, 'league.created');
  return openSqliteAdapter(getDatabasePath(directory), {
    exists: existsSync(markerPath),
    create: () => writeFileSync(markerPath, ''),
  });
}
