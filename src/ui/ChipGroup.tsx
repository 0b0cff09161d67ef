import { View } from 'react-native';
import { Chip } from './Chip';
import { layout } from './theme';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | undefined;
  getOptionLabel: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <View role="group" aria-label={label} style={layout.wrap}>
      {options.map((option) => (
        <Chip
          key={String(option)}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}
