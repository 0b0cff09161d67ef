import { sync as findExecutable } from 'which';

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
