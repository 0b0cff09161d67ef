import { useMemo } from 'react';
import type { GamePage } from '../../db/games/gameQueries';
import { List } from '../../ui/List';
import { GameRow } from './GameRow';

/** Lists `games` newest first. */
export function GameList({ games, players, tables }: GamePage) {
  const newestFirst = useMemo(() => [...games].reverse(), [games]);
  return (
    <List
      data={newestFirst}
      renderItem={({ item }) => <GameRow game={item} players={players} tables={tables} />}
    />
  );
}
