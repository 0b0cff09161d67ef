import { useState } from 'react';
import { deletePlayer } from '../../db/players/playerWrites';
import type { League, Player } from '../../domain/league';
import { IconButton } from '../../ui/IconButton';
import { PlayerNameSheet } from '../players/PlayerNameSheet';
import { useStore } from '../shared/appContext';
import { DeleteButton } from '../shared/DeleteButton';

export function PlayerHeaderActions({ league, player }: { league: League; player: Player }) {
  const store = useStore();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <IconButton icon="edit" label="Rename player" onPress={() => setIsRenaming(true)} />
      {!player.archived && (
        <DeleteButton
          subject="player"
          onDelete={(confirmWarnings) => deletePlayer(store, player.id, confirmWarnings)}
        />
      )}
      {isRenaming && (
        <PlayerNameSheet league={league} player={player} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
