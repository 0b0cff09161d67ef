import { useState } from 'react';
import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import {
  enterMatchResult,
  forfeitMatch,
  revokeForfeit,
} from '../../db/tournaments/tournamentWrites';
import { describeRules, formatScore } from '../../domain/game/describe';
import { mapTeams, TEAMS } from '../../domain/game/teams';
import type { Score } from '../../domain/game/types';
import { isPossibleFinalScore } from '../../domain/game/winning';
import type { Match } from '../../domain/tournament/bracketTypes';
import { getEntrantName } from '../../domain/tournament/describe';
import { ActionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlay/Sheet';
import { Section } from '../../ui/Section';
import { ScoreSheet } from '../result/ScoreSheet';
import { useStore } from '../shared/appContext';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';

interface MatchSheetProps {
  view: TournamentView;
  /** A playable match, or one that was forfeited. */
  match: Match;
  onPlay: (match: Match) => void;
  onClose: () => void;
}

export function MatchSheet({
  view: { league, tournament },
  match,
  onPlay,
  onClose,
}: MatchSheetProps) {
  const store = useStore();
  const runTask = useRunTask();
  const confirmRevoke = useConfirmWarnings({ title: 'Undo the forfeit?', confirmLabel: 'Undo it' });
  const confirmScore = useConfirmWarnings({
    title: 'Is that score right?',
    confirmLabel: 'Save anyway',
  });
  const [isEnteringResult, setIsEnteringResult] = useState(false);
  const reference = { tournamentId: tournament.id, matchId: match.id };
  const teamNames = mapTeams((team) =>
    getEntrantName(league.players, tournament, match.entrantIndexes[team]),
  );
  const runAndClose = (write: () => Promise<unknown>) => runTask(() => write().then(onClose));

  async function saveResult(score: Score) {
    const warning = `${formatScore(score)} does not fit the rules: ${describeRules(tournament.rules)}.`;
    if (!isPossibleFinalScore(score, tournament.rules) && !(await confirmScore([warning])))
      return false;
    await enterMatchResult(store, reference, score);
    return true;
  }

  if (isEnteringResult)
    return (
      <ScoreSheet
        title="Enter result"
        teamNames={teamNames}
        onSave={saveResult}
        onClose={onClose}
      />
    );
  return (
    <Sheet title={match.roundTitle} onClose={onClose}>
      <Section title={`${teamNames.A} vs ${teamNames.B}`} />
      {match.status === 'decided' ? (
        <ActionRow
          icon="undo"
          title="Undo the forfeit"
          subtitle="The match can be played again"
          onPress={() => runAndClose(() => revokeForfeit(store, reference, confirmRevoke))}
        />
      ) : (
        <>
          <ActionRow icon="die" title="Play now" onPress={() => onPlay(match)} />
          <ActionRow
            icon="edit"
            title="Enter result"
            subtitle="For a match played at another table"
            onPress={() => setIsEnteringResult(true)}
          />
          {TEAMS.map((team) => (
            <ActionRow
              key={team}
              icon="flag"
              title={`Forfeit by ${teamNames[team]}`}
              subtitle="Counts in nobody’s stats"
              onPress={() => runAndClose(() => forfeitMatch(store, reference, team))}
            />
          ))}
        </>
      )}
    </Sheet>
  );
}
