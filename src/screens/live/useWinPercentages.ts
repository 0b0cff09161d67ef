import { from } from 'rxjs';
import type { Store } from '../../db/store';
import type { Game, Score } from '../../domain/game/types';
import { getWinChance, splitIntoPercentages } from '../../domain/rating/winChance';
import { useQuery } from '../shared/useQuery';

/** No throw changes a rating, so observing them would only make a throw's cost grow with the league. */
function loadRatingsOnce(store: Store) {
  return from(store.ratingCache.loadRatings());
}

/** Undefined while ratings load, and during a redemption, whose length no rule defines. */
export function useWinPercentages({ lineup, rules, score, keepPlaying }: Game): Score | undefined {
  const model = useQuery(loadRatingsOnce)?.model;
  if (!model || keepPlaying) return undefined;
  return splitIntoPercentages(getWinChance(model.getAdvantage(lineup), rules, score));
}
