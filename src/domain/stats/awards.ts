import { maxBy } from 'es-toolkit';
import { formatInteger } from '../format';
import { describeGameDate, formatScore, joinPlayerNames } from '../game/describe';
import type { Game } from '../game/types';
import type { League } from '../league';
import { TOTAL_FIGURES, type Figure } from './figures';
import { getLongestWinStreak, listPlayerOutcomes } from './form';
import { selectLeaders } from './highlights';
import { getPlayerStats, type PlayerStats } from './playerStats';

export const MIN_LEAGUE_GAMES = 5;

export interface Award {
  readonly title: string;
  readonly holder: string;
  readonly value: string;
  readonly detail: string;
  /** Set for a record that one game holds. */
  readonly gameId?: string;
}

interface AwardRule extends Pick<Figure, 'label' | 'formatValue'> {
  readonly title: string;
  readonly getValue: (stats: PlayerStats, winStreak: number) => number | null;
  readonly minSampleSize: number;
  readonly sampleUnit: string;
  readonly getSampleSize: (stats: PlayerStats) => number;
}

const GAMES_SAMPLE = {
  minSampleSize: 5,
  sampleUnit: 'games',
  getSampleSize: (stats: PlayerStats) => stats.games,
};

const AWARD_RULES: readonly AwardRule[] = [
  {
    title: 'Top scorer',
    ...TOTAL_FIGURES.pointsPerGame,
    ...GAMES_SAMPLE,
    getSampleSize: (stats) => stats.pointGames,
  },
  {
    title: 'Sharpshooter',
    ...TOTAL_FIGURES.validRate,
    minSampleSize: 100,
    sampleUnit: 'throws',
    getSampleSize: (stats) => stats.overallTally.throws,
  },
  {
    title: 'Safest hands',
    ...TOTAL_FIGURES.catchRate,
    minSampleSize: 50,
    sampleUnit: 'chances',
    getSampleSize: (stats) => stats.overallTally.catchChances,
  },
  {
    title: 'Hot streak',
    label: 'Wins in a row',
    getValue: (_, winStreak) => winStreak,
    formatValue: formatInteger,
    ...GAMES_SAMPLE,
  },
  { title: 'House regular', ...TOTAL_FIGURES.games, ...GAMES_SAMPLE },
];

/** Players who tie share an award. */
export function listPlayerAwards({ players, games }: League): Award[] {
  const candidates = [...players.keys()].map((id) => ({
    id,
    stats: getPlayerStats(games, id),
    winStreak: getLongestWinStreak(listPlayerOutcomes(games, id)),
  }));
  return AWARD_RULES.flatMap((rule) => {
    const entries = candidates
      .filter(({ stats }) => rule.getSampleSize(stats) >= rule.minSampleSize)
      .map(({ id, stats, winStreak }) => ({ id, value: rule.getValue(stats, winStreak) ?? 0 }));
    const leaders = selectLeaders(entries, ({ value }) => value);
    if (!leaders[0]?.value) return [];
    return {
      title: rule.title,
      holder: joinPlayerNames(
        players,
        leaders.map(({ id }) => id),
      ),
      value: rule.formatValue(leaders[0].value),
      detail: `${rule.label}, from ${rule.minSampleSize} ${rule.sampleUnit} up`,
    };
  });
}

/** The earliest game keeps a record that a later one only equals. */
export function listGameRecords({ players, games }: League): Award[] {
  const finished = games.filter((game) => game.status === 'Finished');
  if (finished.length < MIN_LEAGUE_GAMES) return [];

  function findRecord(
    title: string,
    getValue: (game: Game) => number,
    formatValue: (game: Game) => string,
  ): Award[] {
    const game = maxBy(finished, getValue);
    if (!game?.winner || getValue(game) === 0) return [];
    const holder = joinPlayerNames(players, game.lineup[game.winner]);
    return [
      { title, holder, value: formatValue(game), detail: describeGameDate(game), gameId: game.id },
    ];
  }

  return [
    ...findRecord(
      'Biggest win',
      ({ score }) => Math.abs(score.A - score.B),
      ({ score, winner }) => formatScore(score, winner ?? 'A'),
    ),
    ...findRecord(
      'Longest game, in throws',
      ({ tally }) => tally.logLength,
      ({ tally }) => String(tally.logLength),
    ),
  ];
}
