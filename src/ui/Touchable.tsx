import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useRepeatTapControls } from './overlay/RepeatTapBlocker';

/** Lets an enclosing gesture detector veto the press of a touch that it has already handled. */
export const PressVetoContext = createContext<() => boolean>(() => false);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  children?: ReactNode;
  onPress: () => void;
  /** For a control whose press may replace it with another. */
  blocksRepeatTap?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  onPress,
  blocksRepeatTap,
  isSelected,
  disabled,
  style,
  ...props
}: TouchableProps) {
  const isPressVetoed = use(PressVetoContext);
  const { recordTap, blockRepeatTap } = useRepeatTapControls();
  return (
    <Pressable
      role="button"
      // VoiceOver and TalkBack call this state "selected"; ARIA calls it "pressed" on a button.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      disabled={disabled}
      onPress={(event) => {
        if (isPressVetoed()) return;
        recordTap(event.nativeEvent);
        if (blocksRepeatTap) blockRepeatTap();
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
