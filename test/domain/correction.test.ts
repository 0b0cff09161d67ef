import { planCorrection } from '../../src/domain/game/correction';
import type { ThrowKind } from '../../src/domain/game/throwKinds';
import { createThrow } from '../../src/domain/game/throws';
import { raceTo, playFinishedGame } from '../support/gameScript';

const { game, actions } = playFinishedGame(
  'Ava point, Ben miss, Cy point, Di miss, Ava point',
  raceTo(2),
);

const getActionId = (throwNumber: number) => actions[throwNumber - 1]?.id ?? '';

function planEdit(
  operation: 'replace' | 'insertBefore' | 'insertAfter',
  throwNumber: number,
  throwerId: string,
  type: ThrowKind,
) {
  const thrown = createThrow(game, throwerId, { type, catcherId: null });
  return planCorrection(game, actions, { operation, actionId: getActionId(throwNumber), thrown });
}

test('a correction that keeps the result has no warning', () => {
  expect(planEdit('replace', 2, 'Ben', 'Valid')).toMatchObject({
    warnings: [],
    game: { status: 'Finished', winner: 'A' },
  });
});

test('the log is retired from the corrected throw on', () => {
  expect(planEdit('replace', 4, 'Di', 'Valid').retiredActions).toEqual(actions.slice(3));
});

test('rewritten throws keep their original times', () => {
  const times = planEdit('replace', 2, 'Ben', 'Valid').rewrittenThrows.map(
    (thrown) => thrown.createdAt,
  );
  expect(times).toEqual(actions.slice(1).map((action) => action.createdAt));
});

test.each([
  ['insertBefore', ['Ben', 'Di', 'Ava']],
  ['insertAfter', ['Di', 'Ben', 'Ava']],
] as const)('%s puts the throw beside its target', (operation, expected) => {
  expect(
    planEdit(operation, 4, 'Ben', 'Valid').rewrittenThrows.map((thrown) => thrown.throwerId),
  ).toEqual(expected);
});

test('warns when the winner changes', () => {
  expect(planEdit('replace', 5, 'Cy', 'Point')).toMatchObject({
    warnings: ['This changes the winner: Team B wins 2–1.'],
    game: { winner: 'B' },
  });
});

test('warns when the game is no longer won', () => {
  expect(
    planCorrection(game, actions, { operation: 'remove', actionId: getActionId(1) }),
  ).toMatchObject({
    warnings: ['Nobody has won at 1–1, so the game goes back to In progress.'],
    game: { status: 'InProgress', winner: null, endedAt: null },
  });
});

test('warns of the throws that an earlier end removes', () => {
  expect(planEdit('replace', 2, 'Ben', 'Point')).toMatchObject({
    warnings: ['The game ends earlier, at 2–0. This removes the 3 throws after that.'],
    game: { endedAt: actions[1]?.createdAt, tally: { logLength: 2 } },
  });
});
