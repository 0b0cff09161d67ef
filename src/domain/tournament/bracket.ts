import { isEqual } from 'es-toolkit';
import { getOpposingTeam } from '../game/teams';
import type { Game } from '../game/types';
import { indexGamesById } from '../league';
import { yieldIfNeeded } from '../scheduling';
import type { Bracket, Match, MatchOutcome, MatchStatus } from './bracketTypes';
import { rankRoundRobin } from './roundRobin';
import { getRoundTitle, GRAND_FINAL_GROUP } from './roundTitles';
import { createStage, type StageMatch } from './stage';
import type { MatchLink, Tournament } from './types';

type Outcomes = ReadonlyMap<number, MatchOutcome>;

/** A deleted or abandoned game settles nothing. */
function findOutcome(link: MatchLink, game: Game | undefined): MatchOutcome | undefined {
  if ('forfeitedBy' in link) return { winner: getOpposingTeam(link.forfeitedBy), game: null };
  return game && game.status !== 'Abandoned' ? { winner: game.winner, game } : undefined;
}

/** The second grand final is played only if the unbeaten side, Team A, loses the first. */
function omitUnneededDecider(
  matches: readonly StageMatch[],
  outcomes: Outcomes,
): readonly StageMatch[] {
  const [grandFinal, decider] = matches.filter((match) => match.groupIndex === GRAND_FINAL_GROUP);
  const isNeeded = grandFinal && outcomes.get(grandFinal.id)?.winner === 'B';
  return isNeeded ? matches : matches.filter((match) => match !== decider);
}

function describeMatches(
  tournament: Tournament,
  stageMatches: readonly StageMatch[],
  outcomes: Outcomes,
): Match[] {
  const playingIndexes = new Set(
    stageMatches
      .filter(({ id }) => outcomes.get(id)?.winner === null)
      .flatMap((match) => Object.values(match.entrantIndexes)),
  );
  const scheduledIndexes = new Set<number | null>();

  function claimStatus({ id, byes, entrantIndexes }: StageMatch): MatchStatus {
    const indexes = Object.values(entrantIndexes);
    const outcome = outcomes.get(id);
    if (byes.A || byes.B) return 'bye';
    if (outcome) return outcome.winner ? 'decided' : 'playing';
    if (indexes.some((index) => index === null || playingIndexes.has(index))) return 'waiting';
    if (indexes.some((index) => scheduledIndexes.has(index))) return 'queued';
    for (const index of indexes) scheduledIndexes.add(index);
    return 'ready';
  }

  return stageMatches.map((match) => ({
    ...match,
    ...(outcomes.get(match.id) ?? { winner: null, game: null }),
    status: claimStatus(match),
    roundTitle: getRoundTitle(tournament.format, stageMatches, match),
  }));
}

async function buildBracket(
  tournament: Tournament,
  linkedGames: readonly (Game | undefined)[],
): Promise<Bracket> {
  const { format, entrants, links } = tournament;
  const stage = await createStage(format, entrants.length);
  const outcomes = new Map<number, MatchOutcome>();
  const appliedLinks: MatchLink[] = [];
  for (const [index, link] of links.entries()) {
    const outcome = findOutcome(link, linkedGames[index]);
    const match = await stage.findMatch(link.matchId);
    if (
      !outcome ||
      outcomes.has(link.matchId) ||
      !isEqual(match?.entrantIndexes, link.entrantIndexes)
    )
      continue;
    outcomes.set(link.matchId, outcome);
    appliedLinks.push(link);
    if (outcome.winner) await stage.advanceWinner(link.matchId, outcome.winner);
    await yieldIfNeeded();
  }

  const matches = describeMatches(
    tournament,
    omitUnneededDecider(await stage.listMatches(), outcomes),
    outcomes,
  );
  const standings = format === 'roundRobin' ? rankRoundRobin(entrants.length, matches) : [];
  const lastMatch = matches.at(-1);
  const finalWinnerIndex = lastMatch?.winner ? lastMatch.entrantIndexes[lastMatch.winner] : null;
  const isComplete = matches.every(({ status }) => status === 'decided' || status === 'bye');
  return {
    matches,
    standings,
    validLinks: appliedLinks.filter((link) => matches.some((match) => match.id === link.matchId)),
    championIndex: isComplete ? (standings[0]?.entrantIndex ?? finalWinnerIndex) : null,
  };
}

const cache = new WeakMap<
  Tournament,
  { linkedGames: (Game | undefined)[]; bracket: Promise<Bracket> }
>();

/** Replays the tournament's links. The result is reused until the tournament or its games change. */
export function getBracket(tournament: Tournament, games: readonly Game[]): Promise<Bracket> {
  const gamesById = indexGamesById(games);
  const linkedGames = tournament.links.map((link) =>
    'gameId' in link ? gamesById.get(link.gameId) : undefined,
  );
  const cached = cache.get(tournament);
  if (cached?.linkedGames.every((game, index) => game === linkedGames[index]))
    return cached.bracket;
  const bracket = buildBracket(tournament, linkedGames);
  cache.set(tournament, { linkedGames, bracket });
  return bracket;
}
