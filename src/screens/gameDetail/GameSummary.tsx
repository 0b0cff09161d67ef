import { StyleSheet, View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { formatDateTime, formatDuration } from '../../domain/format';
import { describeGameDate, describeRules, STATUS_LABELS } from '../../domain/game/describe';
import { getTableLabel } from '../../domain/league';
import { Board } from '../../ui/Board';
import { Text } from '../../ui/Text';
import { layout, SPACE } from '../../ui/theme';
import { Scoreboard } from './Scoreboard';

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={layout.columns}>
      <Text variant="label" color="onBoardMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="captionStrong" color="onBoard" style={layout.fill}>
        {value}
      </Text>
    </View>
  );
}

export function GameSummary({ view: { game, players, tables } }: { view: GameView }) {
  const { startedAt, endedAt } = game;
  return (
    <Board>
      <Scoreboard game={game} players={players} />
      <View style={styles.facts}>
        <Fact label="Status" value={STATUS_LABELS[game.status]} />
        <Fact label="Table" value={getTableLabel(tables, game.tableId)} />
        <Fact label="Rules" value={describeRules(game.rules)} />
        <Fact
          label={game.rules.recording === 'resultOnly' ? 'Played' : 'Started'}
          value={describeGameDate(game)}
        />
        {startedAt !== null && endedAt !== null && (
          <Fact
            label="Ended"
            value={`${formatDateTime(endedAt)} (${formatDuration(startedAt, endedAt)})`}
          />
        )}
      </View>
    </Board>
  );
}

const styles = StyleSheet.create({ facts: { gap: SPACE.xs }, label: { minWidth: 60 } });
