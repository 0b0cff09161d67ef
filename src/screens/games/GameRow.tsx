import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  describeGameDate,
  formatScore,
  joinPlayerNames,
  STATUS_LABELS,
} from '../../domain/game/describe';
import { mapTeams } from '../../domain/game/teams';
import type { Game } from '../../domain/game/types';
import { getTableLabel, type League } from '../../domain/league';
import { RowFrame } from '../../ui/ListRow';
import { NumberPlate } from '../../ui/NumberPlate';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { getGameRoute, useStackNavigation } from '../routes';
import { StatusBadge } from './StatusBadge';

interface GameRowProps extends Pick<League, 'players' | 'tables'> {
  game: Game;
}

export const GameRow = memo(function GameRow({ game, players, tables }: GameRowProps) {
  const navigation = useStackNavigation();
  const names = mapTeams((team) => joinPlayerNames(players, game.lineup[team]));
  const score = formatScore(game.score);
  const details = `${describeGameDate(game)} · ${getTableLabel(tables, game.tableId)}`;
  return (
    <RowFrame
      accessibleName={`${names.A} vs ${names.B}, ${score}, ${STATUS_LABELS[game.status]}, ${details}`}
      onPress={() => navigation.navigate(getGameRoute(game), { gameId: game.id })}
    >
      <View style={styles.summary}>
        <Text variant="strong" color={game.winner === 'B' ? 'textMuted' : 'teamAText'}>
          {names.A}
        </Text>
        <Text variant="strong" color={game.winner === 'A' ? 'textMuted' : 'teamBText'}>
          <Text variant="caption" color="textMuted">
            vs{' '}
          </Text>
          {names.B}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <View style={styles.result}>
        <NumberPlate value={score} fontSize={28} />
        <StatusBadge status={game.status} />
      </View>
    </RowFrame>
  );
});

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2, paddingVertical: SPACE.xs },
  result: { alignItems: 'flex-end', gap: SPACE.xs },
});
