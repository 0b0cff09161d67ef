import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { listActivePlayers, type League } from '../../domain/league';
import {
  getSortLabel,
  PLAYER_SORTS,
  rankPlayers,
  type PlayerSort,
} from '../../domain/stats/standings';
import { Chip } from '../../ui/Chip';
import { ChipGroup } from '../../ui/ChipGroup';
import { List } from '../../ui/List';
import { layout } from '../../ui/theme';
import { StandingRow } from './StandingRow';

export function StandingsList({ league }: { league: League }) {
  const [sort, setSort] = useState<PlayerSort>('rankScore');
  const [isSeedView, setIsSeedView] = useState(false);
  const standings = useMemo(
    () => rankPlayers(listActivePlayers(league), league.games, sort),
    [league, sort],
  );
  const toolbar = (
    <View style={layout.toolbar}>
      <ChipGroup
        label="Sort by"
        isSingleLine
        options={PLAYER_SORTS}
        value={sort}
        getOptionLabel={getSortLabel}
        onChange={setSort}
      />
      <Chip label="Seed view" isSelected={isSeedView} onPress={() => setIsSeedView(!isSeedView)} />
    </View>
  );
  return (
    <List
      data={standings}
      ListHeaderComponent={toolbar}
      keyExtractor={({ player }) => player.id}
      renderItem={({ item, index }) => (
        <StandingRow standing={item} sort={sort} seed={isSeedView ? index + 1 : undefined} />
      )}
    />
  );
}
