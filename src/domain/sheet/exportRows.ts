import { formatISO9075 } from 'date-fns';
import { strToU8 } from 'fflate';
import { unparse } from 'papaparse';
import { NO_VALUE } from '../format';
import { selectLog } from '../game/actions';
import { describeRules, getPlayerName, STATUS_LABELS } from '../game/describe';
import { TEAMS } from '../game/teams';
import { THROW_KINDS } from '../game/throwKinds';
import { buildTimeline } from '../game/timeline';
import type { Game, GameWithActions } from '../game/types';
import { findActiveTable, type League } from '../league';
import { formatFigure, HOUSE_FIGURES, RANK_SCORE_FIGURE, TOTAL_FIGURES } from '../stats/figures';
import type { Standing } from '../stats/standings';
import { FORMULA_PATTERN } from './cells';
import { formatIsoDate } from './dates';
import { ROLE_LABELS } from './types';

type CsvRow = (string | number | null | undefined)[];

const PLAYER_FIGURES = [RANK_SCORE_FIGURE, ...Object.values(TOTAL_FIGURES), ...HOUSE_FIGURES];

const { date, a1, a2, b1, b2, scoreA, scoreB, status, table } = ROLE_LABELS;
export const GAME_HEADERS = [
  date,
  'Time',
  a1,
  a2,
  b1,
  b2,
  scoreA,
  scoreB,
  status,
  table,
  'Rules',
  'ID',
];
export const THROW_HEADERS = [
  'Game ID',
  'Throw',
  'Time',
  'Team',
  'Thrower',
  'Kind',
  'Catcher',
  scoreA,
  scoreB,
];
export const PLAYER_HEADERS = [
  'Player',
  ...PLAYER_FIGURES.map((figure) => figure.label),
  'Skill rating',
  'Provisional',
  'Archived',
];

export function encodeCsvRows(rows: CsvRow[]): Uint8Array {
  return strToU8(
    rows.length > 0 ? `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n` : '',
  );
}

/** Starts with a byte order mark, without which Excel does not read the file as UTF-8. */
export function encodeCsvHeader(headers: string[]): Uint8Array {
  return Uint8Array.of(0xef, 0xbb, 0xbf, ...encodeCsvRows([headers]));
}

function findName(league: League, playerId: string | null | undefined): string | null {
  return playerId ? getPlayerName(league.players, playerId) : null;
}

export function buildGameRow(league: League, game: Game): CsvRow {
  const { startedAt, lineup, rules, score } = game;
  const hasTime = startedAt !== null && rules.recording !== 'resultOnly';
  return [
    startedAt === null ? null : formatIsoDate(startedAt),
    hasTime ? formatISO9075(startedAt, { representation: 'time' }) : null,
    ...TEAMS.flatMap((team) => [
      findName(league, lineup[team][0]),
      findName(league, lineup[team][1]),
    ]),
    score.A,
    score.B,
    STATUS_LABELS[game.status],
    findActiveTable(league.tables, game.tableId)?.name,
    describeRules(rules),
    game.id,
  ];
}

export function buildThrowRows(league: League, { game, actions }: GameWithActions): CsvRow[] {
  return buildTimeline(game, selectLog(actions)).map(({ action, throwNumber, score }) => [
    game.id,
    throwNumber,
    formatISO9075(action.createdAt),
    action.team,
    findName(league, action.throwerId),
    THROW_KINDS[action.type].label,
    findName(league, action.catcherId),
    score.A,
    score.B,
  ]);
}

export function buildPlayerRow({ player, stats, rating, isProvisional }: Standing): CsvRow {
  const figures = PLAYER_FIGURES.map((figure) => formatFigure(figure, stats).replace(NO_VALUE, ''));
  return [
    player.name,
    ...figures,
    Math.round(rating.value),
    isProvisional ? 'Yes' : 'No',
    player.archived ? 'Yes' : 'No',
  ];
}
