import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStyles, layout } from './theme';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const styles = useStyles();
  const subject = label.toLowerCase();

  function changeValue(newValue: number) {
    onChange(newValue);
    AccessibilityInfo.announceForAccessibility(String(newValue));
  }

  return (
    <View style={layout.row}>
      <Text variant="strong" style={layout.fill}>
        {label}
      </Text>
      <IconButton
        icon="subtract"
        label={`Decrease ${subject}`}
        color="text"
        disabled={value <= min}
        onPress={() => changeValue(value - 1)}
        style={styles.button}
      />
      <Text
        role="status"

        aria-label={`${label} ${value}`}
        variant="figure"
        style={styles.value}
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${subject}`}
        color="text"
        disabled={value >= max}
        onPress={() => changeValue(value + 1)}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  button: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
  value: { minWidth: 36, textAlign: 'center' },
}));
