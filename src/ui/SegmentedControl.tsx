import { View } from 'react-native';
import type { ChoiceProps } from './ChipGroup';
import { Text } from './Text';
import { createStyles, RADIUS, TARGET_SIZE } from './theme';
import { Touchable } from './Touchable';

/** Fits every option on one line, so that none is hidden behind a scroll. */
export function SegmentedControl<Value extends string | null>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.control}>
      {options.map((option, index) => (
        <Touchable
          key={String(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, index > 0 && styles.divided, option === value && styles.selected]}
        >
          <Text
            variant="button"
            color={option === value ? 'onSelected' : 'text'}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {getOptionLabel(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  segment: { flex: 1, minHeight: TARGET_SIZE, justifyContent: 'center' },
  divided: { borderLeftWidth: 1, borderColor: colors.divider },
  selected: { backgroundColor: colors.selected },
  label: { fontSize: 15, letterSpacing: 0, textAlign: 'center' },
}));
