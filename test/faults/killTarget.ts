import { writeSync } from 'node:fs';
import logger from '@nozbe/watermelondb/utils/common/logger';
import { openNodeStore } from '../../dev/node/nodeStore';
import { confirmWin } from '../../src/db/games/gameWrites';
import { recordNextThrow } from '../../src/db/games/throwWrites';
import type { Store } from '../../src/db/store';
import { findPendingWinner } from '../../src/domain/game/winning';
import { storeGame } from '../support/storeScript';
import { LONG_WRITES } from './longWrites';

// The child process that the kill tests terminate.

const MAX_THROW_COUNT = 20_000;

/** Unbuffered, so that every printed line survives the kill. */
function printLine(text: string): void {
  writeSync(process.stdout.fd, `${text}\n`);
}

async function scoreGames(store: Store): Promise<void> {
  let gameId = await storeGame(store);
  for (let count = 0; count < MAX_THROW_COUNT; count += 1) {
    const { action, game } = await recordNextThrow(store, gameId, {
      type: count % 5 < 2 ? 'Point' : 'Miss',
      catcherId: null,
    });
    printLine(action.id);
    if (!findPendingWinner(game)) continue;
    await confirmWin(store, gameId);
    gameId = await storeGame(store);
  }
}

const [writeName = '', directory = ''] = process.argv.slice(2);
logger.silence();
void openNodeStore(directory).then((store) => {
  printLine('ready');
  return (LONG_WRITES[writeName] ?? scoreGames)(store, directory);
});
