import { chunk } from 'es-toolkit';
import { listPlayerIds } from '../game/teams';
import type { Game } from '../game/types';
import { yieldIfNeeded } from '../scheduling';
import type { Gaussian } from './probability';
import { RatingModel, type Rating, type RatingLookup } from './RatingModel';

const GAMES_PER_CHECKPOINT = 40;

interface RatingChange {
  readonly playerId: string;
  readonly before: Rating;
  readonly after: Rating;
}

interface RatedGame {
  readonly game: Game;
  /** The belief before the game. */
  readonly advantage: Gaussian;
  readonly changes: readonly RatingChange[];
}

interface Checkpoint {
  readonly ratedGames: readonly RatedGame[];
  /** The state after `ratedGames`. */
  readonly model: RatingModel;
}

export interface RatingHistory {
  readonly model: RatingLookup;
  readonly checkpoints: readonly Checkpoint[];
}

function buildCheckpoint(previousModel: RatingModel, games: readonly Game[]): Checkpoint {
  const model = previousModel.clone();
  const ratedGames = games.map((game) => {
    const advantage = model.getAdvantage(game.lineup);
    const ratings = listPlayerIds(game.lineup).map((playerId) => ({
      playerId,
      before: model.getRating(playerId),
    }));
    model.addResult(game.lineup, game.score);
    const changes = ratings.map(({ playerId, before }) => ({
      playerId,
      before,
      after: model.getRating(playerId),
    }));
    return { game, advantage, changes };
  });
  return { ratedGames, model };
}

function coversGames({ ratedGames }: Checkpoint, games: readonly Game[]): boolean {
  return (
    ratedGames.length === games.length &&
    ratedGames.every(({ game }, index) => game === games[index])
  );
}

/**
 * The result depends on `games` alone. `previous` only saves time: its checkpoints are reused up to
 * the first one whose games are not the identical objects.
 */
export async function buildRatingHistory(
  games: readonly Game[],
  previous?: RatingHistory,
): Promise<RatingHistory> {
  const checkpoints: Checkpoint[] = [];
  let reusable = previous?.checkpoints ?? [];
  let model = new RatingModel();
  for (const batch of chunk(
    games.filter((game) => game.status === 'Finished'),
    GAMES_PER_CHECKPOINT,
  )) {
    let checkpoint = reusable[checkpoints.length];
    if (!checkpoint || !coversGames(checkpoint, batch)) {
      await yieldIfNeeded();
      checkpoint = buildCheckpoint(model, batch);
      reusable = [];
    }
    checkpoints.push(checkpoint);
    model = checkpoint.model;
  }
  return { model, checkpoints };
}

function listRatedGames({ checkpoints }: RatingHistory): RatedGame[] {
  return checkpoints.flatMap((checkpoint) => checkpoint.ratedGames);
}

export function findRatedGame(history: RatingHistory, gameId: string): RatedGame | undefined {
  return listRatedGames(history).findLast(({ game }) => game.id === gameId);
}

/** The player's rating after each of their finished games. The last entry is the current rating. */
export function listPlayerRatings(history: RatingHistory, playerId: string): Rating[] {
  const ratings = listRatedGames(history).flatMap(
    ({ changes }) => changes.find((change) => change.playerId === playerId)?.after ?? [],
  );
  return ratings.length > 0 ? [...ratings.slice(0, -1), history.model.getRating(playerId)] : [];
}
