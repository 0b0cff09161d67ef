import { useState } from 'react';
import { View } from 'react-native';
import type { League, Player } from '../../domain/league';
import { compareNames, filterByName } from '../../domain/names';
import { ActionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlay/Sheet';
import { PagedRows } from '../../ui/PagedRows';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';

interface PlayerSelectProps {
  label: string;
  league: League;
  value: Player | undefined;
  excludedId: string | undefined;
  onChange: (playerId: string) => void;
}

function PlayerSearch({
  league,
  excludedId,
  onChange,
}: Omit<PlayerSelectProps, 'label' | 'value'>) {
  const [query, setQuery] = useState('');
  const candidates = [...league.players.values()]
    .filter(({ id }) => id !== excludedId)
    .sort(compareNames);
  const matches = filterByName(candidates, query);
  return (
    <>
      <View style={layout.padded}>
        <TextField label="Search by name" value={query} onChangeText={setQuery} />
        {matches.length === 0 && <Text color="textMuted">No players found.</Text>}
      </View>
      <PagedRows
        items={matches}
        renderRow={({ id, name, archived }) => (
          <ActionRow
            title={name}
            subtitle={archived ? 'Archived' : undefined}
            onPress={() => onChange(id)}
          />
        )}
      />
    </>
  );
}

/** Selects one existing player, archived ones included. */
export function PlayerSelect({ label, value, onChange, ...props }: PlayerSelectProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectPlayer = (playerId: string) => {
    setIsOpen(false);
    onChange(playerId);
  };
  return (
    <>
      <ActionRow
        icon="players"
        title={value?.name ?? label}
        subtitle={value ? label : 'Tap to choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <PlayerSearch {...props} onChange={selectPlayer} />
        </Sheet>
      )}
    </>
  );
}
