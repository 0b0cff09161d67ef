import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from './Chip';
import { layout, SPACE } from './theme';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** Scrolls horizontally, to the edges of a padded parent, instead of wrapping. */
  isSingleLine?: boolean;
}

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  isSingleLine,
}: ChipGroupProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={String(option)}
      label={getOptionLabel(option)}
      isSelected={option === value}
      onPress={() => onChange(option)}
    />
  ));
  return (
    <View role="group" aria-label={label} style={isSingleLine ? styles.fullBleed : layout.wrap}>
      {isSingleLine ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.line}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fullBleed: { marginHorizontal: -SPACE.lg },
  line: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
