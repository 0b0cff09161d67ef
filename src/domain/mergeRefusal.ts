import { formatCount } from './format';
import { describeGameDate } from './game/describe';
import { listPlayerGames, type League, type Player } from './league';
import { listPlayerTournaments } from './tournament/participation';

/** Returns the user-facing reason why two players cannot be one person. */
export function getMergeRefusal(league: League, first: Player, second: Player): string | undefined {
  if (first.id === second.id) return 'Choose two different players.';
  const names = `${first.name} and ${second.name}`;

  const sharedGames = listPlayerGames(listPlayerGames(league.games, first.id), second.id);
  const latestGame = sharedGames.at(-1);
  if (latestGame) {
    return `${names} both played in the same game, so they cannot be one person. They share ${formatCount(sharedGames.length, 'game')} (latest: ${describeGameDate(latestGame)}).`;
  }
  const tournament = listPlayerTournaments(league, first.id).find(({ entrants }) =>
    entrants.flat().includes(second.id),
  );
  return tournament && `${names} both entered ${tournament.name}, so they cannot be one person.`;
}
