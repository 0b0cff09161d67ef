import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Gesture } from '../../domain/game/gestures';
import { layout } from '../../ui/theme';
import { PressVetoContext } from '../../ui/Touchable';
import { createGestureRecognizer } from './gestureRecognizer';

interface GestureSurfaceProps {
  onGesture: (gesture: Gesture) => void;
  children: ReactNode;
}

/** Recognizes swipes and long presses anywhere. Such a touch never also presses a button. */
export function GestureSurface({ onGesture, children }: GestureSurfaceProps) {
  const [{ recognizer, gestures, isPressVetoed }] = useState(createGestureRecognizer);
  const handleGesture = useEffectEvent(onGesture);
  useEffect(() => {
    const subscription = gestures.subscribe((gesture) => handleGesture(gesture));
    return () => subscription.unsubscribe();
  }, [gestures]);
  return (
    <GestureDetector gesture={recognizer}>
      <View collapsable={false} style={layout.fill}>
        <PressVetoContext value={isPressVetoed}>{children}</PressVetoContext>
      </View>
    </GestureDetector>
  );
}
