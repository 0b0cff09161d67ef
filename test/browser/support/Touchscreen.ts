import type { CDPSession, Locator, Page } from '@playwright/test';
import type { Point } from '../../../dev/chromium';

const SWIPE_STEP_COUNT = 4;
const LONG_PRESS_DURATION_MS = 800;

/** Dispatches real touch input, and counts the touches. */
export class Touchscreen {
  touchCount = 0;

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async tapElement(target: Locator): Promise<void> {
    this.touchCount += 1;
    await target.tap();
  }

  async tapPoint(point: Point): Promise<void> {
    await this.dispatchTouch('touchStart', point);
    await this.dispatchTouch('touchEnd');
  }

  async swipeFromPoint({ x, y }: Point, deltaX: number, deltaY: number): Promise<void> {
    await this.dispatchTouch('touchStart', { x, y });
    for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
      const fraction = step / SWIPE_STEP_COUNT;
      await this.dispatchTouch('touchMove', { x: x + deltaX * fraction, y: y + deltaY * fraction });
    }
    await this.dispatchTouch('touchEnd');
  }

  async longPressPoint(point: Point): Promise<void> {
    await this.dispatchTouch('touchStart', point);
    // The page's own timer, so that a busy page cannot see the release before its long-press timeout.
    await this.page.evaluate(
      (duration) => new Promise((resolve) => setTimeout(resolve, duration)),
      LONG_PRESS_DURATION_MS,
    );
    await this.dispatchTouch('touchEnd');
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point) {
    if (type === 'touchStart') this.touchCount += 1;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: point ? [point] : [],
    });
  }
}
