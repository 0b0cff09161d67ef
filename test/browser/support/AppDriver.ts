import { readFile } from 'node:fs/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import { findCenter } from '../../../dev/chromium';
import type { Touchscreen } from './Touchscreen';

const SWIPE_DELTAS = { up: [0, -90], down: [0, 90], left: [-90, 0], right: [90, 0] } as const;

interface GameOptions {
  names?: string[];
  scoreLimit?: number;
  winByTwo?: boolean;
  table?: string;
  houseRules?: string[];
}

export class AppDriver {
  constructor(
    readonly page: Page,
    readonly touchscreen: Touchscreen,
  ) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tapButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.touchscreen.tapElement(this.getButton(name).first());
  }

  /** Taps again once `revealedName` has appeared. The page's clock is stepped, so load cannot widen the gap. */
  async doubleTapButton(name: string, revealedName: string): Promise<void> {
    const center = await findCenter(this.getButton(name));
    await this.page.clock.pauseAt(Date.now() + 60_000);
    await this.touchscreen.tapPoint(center);
    await expect(async () => {
      await this.page.clock.runFor(5);
      expect(await this.getButton(revealedName).isVisible()).toBe(true);
    }).toPass();
    await this.touchscreen.tapPoint(center);
    await this.page.clock.resume();
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.touchscreen.tapElement(this.page.getByRole('switch', { name, exact: true }));
  }

  async openTab(name: 'Games' | 'Players' | 'Tables'): Promise<void> {
    await this.touchscreen.tapElement(this.page.getByRole('tab', { name }));
  }

  async fillField(name: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  async enterNames(names: string[]): Promise<void> {
    for (const name of names) {
      await this.fillField('Player name', name);
      await this.page.keyboard.press('Enter');
      await expect(this.getButton(name)).toHaveAttribute('aria-pressed', 'true');
    }
  }

  async swipeTable(direction: keyof typeof SWIPE_DELTAS): Promise<void> {
    const [deltaX, deltaY] = SWIPE_DELTAS[direction];
    await this.touchscreen.swipeFromPoint(
      await findCenter(this.page.getByLabel('Swipe area')),
      deltaX,
      deltaY,
    );
  }

  /** Scores by the specification's gestures alone. */
  async swipePoints(name: string, count = 1): Promise<void> {
    await this.tapButtons('Change thrower', name);
    for (let index = 0; index < count; index += 1) await this.swipeTable('up');
  }

  async startGame({
    names = ['Ava', 'Ben', 'Cy', 'Di'],
    scoreLimit = 7,
    winByTwo = true,
    table,
    houseRules,
  }: GameOptions = {}): Promise<void> {
    await this.tapButtons('New game');
    await this.enterNames(names);
    if (table) await this.tapButtons(table);
    for (let limit = 7; limit > scoreLimit; limit -= 1)
      await this.tapButtons('Decrease score limit');
    if (!winByTwo) await this.toggleSwitch('Win by two');
    if (houseRules) await this.tapButtons('House rules');
    for (const rule of houseRules ?? []) await this.toggleSwitch(rule);
    await this.tapButtons('Start');
    await this.expectScore(0, 0);
  }

  async addPhotographedTable(name: string): Promise<void> {
    await this.page.context().grantPermissions(['camera']);
    await this.openTab('Tables');
    await this.tapButtons('Add table');
    await this.fillField('Table name', name);
    await this.tapButtons('Camera', 'Take photo');
    await expect(this.getButton('Remove photo')).toBeVisible();
    await this.tapButtons('Save');
  }

  async chooseFile(buttonName: string, name: string, content: Buffer | string): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tapButtons(buttonName);
    await (
      await chooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async downloadFile(buttonName: string): Promise<Buffer> {
    const download = this.page.waitForEvent('download');
    await this.tapButtons(buttonName);
    return readFile(await (await download).path());
  }

  async countTouches(performJob: () => Promise<void>): Promise<number> {
    const initialCount = this.touchscreen.touchCount;
    await performJob();
    return this.touchscreen.touchCount - initialCount;
  }

  /** Ignores screens that are covered by another screen or by a sheet. */
  async expectText(text: string | RegExp): Promise<void> {
    const exposed = this.page.locator(':not([aria-hidden="true"] *):visible');
    await expect(this.page.getByText(text, { exact: true }).and(exposed).first()).toBeVisible();
  }

  async expectButtons(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await expect(this.getButton(name).first()).toBeVisible();
  }

  async expectScore(scoreA: number, scoreB: number): Promise<void> {
    await expect(this.page.getByLabel(`Team A score ${scoreA}`, { exact: true })).toBeVisible();
    await expect(this.page.getByLabel(`Team B score ${scoreB}`, { exact: true })).toBeVisible();
  }

  /** `entries` are in playing order. Works for the open log and for the timeline. */
  async expectLog(entries: string[]): Promise<void> {
    await expect(this.getButton(/^Throw \d+:/)).toHaveCount(entries.length);
    await this.expectButtons(...entries.map((entry, index) => `Throw ${index + 1}: ${entry}`));
  }
}
