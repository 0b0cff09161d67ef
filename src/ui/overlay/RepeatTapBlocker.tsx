import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, TARGET_SIZE } from '../theme';

const DOUBLE_TAP_TIMEOUT_MS = 350;

interface TapPosition {
  pageX: number;
  pageY: number;
}

const BlockRepeatTapContext = createContext<(tap: TapPosition) => void>(() => undefined);

export function useBlockRepeatTap() {
  return use(BlockRepeatTapContext);
}

/**
 * Briefly covers the position of a button press. Otherwise the second tap of a double tap would hit
 * whatever replaced the button, such as a throw button after Start.
 */
export function RepeatTapBlocker({ children }: { children: ReactNode }) {
  const [tap, setTap] = useState<TapPosition>();
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(undefined), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  return (
    <View style={layout.fill}>
      <BlockRepeatTapContext value={setTap}>{children}</BlockRepeatTapContext>
      {tap && (
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={[styles.blocker, { left: tap.pageX, top: tap.pageY }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    margin: -TARGET_SIZE / 2,
  },
});
