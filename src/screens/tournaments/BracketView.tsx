import { groupBy } from 'es-toolkit';
import { View } from 'react-native';
import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import type { Match } from '../../domain/tournament/bracketTypes';
import { LOSERS_GROUP } from '../../domain/tournament/roundTitles';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { createStyles, layout } from '../../ui/theme';
import { CARD_WIDTH, MatchCard } from './MatchCard';

const CONNECTOR_WIDTH = 10;

export const COLUMN_WIDTH = CARD_WIDTH + 2 * CONNECTOR_WIDTH;

interface BracketViewProps {
  view: TournamentView;
  onSelect?: (match: Match) => void;
}

/** The lines into a match: a fork from two matches of the previous round, or a straight line. */
function Connector({ isFork }: { isFork: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.connector}>
      {isFork && <View style={styles.fork} />}
      <View style={[styles.line, isFork && styles.forkLine]} />
    </View>
  );
}

function RoundColumns({
  matches,
  view,
  onSelect,
}: BracketViewProps & { matches: readonly Match[] }) {
  const styles = useStyles();
  const rounds = Object.entries(groupBy(matches, (match) => match.roundTitle));
  const hasConnectors = view.tournament.format !== 'roundRobin';
  return (
    <View style={[styles.rounds, !hasConnectors && styles.spaced]}>
      {rounds.map(([title, roundMatches], index) => {
        const previousCount = hasConnectors ? (rounds[index - 1]?.[1].length ?? 0) : 0;
        return (
          <View key={title}>
            <Text
              variant="label"
              color="textMuted"
              style={previousCount > 0 && styles.indentedTitle}
            >
              {title}
            </Text>
            {roundMatches.map((match) => (
              <View key={match.id} style={styles.cell}>
                {previousCount > 0 && <Connector isFork={previousCount > roundMatches.length} />}
                <MatchCard view={view} match={match} onSelect={onSelect} />
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

/** One column per round. It is as wide as it needs to be, so the caller makes it scroll. */
export function BracketView(props: BracketViewProps) {
  const { matches } = props.view.bracket;
  return (
    <View style={layout.padded}>
      <MaxFontScaleContext value={1.15}>
        <RoundColumns
          {...props}
          matches={matches.filter((match) => match.groupIndex !== LOSERS_GROUP)}
        />
        <RoundColumns
          {...props}
          matches={matches.filter((match) => match.groupIndex === LOSERS_GROUP)}
        />
      </MaxFontScaleContext>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  rounds: { flexDirection: 'row' },
  spaced: { gap: 2 * CONNECTOR_WIDTH },
  indentedTitle: { paddingLeft: 2 * CONNECTOR_WIDTH },
  cell: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  connector: { width: 2 * CONNECTOR_WIDTH, alignSelf: 'stretch', justifyContent: 'center' },
  fork: {
    position: 'absolute',
    top: '25%',
    bottom: '25%',
    width: CONNECTOR_WIDTH,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.outline,
  },
  line: { height: 1, backgroundColor: colors.outline },
  forkLine: { marginLeft: CONNECTOR_WIDTH },
}));
