import { requireValue, UserFacingError } from '../errors';
import { isKindEnabled, listEnabledKinds } from './rules';
import { findTeam, getOpposingTeam, listPlayerIds, type Team } from './teams';
import { THROW_KINDS } from './throwKinds';
import type { Game, Throw, ThrowOutcome } from './types';

const NOT_IN_GAME_MESSAGE = 'That player is not in this game';

export function getPlayerTeam(game: Game, playerId: string): Team {
  const team = findTeam(game.lineup, playerId);
  if (!team) throw new UserFacingError(NOT_IN_GAME_MESSAGE);
  return team;
}

export function createThrow(
  game: Game,
  throwerId: string,
  { type, catcherId }: ThrowOutcome,
): Throw {
  return { type, throwerId, catcherId, team: getPlayerTeam(game, throwerId) };
}

export function createTeamPoint(team: Team): Throw {
  return { type: 'Point', throwerId: null, catcherId: null, team };
}

/** Returns the user-facing reason why `thrown` does not fit the game's rules or lineup. */
export function getThrowError({ rules, lineup }: Game, thrown: Throw): string | undefined {
  const kind = THROW_KINDS[thrown.type];
  if (!isKindEnabled(rules, thrown.type)) {
    return rules.recording === 'pointsOnly' && !kind.isHouseRule
      ? 'This game records points only'
      : `${kind.label} is not switched on in this game`;
  }
  if (thrown.throwerId === null && thrown.type !== 'Point')
    return `A ${kind.label} needs a thrower`;
  if (thrown.throwerId !== null && !lineup[thrown.team].includes(thrown.throwerId)) {
    return NOT_IN_GAME_MESSAGE;
  }
  if (!kind.creditsDefender) {
    return thrown.catcherId === null ? undefined : `A ${kind.label} has no catcher`;
  }
  const isByOpponent = lineup[getOpposingTeam(thrown.team)].some((id) => id === thrown.catcherId);
  return isByOpponent ? undefined : `A ${kind.label} must be made by an opponent`;
}

/** Every outcome that the rules allow for a throw by `team`. */
export function listOutcomes(game: Game, team: Team): ThrowOutcome[] {
  return listEnabledKinds(game.rules).flatMap((type): ThrowOutcome[] =>
    THROW_KINDS[type].creditsDefender
      ? game.lineup[getOpposingTeam(team)].map((catcherId) => ({ type, catcherId }))
      : [{ type, catcherId: null }],
  );
}

function listThrowOrder({ lineup, rules }: Game): string[] {
  if (rules.throwOrder === 'teamByTeam') return listPlayerIds(lineup);
  return [lineup.A[0], lineup.B[0], lineup.A[1], lineup.B[1]].filter((id) => id !== undefined);
}

export function getNextThrowerId(game: Game): string {
  const order = listThrowOrder(game);
  const lastIndex = order.findIndex((id) => id === game.tally.lastThrowerId);
  return requireValue(order[(lastIndex + 1) % order.length], 'the next thrower');
}
