import { playerCodec, tableCodec } from '../../src/db/codecs';
import { prepareGameInsert } from '../../src/db/games/gameChanges';
import { commitChanges, prepareInsert } from '../../src/db/rows';
import type { Store } from '../../src/db/store';
import { saveNewPhoto } from '../../src/db/tables/photoFiles';
import { generateLeague, type LeagueSize } from './generateLeague';

/** Large enough that a browser sample is one batch, and so is never left half written. */
const MAX_BATCH_SIZE = 100_000;

export function populateStore(
  store: Store,
  size: LeagueSize,
  seed: number,
  createPhoto: (tableIndex: number) => Promise<Uint8Array> | Uint8Array,
): Promise<void> {
  const { players, tables, games } = generateLeague(size, seed, store.clock.getTime());
  return store.database.write(async () => {
    const changes = players.map((player) => prepareInsert(playerCodec, player));
    for (const [index, table] of tables.entries()) {
      const photoUri = await saveNewPhoto(store, await createPhoto(index));
      changes.push(prepareInsert(tableCodec, { ...table, photoUri }));
    }
    for (const game of games) {
      changes.push(...prepareGameInsert(store, game));
      if (changes.length >= MAX_BATCH_SIZE) await commitChanges(store.database, changes.splice(0));
    }
    await commitChanges(store.database, changes);
  });
}
