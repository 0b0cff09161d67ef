import { requireValue } from '../../src/domain/errors';
import { createAction } from '../../src/domain/game/actions';
import { appendThrow, createGame, markFinished } from '../../src/domain/game/lifecycle';
import { createResultGame } from '../../src/domain/game/result';
import { DEFAULT_RULES, type Rules } from '../../src/domain/game/rules';
import { listPlayerIds, type Lineup } from '../../src/domain/game/teams';
import type { ThrowKind } from '../../src/domain/game/throwKinds';
import { createTeamPoint, createThrow } from '../../src/domain/game/throws';
import type { Action, Game, GameWithActions, Throw } from '../../src/domain/game/types';
import { createPlayer, type League } from '../../src/domain/league';
import { createFixedClock, createSequentialIds } from './fakes';

// Domain tests use a player's name as their id.

export const DOUBLES = 'Ava & Ben vs Cy & Di';

const KINDS_BY_WORD: Record<string, ThrowKind> = {
  point: 'Point',
  miss: 'Miss',
  valid: 'Valid',
  caught: 'Catch',
  sink: 'Sink',
  cup: 'CupHit',
  fifa: 'Fifa',
  'self-sink': 'SelfSink',
};

const clock = createFixedClock();
const ids = createSequentialIds();

export function parseLineup(text: string): Lineup {
  const [teamA = '', teamB = ''] = text.split(' vs ');
  return { A: teamA.split(' & '), B: teamB.split(' & ') };
}

/** Parses "Ava point, Ben miss, Cy caught by Ava". "A point" is a team point. */
export function parseThrows(game: Game, script: string, getId = (name: string) => name): Throw[] {
  return script
    .split(', ')
    .filter(Boolean)
    .map((entry) => {
      const [thrower = '', word = '', , catcher] = entry.split(' ');
      if (thrower === 'A' || thrower === 'B') return createTeamPoint(thrower);
      const type = requireValue(KINDS_BY_WORD[word], `the throw kind in "${entry}"`);
      return createThrow(game, getId(thrower), {
        type,
        catcherId: catcher ? getId(catcher) : null,
      });
    });
}

export function continueGame(game: Game, script: string): Game {
  return parseThrows(game, script).reduce(appendThrow, game);
}

export function playGame(
  script: string,
  rules: Partial<Rules> = {},
  lineup = DOUBLES,
): GameWithActions {
  const setup = {
    tableId: null,
    lineup: parseLineup(lineup),
    rules: { ...DEFAULT_RULES, ...rules },
  };
  const newGame = createGame(ids.createId(), setup, clock.getTime());
  const actions = parseThrows(newGame, script).map((thrown, index): Action =>
    createAction(newGame.id, index + 1, {
      ...thrown,
      createdAt: clock.getTime(),
    }),
  );
  return { game: continueGame(newGame, script), actions };
}

export function playFinishedGame(...args: Parameters<typeof playGame>): GameWithActions {
  const { game, actions } = playGame(...args);
  return { game: markFinished(game, actions), actions };
}

export function raceTo(scoreLimit: number): Partial<Rules> {
  return { scoreLimit, winByTwo: false };
}

/** Parses "Ava & Ben 7-3 Cy & Di" into a result-only game. */
export function parseResult(text: string, fields: Partial<Game> = {}): Game {
  const [teamA, scoreA, scoreB, teamB] = text.split(/ (\d+)-(\d+) /);
  const startedAt = clock.getTime();
  const result = {
    lineup: parseLineup([teamA, teamB].join(' vs ')),
    score: { A: Number(scoreA), B: Number(scoreB) },
    tableId: null,
    startedAt,
  };
  return { ...createResultGame(ids.createId(), result, startedAt), ...fields };
}

export function buildLeague(games: readonly Game[]): League {
  const playerIds = games.flatMap((game) => listPlayerIds(game.lineup));
  const tableIds = games.flatMap((game) => game.tableId ?? []);
  return {
    games,
    players: new Map(playerIds.map((id) => [id, createPlayer(id, id, 0)])),
    tables: new Map(
      tableIds.map((id) => [
        id,
        {
          id,
          name: id,
          createdAt: 0,
          photoUri: null,
          isPhotoRotated: false,
          deleted: id === 'Deleted',
        },
      ]),
    ),
    tournaments: new Map(),
    imports: new Map(),
  };
}
