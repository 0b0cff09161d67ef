import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RADIUS, TARGET_SIZE, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'onBoard',
  disabled,
  style,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, style]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
  },
});
