import { useState } from 'react';
import type { GameView } from '../../db/games/gameQueries';
import { deleteGame } from '../../db/games/revisionWrites';
import type { League } from '../../domain/league';
import { IconButton } from '../../ui/IconButton';
import { useStore } from '../shared/appContext';
import { DeleteButton } from '../shared/DeleteButton';
import { ShareImageSheet } from '../shared/ShareImageSheet';
import { BoxScore } from './BoxScore';
import { EditGameSheet } from './EditGameSheet';
import { GameSummary } from './GameSummary';

export function GameHeaderActions({ view, league }: { view: GameView; league: League }) {
  const store = useStore();
  const [isSharing, setIsSharing] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <IconButton icon="share" label="Share result" onPress={() => setIsSharing(true)} />
      <IconButton icon="edit" label="Edit game" onPress={() => setIsEditing(true)} />
      <DeleteButton
        subject="game"
        onDelete={(confirmWarnings) => deleteGame(store, view.game.id, confirmWarnings)}
      />
      {isSharing && (
        <ShareImageSheet subject="result" onClose={() => setIsSharing(false)}>
          <GameSummary view={view} />
          {view.game.rules.recording !== 'resultOnly' && <BoxScore view={view} />}
        </ShareImageSheet>
      )}
      {isEditing && (
        <EditGameSheet league={league} game={view.game} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
