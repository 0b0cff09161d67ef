import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../domain/format';
import { describeThrow, formatScore, type PlayerNames } from '../../domain/game/describe';
import { getScoringTeam } from '../../domain/game/scoring';
import type { TimelineEntry } from '../../domain/game/timeline';
import type { Action } from '../../domain/game/types';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

interface TimelineRowProps {
  entry: TimelineEntry;
  players: PlayerNames;
  onSelect: (action: Action) => void;
}

export const TimelineRow = memo(function TimelineRow({
  entry: { action, throwNumber, score },
  players,
  onSelect,
}: TimelineRowProps) {
  const description = describeThrow(players, action);
  const scoringTeam = getScoringTeam(action);
  return (
    <ListRow
      title={description}
      subtitle={formatTime(action.createdAt)}
      accessibleName={`Throw ${throwNumber}: ${description}`}
      leading={
        <Text variant="caption" color="textMuted" style={styles.throwNumber}>
          {throwNumber}
        </Text>
      }
      trailing={
        scoringTeam && (
          <Text variant="figure" color={`team${scoringTeam}Text`}>
            {formatScore(score)}
          </Text>
        )
      }
      onPress={() => onSelect(action)}
    />
  );
});

const styles = StyleSheet.create({ throwNumber: { minWidth: 24 } });
