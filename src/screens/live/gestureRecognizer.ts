import { Gesture as Recognizer } from 'react-native-gesture-handler';
import { Subject } from 'rxjs';
import type { Gesture } from '../../domain/game/gestures';

const LONG_PRESS_DURATION_MS = 500;
const LONG_PRESS_MAX_DISTANCE = 14;
const PAN_MIN_DISTANCE = 16;
/** A press event can arrive slightly after the end of the touch that caused it. */
const PRESS_VETO_DURATION_MS = 150;

export function createGestureRecognizer() {
  const gestures = new Subject<Gesture>();
  // A pan's own translation restarts at activation, so the distance is measured from touch-down.
  let origin = { x: 0, y: 0 };
  let vetoDeadline = 0;

  const startVeto = () => {
    vetoDeadline = Infinity;
  };
  const endVeto = () => {
    vetoDeadline = performance.now() + PRESS_VETO_DURATION_MS;
  };

  const pan = Recognizer.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .minDistance(PAN_MIN_DISTANCE)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      origin = { x: absoluteX, y: absoluteY };
      vetoDeadline = 0;
    })
    .onStart(startVeto)
    .onEnd(({ absoluteX, absoluteY }, isCompleted) => {
      endVeto();
      if (!isCompleted) return;
      gestures.next({ type: 'swipe', deltaX: absoluteX - origin.x, deltaY: absoluteY - origin.y });
    });

  const longPress = Recognizer.LongPress()
    .withTestId('longPress')
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(LONG_PRESS_MAX_DISTANCE)
    .onStart(() => {
      startVeto();
      gestures.next({ type: 'longPress' });
    })
    .onEnd(endVeto);

  return {
    recognizer: Recognizer.Race(pan, longPress),
    gestures,
    isPressVetoed: () => performance.now() < vetoDeadline,
  };
}
