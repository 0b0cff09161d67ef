import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { layout, RADIUS, SPACE, TARGET_SIZE, TONES, useColors, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Overrides `label` as the accessible name. */
  accessibleName?: string;
  onPress: () => void;
  isSelected?: boolean;
  selectedColor?: Tone;
  icon?: IconName;
}

export function Chip({
  label,
  accessibleName = label,
  onPress,
  isSelected,
  selectedColor = 'selected',
  icon,
}: ChipProps) {
  const colors = useColors();
  const tone = isSelected ? selectedColor : 'surface';
  const contentColor = TONES[tone];
  const backgroundColor = colors[tone];
  const borderColor = colors[isSelected ? selectedColor : 'outline'];
  return (
    <Touchable
      aria-label={accessibleName}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor, borderColor }]}
    >
      {icon && <Icon name={icon} color={contentColor} size={18} />}
      <Text variant="captionStrong" color={contentColor} style={layout.shrink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TARGET_SIZE,
    minWidth: TARGET_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
});
