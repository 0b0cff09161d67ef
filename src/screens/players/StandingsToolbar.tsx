import { useState } from 'react';
import { View } from 'react-native';
import { RATING_EXPLANATION } from '../../domain/rating/RatingModel';
import { describeFilter, isFilterActive } from '../../domain/stats/gameFilter';
import { getSortLabel, PLAYER_SORTS, type Standing } from '../../domain/stats/standings';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { useStackNavigation } from '../routes';
import { FilterSheet } from './FilterSheet';
import { ShareStandingsSheet } from './ShareStandingsSheet';
import type { StandingsOptions } from './standingsOptions';

interface StandingsToolbarProps {
  standings: readonly Standing[];
  options: StandingsOptions;
  onChange: (fields: Partial<StandingsOptions>) => void;
}

export function StandingsToolbar({ standings, options, onChange }: StandingsToolbarProps) {
  const navigation = useStackNavigation();
  const [openSheet, setOpenSheet] = useState<'filter' | 'share'>();
  const closeSheet = () => setOpenSheet(undefined);
  return (
    <>
      <SegmentedControl
        label="Sort by"
        options={PLAYER_SORTS}
        value={options.sort}
        getOptionLabel={getSortLabel}
        onChange={(sort) => onChange({ sort })}
      />
      <View style={layout.columns}>
        <View style={[layout.wrap, layout.fill]}>
          <Chip
            label="Seed view"
            isSelected={options.isSeedView}
            onPress={() => onChange({ isSeedView: !options.isSeedView })}
          />
          <Chip
            label={isFilterActive(options) ? describeFilter(options) : 'Filter'}
            icon="expand"
            isSelected={isFilterActive(options)}
            onPress={() => setOpenSheet('filter')}
          />
        </View>
        <IconButton
          icon="share"
          label="Share standings"
          color="text"
          disabled={standings.length === 0}
          onPress={() => setOpenSheet('share')}
        />
      </View>
      {options.sort === 'skillRating' && (
        <Text variant="caption" color="textMuted">
          {RATING_EXPLANATION}
        </Text>
      )}
      {options.isSeedView && (
        <Button
          label="New tournament"
          icon="trophy"
          onPress={() => navigation.navigate('TournamentSetup', { sort: options.sort })}
        />
      )}
      {openSheet === 'filter' && (
        <FilterSheet options={options} onChange={onChange} onClose={closeSheet} />
      )}
      {openSheet === 'share' && (
        <ShareStandingsSheet standings={standings} options={options} onClose={closeSheet} />
      )}
    </>
  );
}
