import { StyleSheet, View } from 'react-native';
import { joinPlayerNames, type PlayerNames } from '../../domain/game/describe';
import { TEAMS } from '../../domain/game/teams';
import type { Game } from '../../domain/game/types';
import { Badge } from '../../ui/Badge';
import { NumberPlate } from '../../ui/NumberPlate';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

export function Scoreboard({ game, players }: { game: Game; players: PlayerNames }) {
  return TEAMS.map((team) => (
    <View key={team} style={layout.row}>
      <View style={styles.team}>
        <View style={layout.wrap}>
          <Badge label={`Team ${team}`} tone={`team${team}`} />
          {game.winner === team && <Badge label="Winner" tone="accent" />}
        </View>
        <Text variant="heading" color="onBoard" maxFontSizeMultiplier={1}>
          {joinPlayerNames(players, game.lineup[team])}
        </Text>
      </View>
      <View accessible role="img" aria-label={`Team ${team} scored ${game.score[team]}`}>
        <NumberPlate value={game.score[team]} fontSize={52} isHighlighted={game.winner === team} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({ team: { flex: 1, gap: 2 } });
