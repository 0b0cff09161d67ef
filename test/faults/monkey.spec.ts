import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createRandom, type Random } from '../../dev/sample/random';
import { readBackup } from '../../src/domain/backup/readBackup';
import type { AppDriver } from '../browser/support/AppDriver';
import { test } from '../browser/support/fixtures';
import { recountScore } from '../support/recount';

const TOUCH_COUNT = 5000;
const TOUCHES_PER_AUDIT = 250;
const SEED = Number(process.env.MONKEY_SEED ?? 1);
const TYPED_TEXTS = ['Kim', 'ava ', '7', '11', '0', '', '=1+1', '🎲'.repeat(31)];

/** The enabled controls that a finger can reach. A screen without any is a dead end. */
async function waitForControls(page: Page) {
  const handle = await page.waitForFunction(() => {
    const controls = [
      ...document.querySelectorAll('button:enabled, input, [role=switch], [role=tab]'),
    ].flatMap((element) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      const point = { x: left + width / 2, y: top + height / 2 };
      return element.contains(document.elementFromPoint(point.x, point.y))
        ? { point, isInput: element.matches('input') }
        : [];
    });
    return controls.length > 0 ? controls : null;
  });
  return (await handle.jsonValue()) ?? [];
}

async function touchAtRandom({ page, touchscreen }: AppDriver, random: Random): Promise<void> {
  const { point, isInput } = random.pickItem(await waitForControls(page));
  const randomValue = random.nextFloat();
  if (randomValue < 0.01) return touchscreen.longPressPoint(point);
  if (randomValue < 0.15)
    return touchscreen.swipeFromPoint(
      { x: 195, y: 420 },
      -random.nextInt(120),
      random.nextInt(500) - 300,
    );
  await touchscreen.tapPoint(point);
  if (isInput) await page.keyboard.type(`${random.pickItem(TYPED_TEXTS)}\n`);
}

async function auditScores(app: AppDriver): Promise<void> {
  await app.page.reload();
  await app.tapButtons('Settings');
  const backup = await readBackup(await app.downloadFile('Back up'));
  const games = range(backup.gameFileCount)
    .flatMap(backup.readGameFile)
    .filter(({ game }) => game.rules.recording !== 'resultOnly');
  expect(games.map(({ game }) => game.score)).toEqual(games.map(recountScore));
  await app.tapButtons('Back');
}

// The fixture fails the test on any console error, which includes every crash of a screen.
test(`${TOUCH_COUNT} random touches with seed ${SEED} cause no crash, dead end or wrong score`, async ({
  app,
  page,
}) => {
  const random = createRandom(SEED);
  const sheet = {
    name: 'league.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('Home,Away,Result\nAva,Kym,7-4'),
  };
  page.on('filechooser', (chooser) => void chooser.setFiles(sheet));
  await page.goto('/?sample=small');
  for (let count = 1; count <= TOUCH_COUNT; count += 1) {
    await touchAtRandom(app, random);
    if (count % TOUCHES_PER_AUDIT === 0) await auditScores(app);
  }
});
