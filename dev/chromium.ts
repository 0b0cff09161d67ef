import type { Locator } from '@playwright/test';
import { sync as findExecutable } from 'which';
import { requireValue } from '../src/domain/errors';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => findExecutable(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`,
    );
  }
  return { executablePath, args: ['--use-fake-device-for-media-stream', '--disable-quic'] };
}

export interface Point {
  x: number;
  y: number;
}

export async function findCenter(target: Locator): Promise<Point> {
  const box = requireValue(await target.boundingBox(), 'the bounding box of `target`');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
