import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, RADIUS, SPACE, TARGET_SIZE, useColors, type ColorName } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', border: 'outline', content: 'text' },
  danger: { fill: 'surface', border: 'danger', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  /** Overrides `label` as the accessible name. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  accessibleName,
  style,
}: ButtonProps) {
  const colors = useColors();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      disabled={disabled}
      blocksRepeatTap
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {icon && <Icon name={icon} color={content} size={20} />}
      <Text variant="button" color={content} style={[layout.shrink, layout.centerText]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET_SIZE + SPACE.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
});
