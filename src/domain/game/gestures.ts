import { isKindEnabled } from './rules';
import { findTeam } from './teams';
import type { ThrowKind } from './throwKinds';
import { createThrow } from './throws';
import type { Game, Throw } from './types';

const MIN_SWIPE_DISTANCE = 48;
const MIN_AXIS_RATIO = 1.5;

export type Gesture =
  | { readonly type: 'tap'; readonly playerId: string }
  | { readonly type: 'swipe'; readonly deltaX: number; readonly deltaY: number }
  | { readonly type: 'longPress' };

type Intent =
  | { readonly type: 'select'; readonly playerId: string }
  | { readonly type: 'record'; readonly thrown: Throw; readonly clearsSelection: boolean }
  | { readonly type: 'undo' }
  | { readonly type: 'hint'; readonly message: string }
  | { readonly type: 'ignore' };

function classifySwipe(deltaX: number, deltaY: number): ThrowKind | null {
  const horizontal = Math.abs(deltaX);
  const vertical = Math.abs(deltaY);
  if (vertical >= MIN_SWIPE_DISTANCE && vertical >= horizontal * MIN_AXIS_RATIO) {
    return deltaY < 0 ? 'Point' : 'Miss';
  }
  if (horizontal >= MIN_SWIPE_DISTANCE && horizontal >= vertical * MIN_AXIS_RATIO) return 'Valid';
  return null;
}

function interpretTap(game: Game, selectedId: string | null, playerId: string): Intent {
  if (playerId === selectedId) return { type: 'ignore' };
  const isCatch =
    selectedId !== null &&
    findTeam(game.lineup, playerId) !== findTeam(game.lineup, selectedId) &&
    isKindEnabled(game.rules, 'Catch');
  if (!isCatch) return { type: 'select', playerId };
  const thrown = createThrow(game, selectedId, { type: 'Catch', catcherId: playerId });
  return { type: 'record', thrown, clearsSelection: true };
}

function interpretSwipe(game: Game, selectedId: string | null, kind: ThrowKind | null): Intent {
  if (selectedId === null) return { type: 'hint', message: 'Tap a thrower first' };
  if (kind === null) return { type: 'hint', message: 'Swipe straight, and a little further' };
  const thrown = createThrow(game, selectedId, { type: kind, catcherId: null });
  return { type: 'record', thrown, clearsSelection: false };
}

export function interpretGesture(game: Game, selectedId: string | null, gesture: Gesture): Intent {
  switch (gesture.type) {
    case 'tap':
      return interpretTap(game, selectedId, gesture.playerId);
    case 'swipe':
      return interpretSwipe(game, selectedId, classifySwipe(gesture.deltaX, gesture.deltaY));
    case 'longPress':
      return { type: 'undo' };
  }
}
