import { View } from 'react-native';
import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import { formatScore } from '../../domain/game/describe';
import { TEAMS, type Team } from '../../domain/game/teams';
import type { Match } from '../../domain/tournament/bracketTypes';
import { describePairing, getEntrantName } from '../../domain/tournament/describe';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { createStyles, layout, RADIUS, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

export const CARD_WIDTH = 156;

interface MatchCardProps {
  view: TournamentView;
  match: Match;
  onSelect?: (match: Match) => void;
}

function formatSideScore({ status, game, winner }: Match, team: Team): string {
  if (status === 'bye') return 'Bye';
  if (game) return String(game.score[team]);
  return winner && winner !== team ? 'FF' : '';
}

function describeState({ status, game }: Match): string {
  if (game) return `${status}, ${formatScore(game.score)}`;
  return status === 'decided' ? 'forfeited' : status;
}

export function MatchCard({ view: { league, tournament }, match, onSelect }: MatchCardProps) {
  const styles = useStyles();
  const { status, entrantIndexes } = match;
  if (match.byes.A && match.byes.B) return <View style={{ width: CARD_WIDTH }} />;

  const cardStyle = [
    styles.card,
    status === 'ready' && styles.readyCard,
    status === 'bye' && styles.byeCard,
  ];

  const sides = TEAMS.map((team) => {
    const entrantIndex = entrantIndexes[team];
    if (match.byes[team]) return null;
    const isWinner = match.winner === team;
    const mutedColor = isWinner ? 'onBoard' : 'textMuted';
    return (
      <View key={team} style={[styles.side, isWinner && styles.winningSide]}>
        <Text variant="caption" color={mutedColor}>
          {entrantIndex === null ? '' : entrantIndex + 1}
        </Text>
        <Text
          variant={entrantIndex === null ? 'caption' : 'captionStrong'}
          color={entrantIndex === null || match.winner ? mutedColor : 'text'}
          style={layout.fill}
        >
          {getEntrantName(league.players, tournament, entrantIndex)}
        </Text>
        <Text variant="captionStrong" color={mutedColor}>
          {formatSideScore(match, team)}
        </Text>
      </View>
    );
  });

  if (!onSelect || status === 'waiting' || status === 'bye')
    return <View style={cardStyle}>{sides}</View>;
  return (
    <Touchable
      aria-label={`${match.roundTitle}: ${describePairing(league.players, tournament, entrantIndexes)}, ${describeState(match)}`}
      onPress={() => onSelect(match)}
      style={cardStyle}
    >
      {sides}
      {status === 'playing' && <Badge label="Playing now" tone="accent" />}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    width: CARD_WIDTH,
    marginVertical: SPACE.xs,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  byeCard: { borderStyle: 'dashed', backgroundColor: colors.background },
  readyCard: { backgroundColor: colors.accentTint },
  side: { minHeight: 32, flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  winningSide: { backgroundColor: colors.boardRaised },
}));
