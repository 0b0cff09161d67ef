import { formatDate, formatDateTime } from '../format';
import { memoizeByIdentity } from '../memoize';
import { listAbbreviations } from '../names';
import { getThrowPoints, listEnabledHouseKinds, type Rules } from './rules';
import { getOpposingTeam, type Team } from './teams';
import { THROW_KINDS } from './throwKinds';
import type { Game, GameStatus, Score, Throw, ThrowOutcome } from './types';
import { listTeamsAtGamePoint } from './winning';

export type PlayerNames = ReadonlyMap<string, { readonly name: string }>;

export const STATUS_LABELS: Record<GameStatus, string> = {
  InProgress: 'In progress',
  Finished: 'Finished',
  Abandoned: 'Abandoned',
};

export function getPlayerName(players: PlayerNames, playerId: string): string {
  return players.get(playerId)?.name ?? 'Unknown player';
}

/** For labels in which a long name would push out the words around it. No two results are equal. */
export const abbreviateNames = memoizeByIdentity((players: PlayerNames): PlayerNames => {
  const entries = [...players].map(([id, { name }]) => ({
    id,
    name,
    abbreviations: listAbbreviations(name),
  }));
  const isUnique = (abbreviation: string) =>
    entries.filter(({ abbreviations }) => abbreviations.includes(abbreviation)).length === 1;
  return new Map(
    entries.map(({ id, name, abbreviations }) => [
      id,
      { name: abbreviations.find(isUnique) ?? name },
    ]),
  );
});

export function joinPlayerNames(players: PlayerNames, playerIds: readonly string[]): string {
  return playerIds.map((id) => getPlayerName(players, id)).join(' & ');
}

export function formatScore(score: Score, firstTeam: Team = 'A'): string {
  return `${score[firstTeam]}–${score[getOpposingTeam(firstTeam)]}`;
}

/** The score as it is spoken. */
export function describeScore(game: Game): string {
  const suffix = listTeamsAtGamePoint(game).length > 0 ? '. Game point' : '';
  return `Team A ${game.score.A}, Team B ${game.score.B}${suffix}`;
}

export function describeWin(score: Score, winner: Team): string {
  return `Team ${winner} wins ${formatScore(score, winner)}`;
}

export function describeWinnerChange(score: Score, winner: Team): string {
  return `This changes the winner: ${describeWin(score, winner)}.`;
}

/** A log entry, such as "Ava – Point" or "Ava – Catch by Cy". */
export function describeThrow(players: PlayerNames, thrown: Throw): string {
  const thrower = thrown.throwerId
    ? getPlayerName(players, thrown.throwerId)
    : `Team ${thrown.team}`;
  const catcher = thrown.catcherId ? ` by ${getPlayerName(players, thrown.catcherId)}` : '';
  return `${thrower} – ${THROW_KINDS[thrown.type].label}${catcher}`;
}

/** A button label, such as "Point" or "Caught by Cy". */
export function describeOutcome(players: PlayerNames, { type, catcherId }: ThrowOutcome): string {
  const label = type === 'Catch' ? 'Caught' : THROW_KINDS[type].label;
  return catcherId ? `${label} by ${getPlayerName(players, catcherId)}` : label;
}

export function listHouseRuleLabels(rules: Rules): string[] {
  return [
    ...listEnabledHouseKinds(rules).map(
      (kind) => `${THROW_KINDS[kind].label} ${getThrowPoints(rules, kind)}`,
    ),
    ...(rules.redemption ? ['Redemption'] : []),
    ...(rules.throwOrder === 'alternating' ? ['Alternating throws'] : []),
    ...(rules.recording === 'pointsOnly' ? ['Points only'] : []),
  ];
}

export function describeRules(rules: Rules): string {
  if (rules.recording === 'resultOnly') return 'Result only';
  return [
    `First to ${rules.scoreLimit}`,
    ...(rules.winByTwo ? ['Win by two'] : []),
    ...listHouseRuleLabels(rules),
  ].join(' · ');
}

/** A result-only game has no meaningful time of day. */
export function describeGameDate({ startedAt, rules }: Game): string {
  if (startedAt === null) return 'No date';
  return rules.recording === 'resultOnly' ? formatDate(startedAt) : formatDateTime(startedAt);
}
