import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { expect, test as baseTest } from '@playwright/test';
import { openNodeStore } from '../../dev/node/nodeStore';
import {
  copyToTemporaryDirectory,
  createTemporaryDirectory,
  deleteTemporaryDirectories,
} from '../../dev/node/temporaryDirectory';
import { LEAGUE_SIZES } from '../../dev/sample/generateLeague';
import { populateStore } from '../../dev/sample/populateStore';
import type { Store } from '../../src/db/store';
import {
  createBackupBytes,
  describeStoredResults,
  listIntegrityViolations,
} from '../support/leagueState';
import { importContent } from '../support/sheets';
import { BACKUP_FILE_NAME, buildLongSheet, LONG_WRITES } from './longWrites';

async function createLeague(directory: string, seed: number, tableCount: number): Promise<Store> {
  const store = await openNodeStore(directory);
  await populateStore(store, { ...LEAGUE_SIZES.small, gameCount: 40, tableCount }, seed, (index) =>
    Uint8Array.of(index),
  );
  return store;
}

/** `copyTemplate` returns a new directory that holds a league and another league's backup. */
export const test = baseTest.extend<{ copyTemplate: () => string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  copyTemplate: async ({}, runTest) => {
    logger.silence();
    const directory = createTemporaryDirectory();
    await importContent(await createLeague(directory, 1, 2), buildLongSheet('Guest'));
    await writeFile(
      path.join(directory, BACKUP_FILE_NAME),
      await createBackupBytes(await createLeague(createTemporaryDirectory(), 2, 4)),
    );
    await runTest(() => copyToTemporaryDirectory(directory));
    deleteTemporaryDirectories();
  },
});

/** Reopens the league, checks its integrity, runs the write to its end and summarizes the result. */
export async function completeLongWrite(name: string, directory: string) {
  const store = await openNodeStore(directory);
  expect(await listIntegrityViolations(store)).toEqual([]);
  await LONG_WRITES[name]?.(store, directory);
  expect(await listIntegrityViolations(store)).toEqual([]);
  const { players } = await store.leagueCache.loadLeague();
  return {
    results: await describeStoredResults(store),
    playerCount: players.size,
    photoCount: (await store.photoStore.listPhotos()).length,
  };
}
