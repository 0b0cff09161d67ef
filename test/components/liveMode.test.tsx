import { waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { State } from 'react-native-gesture-handler';
import { fetchGame } from '../../src/db/games/gameReads';
import { failBatch } from '../support/fakes';
import { raceTo } from '../support/gameScript';
import { describeStoredLog } from '../support/storeScript';
import {
  expectScore,
  expectText,
  fireLongPress,
  fireSwipe,
  pressButton,
  renderLiveMode,
} from './renderApp';

describe('scoring', () => {
  test('a swipe up scores for the selected thrower', async () => {
    await renderLiveMode();
    await pressButton('Cy');
    fireSwipe(0, -80);
    await expectText('Cy – Point');
    await expectScore(0, 1);
  });

  test('the selection and the point each have their own haptic', async () => {
    const { triggerHaptic } = await renderLiveMode();
    await pressButton('Ava');
    fireSwipe(0, -80);
    await expectScore(1, 0);
    expect(triggerHaptic.mock.calls).toEqual([['select'], ['point']]);
  });

  test('a swipe that the system cancels records nothing', async () => {
    const { store, gameId } = await renderLiveMode();
    await pressButton('Ava');
    fireSwipe(0, -80, State.CANCELLED);
    fireSwipe(0, 80);
    await expectText('Ava – Miss');
    expect(await describeStoredLog(store, gameId)).toEqual(['Ava – Miss']);
  });

  test('fifty gestures in a burst give fifty actions in order', async () => {
    const { store, gameId } = await renderLiveMode('', { rules: raceTo(50) });
    await pressButton('Ava');
    for (const index of range(50)) fireSwipe(0, index % 2 === 0 ? 80 : -80);
    await expectScore(25, 0);
    expect(await describeStoredLog(store, gameId)).toEqual(
      range(25).flatMap(() => ['Ava – Miss', 'Ava – Point']),
    );
  });

  test('the pad credits the selected player, then moves on from them', async () => {
    await renderLiveMode();
    await pressButton('Cy');
    await pressButton('Point');
    await expectText('Cy – Point');
    await expectText('Di is up');
  });

  test('a failed write is reported with no haptic and no score', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const { store, triggerHaptic } = await renderLiveMode();
    failBatch(store.database.adapter.underlyingAdapter);
    await pressButton('Point');
    await expectText('Not saved. The score is unchanged.');
    await expectScore(0, 0);
    expect(triggerHaptic).not.toHaveBeenCalled();
    logError.mockRestore();
  });

  test('a retry after a failed write credits the same thrower', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const { store } = await renderLiveMode();
    failBatch(store.database.adapter.underlyingAdapter);
    await pressButton('Cy');
    await pressButton('Point');
    await expectText(/^Not saved/);
    await pressButton('Point');
    await expectText('Cy – Point');
    logError.mockRestore();
  });
});

describe('undo', () => {
  test('a long press removes the last point', async () => {
    await renderLiveMode('Ava point, Cy point');
    fireLongPress();
    await expectScore(1, 0);
  });

  test('a long press with no actions says so', async () => {
    await renderLiveMode();
    fireLongPress();
    await expectText('Nothing to undo');
  });
});

describe('winning', () => {
  const renderWonGame = () => renderLiveMode('Cy point, Ava point, Cy point', { rules: raceTo(2) });

  test('a won game opens on the win sheet, with the winner’s score first', async () => {
    await renderWonGame();
    await expectText('Team B wins 2–1');
  });

  test('Confirm finishes the game', async () => {
    const { store, gameId } = await renderWonGame();
    await pressButton('Confirm');
    await expectText('Timeline');
    expect(await fetchGame(store.database, gameId)).toMatchObject({
      status: 'Finished',
      winner: 'B',
    });
  });

  test('Undo last action resumes play', async () => {
    await renderWonGame();
    await pressButton('Undo last action');
    await expectScore(1, 1);
  });
});

describe('device services', () => {
  test('the outdated score is stopped before the new one is spoken', async () => {
    const { speechEvents } = await renderLiveMode();
    await pressButton('Menu');
    await pressButton('Speak the score', 'switch');
    await waitFor(() => expect(speechEvents).toHaveLength(1));
    await pressButton('Close');
    await pressButton('Point');
    await expectScore(1, 0);
    expect(speechEvents).toEqual(['Team A 0, Team B 0', 'stop', 'Team A 1, Team B 0']);
  });

  test('the wake lock is held until Live Mode closes', async () => {
    const { releaseLock } = await renderLiveMode();
    await pressButton('Menu');
    expect(releaseLock).not.toHaveBeenCalled();
    await pressButton('Exit');
    await waitFor(() => expect(releaseLock).toHaveBeenCalledTimes(1));
  });
});
