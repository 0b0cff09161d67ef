import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../../ui/Text';
import {
  LARGE_TARGET_SIZE,
  layout,
  RADIUS,
  SPACE,
  TONES,
  useColors,
  type Tone,
} from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface PadButtonProps {
  label: string;
  /** Overrides `label` where the label abbreviates a name. */
  accessibleName?: string;
  tone: Tone;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Button, it accepts taps in quick succession. */
export function PadButton({ label, accessibleName = label, tone, onPress, style }: PadButtonProps) {
  const backgroundColor = useColors()[tone];
  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Text variant="button" color={TONES[tone]} numberOfLines={2} style={layout.centerText}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: LARGE_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS,
  },
});
