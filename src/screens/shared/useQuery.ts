import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { Observable } from 'rxjs';
import type { Store } from '../../db/store';
import type { League } from '../../domain/league';
import type { RatingHistory } from '../../domain/rating/ratingHistory';
import { useStore } from './appContext';

/**
 * Returns the latest result of a query, or undefined while it loads. It subscribes only while the
 * screen is focused, so hidden screens do no work during a game. Errors go to the error boundary.
 */
export function useQuery<Result>(observe: (store: Store) => Observable<Result>): Result | undefined;
export function useQuery<Result, Argument>(
  observe: (store: Store, argument: Argument) => Observable<Result>,
  argument: Argument,
  initialResult?: Result,
): Result | undefined;
export function useQuery<Result>(
  observe: (store: Store, argument: unknown) => Observable<Result>,
  argument?: unknown,
  initialResult?: Result,
): Result | undefined {
  const store = useStore();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState(initialResult);
  useFocusEffect(
    useCallback(() => {
      const subscription = observe(store, argument).subscribe({
        next: setResult,
        error: showBoundary,
      });
      return () => subscription.unsubscribe();
    }, [observe, store, argument, showBoundary]),
  );
  return result;
}

function observeRatings(store: Store): Observable<RatingHistory> {
  return store.ratingCache.observeRatings();
}

export function useRatings(): RatingHistory | undefined {
  return useQuery(observeRatings, undefined, useStore().ratingCache.peekRatings());
}

function observeLeague(store: Store): Observable<League> {
  return store.leagueCache.observeLeague();
}

export function useLeague(): League | undefined {
  return useQuery(observeLeague, undefined, useStore().leagueCache.peekLeague());
}
