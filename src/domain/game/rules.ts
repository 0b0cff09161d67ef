import { z } from 'zod';
import { UserFacingError } from '../errors';
import { ALL_KINDS, THROW_KINDS, type ThrowKind } from './throwKinds';

export const SCORE_LIMIT_RANGE = { min: 1, max: 50 };
export const THROW_POINTS_RANGE = { min: 1, max: 50 };

function createIntegerSchema({ min, max }: { min: number; max: number }, subject: string) {
  const message = `${subject} must be a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
}

export const rulesSchema = z.object({
  scoreLimit: createIntegerSchema(SCORE_LIMIT_RANGE, 'The score limit'),
  winByTwo: z.boolean(),
  recording: z.enum(['everyThrow', 'pointsOnly', 'resultOnly']),
  throwOrder: z.enum(['teamByTeam', 'alternating']),
  redemption: z.boolean(),
  /** Point value of each enabled house kind. */
  housePoints: z.partialRecord(
    z.enum(ALL_KINDS),
    createIntegerSchema(THROW_POINTS_RANGE, 'A throw’s value'),
  ),
});

export type Rules = Readonly<z.infer<typeof rulesSchema>>;

export const DEFAULT_RULES: Rules = {
  scoreLimit: 7,
  winByTwo: true,
  recording: 'everyThrow',
  throwOrder: 'teamByTeam',
  redemption: false,
  housePoints: {},
};

export function assertValidRules(rules: Rules): void {
  const issue = rulesSchema.safeParse(rules).error?.issues[0];
  if (issue) throw new UserFacingError(issue.message);
}

export function getThrowPoints(rules: Rules, kind: ThrowKind): number {
  const { isHouseRule, defaultPoints } = THROW_KINDS[kind];
  return isHouseRule ? (rules.housePoints[kind] ?? 0) : defaultPoints;
}

export function isKindEnabled(rules: Rules, kind: ThrowKind): boolean {
  const { isHouseRule, scoresFor } = THROW_KINDS[kind];
  if (rules.recording === 'resultOnly') return false;
  if (rules.recording === 'pointsOnly' && scoresFor === null) return false;
  return !isHouseRule || rules.housePoints[kind] !== undefined;
}

export function listEnabledKinds(rules: Rules): ThrowKind[] {
  return ALL_KINDS.filter((kind) => isKindEnabled(rules, kind));
}

export function listEnabledHouseKinds(rules: Rules): ThrowKind[] {
  return listEnabledKinds(rules).filter((kind) => THROW_KINDS[kind].isHouseRule);
}
