import { milliseconds } from 'date-fns';
import { range } from 'es-toolkit';
import { createGame, markAbandoned, markFinished } from '../../src/domain/game/lifecycle';
import { DEFAULT_RULES } from '../../src/domain/game/rules';
import type { GameWithActions } from '../../src/domain/game/types';
import { createPlayer, type Player, type Table } from '../../src/domain/league';
import { createRandom, type Random } from './random';
import { simulateGame } from './simulateGame';

export const LEAGUE_SIZES = {
  small: { gameCount: 20, playerCount: 8, tableCount: 3 },
  usual: { gameCount: 500, playerCount: 40, tableCount: 5 },
  large: { gameCount: 5000, playerCount: 200, tableCount: 50 },
};

export type LeagueSizeName = keyof typeof LEAGUE_SIZES;
export type LeagueSize = (typeof LEAGUE_SIZES)[LeagueSizeName];

const FIRST_NAMES =
  'Ava Ben Cy Di Eli Farah Gus Hana Ivan José Kai Lena Malik Nora Omar Priya Quinn Rosa Sam Zoë'.split(
    ' ',
  );
const LAST_NAMES = ['', ...'Baker Chen Diaz Evans Fox Gupta Hill Ito Jones'.split(' ')];
const TABLE_NAMES = ['Garage', 'Back yard', 'Porch', 'Basement', 'Lake house'];
const GAMES_PER_WEEK = 10;
const UNFINISHED_THROW_COUNT = 60;

/** Cycles through `names`, appending the next suffix on each pass. */
function buildName(
  index: number,
  names: readonly string[],
  getSuffix: (pass: number) => string,
): string {
  return `${names[index % names.length] ?? ''} ${getSuffix(Math.floor(index / names.length))}`.trim();
}

/** Players with a low index are the regulars. */
function pickLineup(players: readonly Player[], random: Random) {
  const teamSize = random.nextFloat() < 0.1 ? 1 : 2;
  const playerIds = new Set<string>();
  while (playerIds.size < 2 * teamSize) {
    const poolSize = random.nextFloat() < 0.5 ? 12 : players.length;
    playerIds.add(random.pickItem(players.slice(0, poolSize)).id);
  }
  return { A: [...playerIds].slice(0, teamSize), B: [...playerIds].slice(teamSize) };
}

/** A league of players with known skills, whose last game is still in progress at `now`. */
export function generateLeague(
  { gameCount, playerCount, tableCount }: LeagueSize,
  seed: number,
  now: number,
) {
  const random = createRandom(seed);
  const getStartTime = (gamesAgo: number) =>
    now -
    milliseconds({
      weeks: Math.floor(gamesAgo / GAMES_PER_WEEK),
      minutes: 10 + 30 * (gamesAgo % GAMES_PER_WEEK),
    });
  const createdAt = getStartTime(gameCount);

  const players = range(playerCount).map((index): Player => {
    const name = buildName(index, FIRST_NAMES, (pass) => LAST_NAMES[pass] ?? String(pass));
    return createPlayer(random.createId(), name, createdAt);
  });
  const tables = range(tableCount).map((index): Table => {
    const name = buildName(index, TABLE_NAMES, (pass) => (pass > 0 ? String(pass + 1) : ''));
    return {
      id: random.createId(),
      name,
      photoUri: null,
      isPhotoRotated: true,
      createdAt,
      deleted: false,
    };
  });
  const skills = new Map(players.map((player) => [player.id, 0.5 * random.nextNormal()]));
  const getSkill = (playerId: string) => skills.get(playerId) ?? 0;

  function generateGame(gamesAgo: number): GameWithActions {
    const rules =
      random.nextFloat() < 0.15 ? { ...DEFAULT_RULES, housePoints: { Sink: 3 } } : DEFAULT_RULES;
    const setup = {
      lineup: pickLineup(players, random),
      tableId: random.pickItem(tables).id,
      rules,
    };
    const newGame = createGame(random.createId(), setup, getStartTime(gamesAgo));
    const isUnfinished = gamesAgo === 0 || gamesAgo % 40 === 6;
    const { game, actions } = simulateGame(
      newGame,
      getSkill,
      random,
      isUnfinished ? UNFINISHED_THROW_COUNT : Infinity,
    );
    if (gamesAgo === 0) return { game, actions };
    return {
      game: isUnfinished
        ? markAbandoned(game, game.sortKey + milliseconds({ minutes: 10 }))
        : markFinished(game, actions),
      actions,
    };
  }

  /** Lazy, because the actions of a large league would not fit comfortably in memory. */
  function* generateGames(): Generator<GameWithActions> {
    for (let gamesAgo = gameCount - 1; gamesAgo >= 0; gamesAgo -= 1) yield generateGame(gamesAgo);
  }

  return { players, tables, getSkill, games: generateGames() };
}
