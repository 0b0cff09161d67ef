import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import type { League } from '../../domain/league';
import { filterByName } from '../../domain/names';
import type { RatingLookup } from '../../domain/rating/RatingModel';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { layout } from '../../ui/theme';
import { useStackNavigation } from '../routes';
import { useServices } from '../shared/appContext';
import { StandingRow } from './StandingRow';
import { DEFAULT_OPTIONS, selectStandings } from './standingsOptions';
import { StandingsToolbar } from './StandingsToolbar';

const MIN_PLAYER_COUNT_FOR_SEARCH = 13;

export function StandingsList({ league, model }: { league: League; model: RatingLookup }) {
  const { clock } = useServices();
  const navigation = useStackNavigation();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [query, setQuery] = useState('');
  const standings = useMemo(
    () => selectStandings(league, model, options, clock.getTime()),
    [league, model, options, clock],
  );
  const openPlayer = useCallback(
    (playerId: string) => navigation.navigate('PlayerDetail', { playerId }),
    [navigation],
  );
  // Seeds are assigned before the search, so a match keeps its real seed.
  const rows = filterByName(
    standings.map((standing, index) => ({ ...standing.player, standing, seed: index + 1 })),
    query,
  );

  const header = (
    <View style={layout.toolbar}>
      <StandingsToolbar
        standings={standings}
        options={options}
        onChange={(fields) => setOptions({ ...options, ...fields })}
      />
      {(league.players.size >= MIN_PLAYER_COUNT_FOR_SEARCH || query !== '') && (
        <TextField
          label="Search by name"
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
    </View>
  );
  return (
    <List
      data={rows}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Section title="No players match" note="Try another name, or change the filter." />
      }
      renderItem={({ item }) => (
        <StandingRow
          standing={item.standing}
          sort={options.sort}
          seed={options.isSeedView ? item.seed : undefined}
          onSelect={openPlayer}
        />
      )}
    />
  );
}
