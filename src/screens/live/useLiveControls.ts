import { useRef, useState } from 'react';
import type { GameView } from '../../db/games/gameQueries';
import {
  recordNextThrow,
  recordThrow,
  redoThrow,
  undoThrow,
  type LogChange,
} from '../../db/games/throwWrites';
import { UserFacingError } from '../../domain/errors';
import { describeScore, describeThrow } from '../../domain/game/describe';
import { interpretGesture, type Gesture } from '../../domain/game/gestures';
import { getScoringTeam } from '../../domain/game/scoring';
import { createThrow } from '../../domain/game/throws';
import type { Throw, ThrowOutcome } from '../../domain/game/types';
import { isAwaitingConfirmation } from '../../domain/game/winning';
import type { HapticEvent } from '../../services';
import { useToastState } from '../../ui/overlay/Toast';
import { useServices, useStore } from '../shared/appContext';
import { reportFailure } from '../shared/useTask';

export type LiveControls = ReturnType<typeof useLiveControls>;

function getHapticEvent({ action, game }: LogChange): HapticEvent {
  if (isAwaitingConfirmation(game)) return 'win';
  return getScoringTeam(action) && !action.undone ? 'point' : 'record';
}

/** Holds the thrower selection, and turns gestures and pad presses into writes with feedback. */
export function useLiveControls({ game, players }: GameView) {
  const store = useStore();
  const { haptics } = useServices();
  const [toast, showToast] = useToastState();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Several gestures can arrive between two renders, and each must see the previous one's effect.
  const selectedIdRef = useRef(selectedId);

  function selectThrower(playerId: string | null) {
    selectedIdRef.current = playerId;
    setSelectedId(playerId);
  }

  function showSaved(change: LogChange) {
    const text = `${change.action.undone ? 'Undone: ' : ''}${describeThrow(players, change.action)}`;
    const announcement = getScoringTeam(change.action)
      ? `${text}. ${describeScore(change.game)}`
      : text;
    haptics.triggerHaptic(getHapticEvent(change));
    showToast({ text, announcement });
  }

  function showFailed(error: unknown) {
    const text = reportFailure(error, 'Not saved. The score is unchanged.');
    showToast({ text, isError: !(error instanceof UserFacingError) });
  }

  function reportWrite(write: Promise<LogChange>) {
    write.then(showSaved, showFailed);
  }

  function submitThrow(thrown: Throw, clearsSelection = true) {
    const previousId = selectedIdRef.current;
    if (clearsSelection) selectThrower(null);
    recordThrow(store, game.id, thrown).then(showSaved, (error: unknown) => {
      // Otherwise a retry would credit another player.
      selectThrower(selectedIdRef.current ?? previousId);
      showFailed(error);
    });
  }

  function submitOutcome(outcome: ThrowOutcome) {
    const throwerId = selectedIdRef.current;
    if (throwerId === null) reportWrite(recordNextThrow(store, game.id, outcome));
    else submitThrow(createThrow(game, throwerId, outcome));
  }

  const submitUndo = () => reportWrite(undoThrow(store, game.id));
  const submitRedo = () => reportWrite(redoThrow(store, game.id));
  const clearSelection = () => selectThrower(null);

  function handleGesture(gesture: Gesture) {
    const intent = interpretGesture(game, selectedIdRef.current, gesture);
    switch (intent.type) {
      case 'select':
        selectThrower(intent.playerId);
        haptics.triggerHaptic('select');
        break;
      case 'record':
        submitThrow(intent.thrown, intent.clearsSelection);
        break;
      case 'undo':
        submitUndo();
        break;
      case 'hint':
        showToast({ text: intent.message });
        break;
      case 'ignore':
        break;
    }
  }

  return {
    toast,
    selectedId,
    clearSelection,
    handleGesture,
    submitThrow,
    submitOutcome,
    submitUndo,
    submitRedo,
  };
}
