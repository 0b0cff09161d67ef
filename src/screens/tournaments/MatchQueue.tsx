import { View } from 'react-native';
import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import { getTableLabel } from '../../domain/league';
import type { Match } from '../../domain/tournament/bracketTypes';
import { describePairing } from '../../domain/tournament/describe';
import { findFreeTableId } from '../../domain/tournament/participation';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { RowSection, Section } from '../../ui/Section';
import { layout } from '../../ui/theme';
import { GameRow } from '../games/GameRow';

interface MatchQueueProps {
  view: TournamentView;
  onPlay: (match: Match) => void;
  onOpenOptions: (match: Match) => void;
}

function describeNextTable({ league, tournament, bracket }: TournamentView): string | undefined {
  if (tournament.tableIds.length === 0) return undefined;
  const tableId = findFreeTableId(league, tournament, bracket);
  return tableId === null
    ? 'No table is free. A match started now gets no table.'
    : `Next free table: ${getTableLabel(league.tables, tableId)}`;
}

export function MatchQueue({ view, onPlay, onOpenOptions }: MatchQueueProps) {
  const { league, tournament, bracket } = view;
  const liveGames = bracket.matches.flatMap(({ status, game }) =>
    status === 'playing' && game ? game : [],
  );
  const readyMatches = bracket.matches.filter(({ status }) => status === 'ready');
  return (
    <>
      {liveGames.length > 0 && (
        <RowSection title="Playing now">
          {liveGames.map((game) => (
            <GameRow key={game.id} game={game} players={league.players} tables={league.tables} />
          ))}
        </RowSection>
      )}
      {readyMatches.length > 0 && (
        <Section title="Up next" note={describeNextTable(view)}>
          {readyMatches.map((match) => {
            const pairing = describePairing(league.players, tournament, match.entrantIndexes);
            return (
              <View key={match.id} style={layout.row}>
                <Button
                  label={`Play ${pairing}`}
                  variant="primary"
                  onPress={() => onPlay(match)}
                  style={layout.fill}
                />
                <IconButton
                  icon="more"
                  label={`Options for ${pairing}`}
                  color="text"
                  onPress={() => onOpenOptions(match)}
                />
              </View>
            );
          })}
        </Section>
      )}
    </>
  );
}
