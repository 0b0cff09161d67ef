import { sortBy } from 'es-toolkit';
import type { SheetGame } from './types';

function isNewestFirst(games: readonly SheetGame[]): boolean {
  const dates = games.flatMap((game) => game.date ?? []);
  return (
    dates[0] !== dates.at(-1) && dates.every((date, index) => date <= (dates[index - 1] ?? date))
  );
}

/** Sorts by date. Games of one day keep the sheet's order, and an undated game follows its neighbour. */
export function sortIntoPlayingOrder(games: readonly SheetGame[]): SheetGame[] {
  let previousDate = '';
  const entries = (isNewestFirst(games) ? [...games].reverse() : games).map((game) => {
    previousDate = game.date ?? previousDate;
    return { game, date: previousDate };
  });
  return sortBy(entries, ['date']).map(({ game }) => game);
}
