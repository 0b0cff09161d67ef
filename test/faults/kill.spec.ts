import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { expect } from '@playwright/test';
import { difference } from 'es-toolkit';
import { bundleScript } from '../../dev/node/bundleScript';
import { openNodeStore } from '../../dev/node/nodeStore';
import { createRandom } from '../../dev/sample/random';
import { fetchIds } from '../../src/db/rows';
import { listIntegrityViolations } from '../support/leagueState';
import { LONG_WRITES } from './longWrites';
import { completeLongWrite, test } from './templateLeague';

const SCORING_KILL_COUNT = 200;
const LONG_WRITE_KILL_COUNT = 200;
const MAX_KILL_DELAY_MS = 300;

let scriptPath: string;
test.beforeEach(() => {
  scriptPath = bundleScript(path.join(__dirname, 'killTarget.ts'));
});

/** Kills the child `delay` ms after it is ready, unless it has finished by then. */
async function runAndKill(writeName: string, directory: string, delay: number) {
  const child = spawn(process.execPath, [scriptPath, writeName, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const lines: string[] = [];
  createInterface(child.stdout)
    .once('line', () => setTimeout(() => child.kill('SIGKILL'), delay))
    .on('line', (line) => lines.push(line));
  await once(child, 'close');
  expect(child.exitCode ?? 0).toBe(0);
  return { wasKilled: child.signalCode === 'SIGKILL', acknowledgedIds: lines.slice(1) };
}

test(`${SCORING_KILL_COUNT} kills while scoring lose no acknowledged throw`, async ({
  copyTemplate,
}) => {
  const random = createRandom(1);
  let acknowledgedCount = 0;
  for (let count = 0; count < SCORING_KILL_COUNT; count += 1) {
    const directory = copyTemplate();
    const { wasKilled, acknowledgedIds } = await runAndKill(
      'scoring',
      directory,
      random.nextInt(MAX_KILL_DELAY_MS),
    );
    const store = await openNodeStore(directory);
    expect(wasKilled).toBe(true);
    expect(difference(acknowledgedIds, await fetchIds(store.database, 'actions'))).toEqual([]);
    expect(await listIntegrityViolations(store)).toEqual([]);
    acknowledgedCount += acknowledgedIds.length;
  }
  expect(acknowledgedCount).toBeGreaterThan(0);
});

for (const writeName of Object.keys(LONG_WRITES)) {
  test(`after each of ${LONG_WRITE_KILL_COUNT} kills during ${writeName}, a second run completes it`, async ({
    copyTemplate,
  }) => {
    const random = createRandom(2);
    const expected = await completeLongWrite(writeName, copyTemplate());
    let maxDelay = MAX_KILL_DELAY_MS;
    for (let killCount = 0; killCount < LONG_WRITE_KILL_COUNT;) {
      const directory = copyTemplate();
      const { wasKilled } = await runAndKill(writeName, directory, random.nextFloat() * maxDelay);
      expect(await completeLongWrite(writeName, directory)).toEqual(expected);
      // Keeps the range of delays close to the duration of the write on this machine.
      maxDelay *= wasKilled ? 1.02 : 0.8;
      killCount += Number(wasKilled);
    }
  });
}
