import type { Tournament, TournamentFormat } from './types';

const MIN_ENTRANT_COUNT = 2;

export const FORMATS: Record<
  TournamentFormat,
  { label: string; description: string; maxEntrantCount: number }
> = {
  singleElimination: {
    label: 'Single elimination',
    description: 'One loss and you are out. Byes go to the top seeds.',
    maxEntrantCount: 32,
  },
  doubleElimination: {
    label: 'Double elimination',
    description: 'Two losses and you are out. Byes go to the top seeds.',
    maxEntrantCount: 32,
  },
  roundRobin: {
    label: 'Round robin',
    description:
      'Everyone plays everyone. Ties break on head-to-head, then point difference, then seed.',
    maxEntrantCount: 16,
  },
};

/** Returns the user-facing reason why the entrants cannot play this format. */
export function getTournamentError({
  format,
  entrants,
}: Pick<Tournament, 'format' | 'entrants'>): string | undefined {
  const { label, maxEntrantCount } = FORMATS[format];
  if (entrants.length < MIN_ENTRANT_COUNT)
    return `A tournament needs at least ${MIN_ENTRANT_COUNT} teams`;
  if (entrants.length > maxEntrantCount)
    return `${label} takes up to ${maxEntrantCount} teams, not ${entrants.length}`;
  const playerIds = entrants.flat();
  return new Set(playerIds).size < playerIds.length
    ? 'A player can be on only one team'
    : undefined;
}
