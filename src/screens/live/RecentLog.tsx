import { chunk } from 'es-toolkit';
import { View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { abbreviateNames, describeThrow } from '../../domain/game/describe';
import { getScoringTeam } from '../../domain/game/scoring';
import type { Action } from '../../domain/game/types';
import { Text } from '../../ui/Text';
import { createStyles, layout, RADIUS, SPACE, TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

// Two columns fit ten full-size targets without scrolling.
const ROWS_PER_COLUMN = 5;

interface RecentLogProps {
  view: GameView;
  onSelect: (action: Action) => void;
}

export function RecentLog({ view: { game, players, actions }, onSelect }: RecentLogProps) {
  const styles = useStyles();
  const shortNames = abbreviateNames(players);
  const rows = actions.map((action, index) => {
    const throwNumber = game.tally.logLength - index;
    const description = describeThrow(players, action);
    return (
      <Touchable
        key={action.id}
        aria-label={`Throw ${throwNumber}: ${description}`}
        accessibilityHint="Corrects this throw"
        onPress={() => onSelect(action)}
        style={[layout.row, styles.row]}
      >
        <Text variant="caption" color="onBoardMuted">
          {throwNumber}
        </Text>
        <Text
          variant="captionStrong"
          color={getScoringTeam(action) ? 'accent' : 'onBoard'}
          numberOfLines={2}
          style={layout.fill}
        >
          {describeThrow(shortNames, action)}
        </Text>
      </Touchable>
    );
  });
  return (
    <View role="group" aria-label="Last throws" style={styles.log}>
      {rows.length === 0 && (
        <Text color="onBoardMuted" style={[layout.fill, layout.padded, layout.centerText]}>
          No throws yet
        </Text>
      )}
      {chunk(rows, ROWS_PER_COLUMN).map((column, index) => (
        <View key={index} style={layout.fill}>
          {column}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  log: {
    flexDirection: 'row',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.board,
  },
  row: {
    height: TARGET_SIZE,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.boardRaised,
  },
}));
