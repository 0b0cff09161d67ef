import { uniq } from 'es-toolkit';
import type { StageMatch } from './stage';
import type { TournamentFormat } from './types';

export const LOSERS_GROUP = 1;
export const GRAND_FINAL_GROUP = 2;

const TITLES_FROM_LAST_ROUND = ['Final', 'Semi-finals', 'Quarter-finals'];

export function getRoundTitle(
  format: TournamentFormat,
  matches: readonly StageMatch[],
  { groupIndex, roundId }: StageMatch,
): string {
  const roundIds = uniq(
    matches.filter((match) => match.groupIndex === groupIndex).map((match) => match.roundId),
  );
  const roundNumber = roundIds.indexOf(roundId) + 1;
  const roundsRemaining = roundIds.length - roundNumber;
  if (format === 'roundRobin') return `Round ${roundNumber}`;
  if (format === 'singleElimination')
    return TITLES_FROM_LAST_ROUND[roundsRemaining] ?? `Round ${roundNumber}`;
  if (groupIndex === GRAND_FINAL_GROUP) return roundNumber === 1 ? 'Grand final' : 'Decider';
  return `${groupIndex === LOSERS_GROUP ? 'Losers' : 'Winners'} ${roundsRemaining === 0 ? 'final' : `round ${roundNumber}`}`;
}
