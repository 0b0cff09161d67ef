import { createContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../requiredContext';
import { LARGE_TARGET_SIZE, layout } from '../theme';

const DOUBLE_TAP_TIMEOUT_MS = 350;

interface Tap {
  left: number;
  top: number;
  time: number;
}

interface RepeatTapControls {
  recordTap: (position: { pageX: number; pageY: number }) => void;
  /** Covers the position of the last tap, if it was recent enough to begin a double tap. */
  blockRepeatTap: () => void;
}

const RepeatTapContext = createContext<RepeatTapControls | null>(null);

export function useRepeatTapControls(): RepeatTapControls {
  return useRequiredContext(RepeatTapContext);
}

/**
 * Keeps the second tap of a double tap from hitting whatever the first one put under the finger,
 * such as Confirm after the winning point.
 */
export function RepeatTapBlocker({ children }: { children: ReactNode }) {
  const lastTap = useRef<Tap>(undefined);
  const [blockedTap, setBlockedTap] = useState<Tap>();
  const controls = useMemo<RepeatTapControls>(
    () => ({
      recordTap({ pageX, pageY }) {
        lastTap.current = { left: pageX, top: pageY, time: performance.now() };
      },
      blockRepeatTap() {
        const tap = lastTap.current;
        if (tap && performance.now() - tap.time < DOUBLE_TAP_TIMEOUT_MS) setBlockedTap(tap);
      },
    }),
    [],
  );
  useEffect(() => {
    if (!blockedTap) return;
    const timer = setTimeout(() => setBlockedTap(undefined), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedTap]);

  return (
    <View style={layout.fill}>
      <RepeatTapContext value={controls}>{children}</RepeatTapContext>
      {blockedTap && (
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.blocker, { left: blockedTap.left, top: blockedTap.top }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: LARGE_TARGET_SIZE,
    height: LARGE_TARGET_SIZE,
    margin: -LARGE_TARGET_SIZE / 2,
  },
});
