import type { CDPSession, Locator } from '@playwright/test';
import { requireValue } from '../../../src/domain/errors';

const SWIPE_STEP_COUNT = 4;
const LONG_PRESS_DURATION_MS = 800;

interface Point {
  x: number;
  y: number;
}

/** Dispatches real touch input, and counts the touches. */
export class Touchscreen {
  touchCount = 0;

  constructor(private readonly session: CDPSession) {}

  async tapElement(target: Locator): Promise<void> {
    this.touchCount += 1;
    await target.tap();
  }

  async doubleTapElement(target: Locator): Promise<void> {
    const center = await this.startTouch(target);
    await this.dispatchTouch('touchEnd');
    await target.page().waitForTimeout(100);
    await this.dispatchTouch('touchStart', center);
    await this.dispatchTouch('touchEnd');
  }

  async swipeFromElement(target: Locator, deltaX: number, deltaY: number): Promise<void> {
    const { x, y } = await this.startTouch(target);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const fraction = step / SWIPE_STEP_COUNT;
      await this.dispatchTouch('touchMove', { x: x + deltaX * fraction, y: y + deltaY * fraction });
    }
    await this.dispatchTouch('touchEnd');
  }

  async longPressElement(target: Locator): Promise<void> {
    await this.startTouch(target);
    // The page's own timer, so that a busy page cannot see the release before its long-press timeout.
    await target
      .page()
      .evaluate(
        (duration) => new Promise((resolve) => setTimeout(resolve, duration)),
        LONG_PRESS_DURATION_MS,
      );
    await this.dispatchTouch('touchEnd');
  }

  private async startTouch(target: Locator): Promise<Point> {
    const box = requireValue(await target.boundingBox(), 'the bounding box of `target`');
    const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    this.touchCount += 1;
    await this.dispatchTouch('touchStart', center);
    return center;
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }
}
