import { useState } from 'react';
import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import { deleteTournament } from '../../db/tournaments/tournamentWrites';
import { IconButton } from '../../ui/IconButton';
import { useStore } from '../shared/appContext';
import { DeleteButton } from '../shared/DeleteButton';
import { ShareImageSheet } from '../shared/ShareImageSheet';
import { BracketView } from './BracketView';
import { RoundRobinTable } from './RoundRobinTable';
import { TournamentBoard } from './TournamentBoard';

export function TournamentHeaderActions({ view }: { view: TournamentView }) {
  const store = useStore();
  const [isSharing, setIsSharing] = useState(false);
  return (
    <>
      <IconButton icon="share" label="Share bracket" onPress={() => setIsSharing(true)} />
      <DeleteButton
        subject="tournament"
        onDelete={(confirmWarnings) => deleteTournament(store, view.tournament.id, confirmWarnings)}
      />
      {isSharing && (
        <ShareImageSheet subject="bracket" isWide onClose={() => setIsSharing(false)}>
          <TournamentBoard view={view} />
          <RoundRobinTable view={view} />
          <BracketView view={view} />
        </ShareImageSheet>
      )}
    </>
  );
}
