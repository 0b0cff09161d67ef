import { act, fireEventAsync, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { Store } from '../../src/db/store';
import type { HapticEvent, Services } from '../../src/services';
import { storeGame, type GameOptions } from '../support/storeScript';
import { openMemoryStore } from '../support/testStore';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};
const COLD_RENDER_TIMEOUT = { timeout: 60_000 };

export function renderApp(store: Store, overrides: Partial<Services> = {}) {
  const spies = {
    triggerHaptic: jest.fn<undefined, [HapticEvent]>(),
    speechEvents: [] as string[],
    releaseLock: jest.fn(),
  };
  const services: Services = {
    ...store,
    openDatabaseAdapter: () => Promise.resolve(store.database.adapter.underlyingAdapter),
    haptics: { triggerHaptic: spies.triggerHaptic },
    speech: {
      speakText: (text) => spies.speechEvents.push(text),
      stopSpeech: () => spies.speechEvents.push('stop'),
    },
    wakeLock: { acquireLock: () => spies.releaseLock },
    photoPicker: { pickPhoto: jest.fn(), openPermissionSettings: jest.fn() },
    files: { pickFile: jest.fn(), shareFile: jest.fn() },
    viewCapture: { capturePng: jest.fn() },
    ...overrides,
  };
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  return spies;
}

export async function pressButton(name: string | RegExp, role = 'button') {
  const button = await screen.findByRole(role, { name }, COLD_RENDER_TIMEOUT);
  await fireEventAsync.press(button, { nativeEvent: { pageX: 0, pageY: 0 } });
}

export async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text, {}, COLD_RENDER_TIMEOUT)).toBeOnTheScreen();
}

export async function expectScore(scoreA: number, scoreB: number) {
  expect(
    await screen.findByLabelText(`Team A score ${scoreA}`, {}, COLD_RENDER_TIMEOUT),
  ).toBeOnTheScreen();
  expect(
    await screen.findByLabelText(`Team B score ${scoreB}`, {}, COLD_RENDER_TIMEOUT),
  ).toBeOnTheScreen();
}

export async function renderLiveMode(script = '', options?: GameOptions) {
  const store = await openMemoryStore();
  const gameId = await storeGame(store, script, options);
  const spies = renderApp(store);
  await pressButton(/, In progress,/);
  await screen.findByLabelText('Swipe area', { includeHiddenElements: true }, COLD_RENDER_TIMEOUT);
  return { store, gameId, ...spies };
}

export function fireSwipe(deltaX: number, deltaY: number, finalState: State = State.END) {
  const end = { absoluteX: 200 + deltaX, absoluteY: 400 + deltaY };
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      { state: State.BEGAN, absoluteX: 200, absoluteY: 400 },
      { state: State.ACTIVE, ...end },
      { state: finalState, ...end },
    ]),
  );
}

export function fireLongPress() {
  act(() => fireGestureHandler(getByGestureTestId('longPress')));
}
