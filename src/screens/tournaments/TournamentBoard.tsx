import { StyleSheet, View } from 'react-native';
import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import { describeRules } from '../../domain/game/describe';
import { describeTournament, getEntrantName } from '../../domain/tournament/describe';
import { Board } from '../../ui/Board';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { layout, SPACE } from '../../ui/theme';

export function TournamentBoard({
  view: { league, tournament, bracket },
}: {
  view: TournamentView;
}) {
  return (
    <Board>
      {bracket.championIndex !== null && (
        <View style={styles.champion}>
          <Icon name="trophy" color="accent" size={88} />
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            color="accent"
            maxFontSizeMultiplier={1.2}
            style={[layout.centerText, styles.championName]}
          >
            Champion: {getEntrantName(league.players, tournament, bracket.championIndex)}
          </Text>
        </View>
      )}
      <View>
        <Text variant="heading" color="onBoard" style={layout.centerText}>
          {tournament.name}
        </Text>
        <Text variant="caption" color="onBoardMuted" style={layout.centerText}>
          {describeTournament(tournament)}
          {'\n'}
          {describeRules(tournament.rules)}
        </Text>
      </View>
    </Board>
  );
}

const styles = StyleSheet.create({
  champion: { alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.md },
  championName: { maxWidth: 420, fontSize: 38 },
});
