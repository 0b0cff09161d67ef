import { maxBy } from 'es-toolkit';
import { formatCount } from '../format';
import { formatScore, joinPlayerNames, type PlayerNames } from '../game/describe';
import { getThrowPoints } from '../game/rules';
import { getPlayerTally, getScoringTeam } from '../game/scoring';
import { getOpposingTeam, listPlayerIds } from '../game/teams';
import type { TimelineEntry } from '../game/timeline';
import type { Game } from '../game/types';
import { listStreaks } from './form';
import { getCatchCount } from './rates';

const MIN_COMEBACK_DEFICIT = 2;
const MIN_RUN_POINTS = 2;

interface Highlight {
  readonly title: string;
  readonly description: string;
}

/** Every item that shares the highest value. */
export function selectLeaders<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[] {
  const values = items.map(getValue);
  const highest = values.reduce((max, value) => Math.max(max, value), -Infinity);
  return items.filter((_, index) => values[index] === highest);
}

function findComeback({ winner }: Game, timeline: readonly TimelineEntry[]): Highlight | undefined {
  if (!winner) return undefined;
  const getDeficit = ({ score }: TimelineEntry) => score[getOpposingTeam(winner)] - score[winner];
  const worst = maxBy(timeline, getDeficit);
  if (!worst || getDeficit(worst) < MIN_COMEBACK_DEFICIT) return undefined;
  return {
    title: 'Comeback',
    description: `Team ${winner} won from ${formatScore(worst.score, winner)} down`,
  };
}

function findLongestRun(
  { rules }: Game,
  timeline: readonly TimelineEntry[],
): Highlight | undefined {
  const teamByPoint = timeline.flatMap(({ action }) =>
    Array.from({ length: getThrowPoints(rules, action.type) }, () => getScoringTeam(action)),
  );
  const run = maxBy(listStreaks(teamByPoint), ({ length }) => length);
  if (!run?.value || run.length < MIN_RUN_POINTS) return undefined;
  return { title: 'Longest run', description: `Team ${run.value} scored ${run.length} in a row` };
}

/** Most points, then most catches. */
function findBestPerformer(game: Game, players: PlayerNames): Highlight | undefined {
  const performances = listPlayerIds(game.lineup).map((id) => {
    const tally = getPlayerTally(game, id);
    return { id, points: tally.points, catches: getCatchCount(tally) };
  });
  const leaders = selectLeaders(
    selectLeaders(performances, ({ points }) => points),
    ({ catches }) => catches,
  );
  const [best] = leaders;
  if (!best || best.points === 0) return undefined;
  const catches = best.catches > 0 ? ` and ${formatCount(best.catches, 'catch', 'catches')}` : '';
  const names = joinPlayerNames(
    players,
    leaders.map(({ id }) => id),
  );
  return {
    title: 'Best performer',
    description: `${names}, with ${formatCount(best.points, 'point')}${catches}`,
  };
}

export function listHighlights(
  game: Game,
  timeline: readonly TimelineEntry[],
  players: PlayerNames,
): Highlight[] {
  return [
    findComeback(game, timeline),
    findLongestRun(game, timeline),
    findBestPerformer(game, players),
  ].filter((highlight) => highlight !== undefined);
}
