import { chunk, difference, meanBy, orderBy, shuffle, sumBy, zip } from 'es-toolkit';
import type { League } from '../league';
import type { RatingLookup } from '../rating/RatingModel';
import type { TeamSize } from '../stats/gameFilter';
import { rankPlayers, type PlayerSort } from '../stats/standings';

export const PAIRING_LABELS = { balanced: 'Balanced', random: 'Random', manual: 'By hand' };

export type Pairing = keyof typeof PAIRING_LABELS;

type Entrants = readonly (readonly string[])[];

export interface TournamentDraft {
  /** In the order in which they were picked. */
  readonly playerIds: readonly string[];
  readonly teamSize: TeamSize;
  readonly pairing: Pairing;
  readonly sort: PlayerSort;
  /** In seed order. */
  readonly entrants: Entrants;
  /** What the user has changed by hand. An adjusted order implies that the pairs are kept too. */
  readonly adjustment: 'none' | 'pairs' | 'order';
}

export function createTournamentDraft(sort: PlayerSort): TournamentDraft {
  return {
    playerIds: [],
    teamSize: 2,
    pairing: 'balanced',
    sort,
    entrants: [],
    adjustment: 'none',
  };
}

export interface SeedingContext {
  readonly league: League;
  readonly model: RatingLookup;
}

/** With an odd number of players for doubles, the last one picked is left out. */
function formEntrants(
  { playerIds, teamSize, pairing }: TournamentDraft,
  model: RatingLookup,
): Entrants {
  const pairedIds = playerIds.slice(0, playerIds.length - (playerIds.length % teamSize));
  if (teamSize === 1 || pairing === 'manual') return chunk(pairedIds, teamSize);
  if (pairing === 'random') return chunk(shuffle(pairedIds), teamSize);

  const strongestFirst = pairedIds.sort(
    (first, second) => model.getRating(second).value - model.getRating(first).value,
  );
  const halfCount = strongestFirst.length / 2;
  return zip(strongestFirst.slice(0, halfCount), strongestFirst.slice(halfCount).reverse());
}

/** Orders by the fewest provisional players, then the mean figure, then the best-ranked member. */
export function seedEntrants(
  draft: TournamentDraft,
  { league, model }: SeedingContext,
): TournamentDraft {
  const players = draft.playerIds.flatMap((id) => league.players.get(id) ?? []);
  const standings = rankPlayers(players, league.games, model, draft.sort);
  const ranked = draft.entrants.map((playerIds) => {
    const members = standings.filter(({ player }) => playerIds.includes(player.id));
    return {
      playerIds,
      provisionalCount: sumBy(members, ({ isProvisional }) => Number(isProvisional)),
      meanValue: draft.sort === 'name' ? 0 : meanBy(members, ({ value }) => value ?? 0),
      bestRank: standings.findIndex(({ player }) => playerIds.includes(player.id)),
    };
  });
  const seeded = orderBy(
    ranked,
    ['provisionalCount', 'meanValue', 'bestRank'],
    ['asc', 'desc', 'asc'],
  );
  return {
    ...draft,
    entrants: seeded.map(({ playerIds }) => playerIds),
    adjustment: draft.adjustment === 'order' ? 'pairs' : draft.adjustment,
  };
}

export function rebuildEntrants(draft: TournamentDraft, context: SeedingContext): TournamentDraft {
  return seedEntrants(
    { ...draft, entrants: formEntrants(draft, context.model), adjustment: 'none' },
    context,
  );
}

/** Keeps whatever the user has adjusted by hand, and pairs only the players who are left over. */
export function changePlayers(
  draft: TournamentDraft,
  playerIds: readonly string[],
  context: SeedingContext,
): TournamentDraft {
  if (draft.adjustment === 'none') return rebuildEntrants({ ...draft, playerIds }, context);
  const kept = draft.entrants.filter((entrant) => entrant.every((id) => playerIds.includes(id)));
  const added = formEntrants(
    { ...draft, playerIds: difference(playerIds, kept.flat()) },
    context.model,
  );
  const changed = { ...draft, playerIds, entrants: [...kept, ...added] };
  return draft.adjustment === 'order' ? changed : seedEntrants(changed, context);
}

export function findUnpairedPlayerId({ playerIds, entrants }: TournamentDraft): string | undefined {
  return difference(playerIds, entrants.flat())[0];
}

/** Either player may be the unpaired one. New pairs are seeded again, unless the order is manual. */
export function swapPlayers(
  draft: TournamentDraft,
  firstId: string,
  secondId: string,
  context: SeedingContext,
): TournamentDraft {
  const replacements = new Map([
    [firstId, secondId],
    [secondId, firstId],
  ]);
  const swapIds = (playerIds: readonly string[]) =>
    playerIds.map((id) => replacements.get(id) ?? id);
  const swapped = {
    ...draft,
    playerIds: swapIds(draft.playerIds),
    entrants: draft.entrants.map(swapIds),
  };
  return draft.adjustment === 'order' || draft.teamSize === 1
    ? { ...swapped, adjustment: 'order' }
    : seedEntrants({ ...swapped, adjustment: 'pairs' }, context);
}

export function moveEntrantUp(draft: TournamentDraft, index: number): TournamentDraft {
  const entrants = [...draft.entrants];
  entrants.splice(index - 1, 0, ...entrants.splice(index, 1));
  return { ...draft, entrants, adjustment: 'order' };
}
