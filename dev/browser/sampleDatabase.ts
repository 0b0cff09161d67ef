import type { DatabaseAdapter } from '@nozbe/watermelondb';
import { fetchIds } from '../../src/db/rows';
import { openStore } from '../../src/db/store';
import type { Services } from '../../src/services';
import { LEAGUE_SIZES, type LeagueSizeName } from '../sample/generateLeague';
import { populateStore } from '../sample/populateStore';
import { drawTablePhoto } from './tablePhoto';

interface SampleRequest {
  sizeName: LeagueSizeName;
  seed: number;
}

export function parseSampleRequest(query: URLSearchParams): SampleRequest | undefined {
  const sizeName = query.get('sample');
  if (sizeName !== 'small' && sizeName !== 'usual') return undefined;
  return { sizeName, seed: Number(query.get('seed') ?? 1) };
}

export async function populateIfEmpty(
  services: Services,
  adapter: DatabaseAdapter,
  { sizeName, seed }: SampleRequest,
): Promise<void> {
  const store = await openStore({
    ...services,
    openDatabaseAdapter: () => Promise.resolve(adapter),
  });
  if ((await fetchIds(store.database, 'tables')).length > 0) return;
  await populateStore(store, LEAGUE_SIZES[sizeName], seed, drawTablePhoto);
}
