import { interpretGesture } from '../../src/domain/game/gestures';
import { playGame } from '../support/gameScript';

const { game } = playGame('');

test.each([
  [0, -48, 'Point'],
  [0, 48, 'Miss'],
  [-48, 0, 'Valid'],
  [60, 40, 'Valid'],
])('a swipe of (%i, %i) records a %s and keeps the selection', (deltaX, deltaY, type) => {
  expect(interpretGesture(game, 'Ava', { type: 'swipe', deltaX, deltaY })).toMatchObject({
    thrown: { type, throwerId: 'Ava' },
    clearsSelection: false,
  });
});

test.each([
  [0, -47],
  [60, 41],
  [100, -100],
])('a vague swipe of (%i, %i) gives a hint', (deltaX, deltaY) => {
  expect(interpretGesture(game, 'Ava', { type: 'swipe', deltaX, deltaY }).type).toBe('hint');
});

test('tapping an opponent records a catch and clears the selection', () => {
  expect(interpretGesture(game, 'Ava', { type: 'tap', playerId: 'Di' })).toMatchObject({
    thrown: { type: 'Catch', throwerId: 'Ava', catcherId: 'Di' },
    clearsSelection: true,
  });
});

test('tapping the selected chip changes nothing', () => {
  expect(interpretGesture(game, 'Ava', { type: 'tap', playerId: 'Ava' })).toEqual({
    type: 'ignore',
  });
});

test('in a points-only game, tapping an opponent selects them', () => {
  const pointsOnly = playGame('', { recording: 'pointsOnly' }).game;
  expect(interpretGesture(pointsOnly, 'Ava', { type: 'tap', playerId: 'Cy' })).toEqual({
    type: 'select',
    playerId: 'Cy',
  });
});
