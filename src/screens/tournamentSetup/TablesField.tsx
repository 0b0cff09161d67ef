import { xor } from 'es-toolkit';
import { View } from 'react-native';
import { listActiveTables, type League } from '../../domain/league';
import { Chip } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { layout } from '../../ui/theme';

interface TablesFieldProps {
  league: League;
  value: readonly string[];
  onChange: (tableIds: string[]) => void;
}

export function TablesField({ league, value, onChange }: TablesFieldProps) {
  const tables = listActiveTables(league);
  if (tables.length === 0) return null;
  return (
    <Section title="Tables" note="Each match opens on the first of these that is free.">
      <View style={layout.wrap}>
        {tables.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={value.includes(id)}
            onPress={() => onChange(xor(value, [id]))}
          />
        ))}
      </View>
    </Section>
  );
}
