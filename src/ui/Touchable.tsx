import { createContext, use, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** Lets an enclosing gesture detector veto the press of a touch that it has already handled. */
export const PressVetoContext = createContext<() => boolean>(() => false);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  children?: ReactNode;
  onPress: (event: GestureResponderEvent) => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ onPress, isSelected, disabled, style, ...props }: TouchableProps) {
  const isPressVetoed = use(PressVetoContext);
  return (
    <Pressable
      role="button"
      // VoiceOver and TalkBack call this state "selected"; ARIA calls it "pressed" on a button.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      disabled={disabled}
      onPress={(event) => {
        if (!isPressVetoed()) onPress(event);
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
