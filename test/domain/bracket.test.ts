import { countBy, range } from 'es-toolkit';
import { createRandom } from '../../dev/sample/random';
import { DEFAULT_RULES } from '../../src/domain/game/rules';
import { getOpposingTeam, mapTeams } from '../../src/domain/game/teams';
import type { Game } from '../../src/domain/game/types';
import { getBracket } from '../../src/domain/tournament/bracket';
import type { Bracket, Match } from '../../src/domain/tournament/bracketTypes';
import {
  TOURNAMENT_FORMATS,
  type MatchLink,
  type TournamentFormat,
} from '../../src/domain/tournament/types';
import { FORMATS } from '../../src/domain/tournament/validation';
import { parseResult } from '../support/gameScript';

function deriveBracket(
  format: TournamentFormat,
  entrantCount: number,
  links: MatchLink[] = [],
  games: Game[] = [],
) {
  const entrants = range(entrantCount).map((index) => [`player${index}`]);
  return getBracket(
    { id: '', name: '', createdAt: 0, format, rules: DEFAULT_RULES, tableIds: [], entrants, links },
    [...games],
  );
}

function identifyMatch({ id, entrantIndexes }: Match) {
  return { matchId: id, entrantIndexes: mapTeams((team) => entrantIndexes[team] ?? -1) };
}

function formatSeeds({ entrantIndexes }: Match): string {
  return Object.values(entrantIndexes)
    .map((index) => (index === null ? '?' : index + 1))
    .join('–');
}

/** Starts, forfeits and finishes matches in a random order. Returns the bracket after each step. */
async function playRandomly(
  format: TournamentFormat,
  entrantCount: number,
  seed: number,
): Promise<Bracket[]> {
  const random = createRandom(seed);
  const links: MatchLink[] = [];
  let games: Game[] = [];
  const brackets: Bracket[] = [];
  for (;;) {
    const bracket = await deriveBracket(format, entrantCount, links, games);
    brackets.push(bracket);
    if (!bracket.matches.some(({ status }) => status === 'ready' || status === 'playing'))
      return brackets;

    const queued = bracket.matches.filter(({ status }) => status === 'queued');
    const ready = bracket.matches.filter(
      ({ status }) => status === 'ready' && random.nextFloat() < 0.8,
    );
    games = games.map((game) =>
      !game.winner && random.nextFloat() < 0.8
        ? parseResult(random.pickItem(['a 7-3 b', 'a 5-7 b']), { id: game.id })
        : game,
    );
    for (const match of queued.length > 0 && random.nextFloat() < 0.2
      ? [random.pickItem(queued)]
      : ready) {
      const game = parseResult('a 1-0 b', { status: 'InProgress', winner: null });
      games.push(game);
      links.push({
        ...identifyMatch(match),
        ...(random.nextFloat() < 0.1
          ? { forfeitedBy: random.pickItem(['A', 'B'] as const) }
          : { gameId: game.id }),
      });
    }
  }
}

describe.each(TOURNAMENT_FORMATS)('random results in %s of every size', (format) => {
  let runs: { entrantCount: number; brackets: Bracket[] }[];
  beforeAll(async () => {
    const sizes = [
      ...range(2, FORMATS[format].maxEntrantCount + 1),
      ...range(20).map((index) => 2 + (index % 4)),
    ];
    runs = await Promise.all(
      sizes.map(async (entrantCount, seed) => ({
        entrantCount,
        brackets: await playRandomly(format, entrantCount, seed),
      })),
    );
  });

  test('give a champion at the end, and not before', () => {
    for (const { brackets } of runs) {
      expect(brackets.findIndex(({ championIndex }) => championIndex !== null)).toBe(
        brackets.length - 1,
      );
    }
  });

  test('never put an entrant in two matches at once', () => {
    for (const { matches } of runs.flatMap(({ brackets }) => brackets)) {
      const active = matches
        .filter(({ status }) => status === 'ready' || status === 'playing')
        .flatMap((match) => Object.values(match.entrantIndexes));
      expect(new Set(active).size).toBe(active.length);
    }
  });

  if (format === 'roundRobin') {
    test('have every pair meet exactly once', () => {
      for (const { entrantCount, brackets } of runs) {
        const pairs = brackets
          .at(-1)
          ?.matches.map((match) => formatSeeds(match).split('–').sort().join());
        expect([pairs?.length, new Set(pairs).size]).toEqual(
          Array(2).fill((entrantCount * (entrantCount - 1)) / 2),
        );
      }
    });
  } else {
    const maxLosses = format === 'doubleElimination' ? 2 : 1;
    test(`eliminate everyone but the champion after exactly ${maxLosses} losses`, () => {
      for (const { entrantCount, brackets } of runs) {
        const final = brackets.at(-1);
        const losses = countBy(
          final?.matches ?? [],
          ({ winner, entrantIndexes }) => (winner && entrantIndexes[getOpposingTeam(winner)]) ?? -1,
        );
        expect(range(entrantCount).filter((index) => losses[index] !== maxLosses)).toEqual([
          final?.championIndex,
        ]);
      }
    });
  }
});

test('eight seeds meet 1–8, 4–5, 2–7 and 3–6', async () => {
  const { matches } = await deriveBracket('singleElimination', 8);
  expect(matches.filter(({ status }) => status === 'ready').map(formatSeeds)).toEqual([
    '1–8',
    '4–5',
    '2–7',
    '3–6',
  ]);
});

test('byes go to the top seeds', async () => {
  const { matches } = await deriveBracket('singleElimination', 5);
  expect(matches.filter(({ status }) => status === 'bye').map(formatSeeds)).toEqual([
    '1–?',
    '2–?',
    '3–?',
  ]);
});

test('match ids, which are stored, keep their meaning', async () => {
  const { matches } = await deriveBracket('doubleElimination', 4);
  expect(matches.map(({ id, roundTitle }) => `${id} ${roundTitle}`)).toEqual([
    '0 Winners round 1',
    '1 Winners round 1',
    '2 Winners final',
    '3 Losers round 1',
    '4 Losers final',
    '5 Grand final',
  ]);
});

describe('round-robin ties', () => {
  /** Each result is the winner's seed, the loser's seed and the margin. */
  async function rankSeeds(entrantCount: number, results: [number, number, number][]) {
    const { matches } = await deriveBracket('roundRobin', entrantCount);
    const games = results.flatMap(([winner, loser, margin]) => [
      parseResult(`a ${margin}-0 b`, { id: `${winner}–${loser}` }),
      parseResult(`a 0-${margin} b`, { id: `${loser}–${winner}` }),
    ]);
    const links = matches.map((match) => ({ ...identifyMatch(match), gameId: formatSeeds(match) }));
    return (await deriveBracket('roundRobin', entrantCount, links, games)).standings.map(
      ({ entrantIndex }) => entrantIndex + 1,
    );
  }

  test('break on head-to-head before point difference', async () => {
    expect(
      await rankSeeds(4, [
        [2, 1, 1],
        [1, 3, 7],
        [1, 4, 7],
        [2, 3, 1],
        [4, 2, 7],
        [3, 4, 1],
      ]),
    ).toEqual([2, 1, 3, 4]);
  });

  test('break on point difference when head-to-head is circular', async () => {
    expect(
      await rankSeeds(3, [
        [1, 2, 1],
        [2, 3, 2],
        [3, 1, 7],
      ]),
    ).toEqual([3, 2, 1]);
  });
});
