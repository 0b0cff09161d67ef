import { formatDecimal, formatPercent } from '../format';
import { HOUSE_KINDS, THROW_KINDS } from '../game/throwKinds';
import type { PlayerStats } from './playerStats';
import {
  getCatchCount,
  getCatchRate,
  getPointsPerGame,
  getRankScore,
  getValidRate,
  getWinRate,
} from './rates';

/** One statistic of a player. Player detail, Compare, the sorts and the export all use these. */
export interface Figure {
  readonly label: string;
  readonly explanation: string;
  readonly getValue: (stats: PlayerStats) => number | null;
  readonly formatValue: (value: number | null) => string;
}

export const RANK_SCORE_FIGURE: Figure = {
  label: 'Rank score',
  explanation:
    'Win % × 50 + points per game × 10 + valid % × 20 + catch rate × 20, from finished games.',
  getValue: getRankScore,
  formatValue: formatDecimal,
};

export const TOTAL_FIGURES = {
  games: {
    label: 'Games',
    explanation: 'Finished games played.',
    getValue: (stats) => stats.games,
    formatValue: String,
  },
  wins: {
    label: 'Wins',
    explanation: 'Finished games won.',
    getValue: (stats) => stats.wins,
    formatValue: String,
  },
  winRate: {
    label: 'Win %',
    explanation: 'Wins out of finished games.',
    getValue: getWinRate,
    formatValue: formatPercent,
  },
  throws: {
    label: 'Throws',
    explanation: 'Every throw, in the games that record them all.',
    getValue: (stats) => stats.overallTally.throws,
    formatValue: String,
  },
  validRate: {
    label: 'Valid %',
    explanation: 'Throws that scored, were caught or were valid, out of all throws.',
    getValue: (stats) => getValidRate(stats.overallTally),
    formatValue: formatPercent,
  },
  points: {
    label: 'Points',
    explanation: 'Points scored by this player’s own throws.',
    getValue: (stats) => stats.overallTally.points,
    formatValue: String,
  },
  pointsPerGame: {
    label: 'Points per game',
    explanation: 'Average points in finished games that record who scored.',
    getValue: getPointsPerGame,
    formatValue: formatDecimal,
  },
  catches: {
    label: 'Catches',
    explanation: 'Opponents’ throws that this player caught.',
    getValue: (stats) => getCatchCount(stats.overallTally),
    formatValue: String,
  },
  catchRate: {
    label: 'Catch rate',
    explanation: 'Catches out of the opponents’ throws that scored or that either partner caught.',
    getValue: (stats) => getCatchRate(stats.overallTally),
    formatValue: formatPercent,
  },
} satisfies Record<string, Figure>;

export const HOUSE_FIGURES = HOUSE_KINDS.map((kind): Figure => ({
  label: THROW_KINDS[kind].pluralLabel,
  explanation: THROW_KINDS[kind].description,
  getValue: (stats) => stats.overallTally.kindCounts[kind] ?? 0,
  formatValue: String,
}));

/** The totals, plus each house kind that at least one of the players has made. */
export function listRelevantFigures(...playerStats: PlayerStats[]): Figure[] {
  const houseFigures = HOUSE_FIGURES.filter((figure) =>
    playerStats.some((stats) => figure.getValue(stats) !== 0),
  );
  return [...Object.values(TOTAL_FIGURES), ...houseFigures];
}

export function formatFigure(figure: Figure, stats: PlayerStats): string {
  return figure.formatValue(figure.getValue(stats));
}
