import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, layout, RADIUS, TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, because the platform control alone is under the minimum target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={[layout.row, styles.row]}
    >
      <View style={layout.fill}>
        <Text variant="strong">{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check" color="selected" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { minHeight: TARGET_SIZE },
  track: {
    width: 54,
    padding: 3,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.selected,
    backgroundColor: colors.selected,
  },
  thumb: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS / 2,
    backgroundColor: colors.outline,
  },
  thumbOn: { backgroundColor: colors.onSelected },
}));
