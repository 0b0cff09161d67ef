import { useState } from 'react';
import { replacePlayer, replaceTable } from '../../db/games/gameWrites';
import { correctScore, reopenGame } from '../../db/games/revisionWrites';
import { getPlayerName, joinPlayerNames } from '../../domain/game/describe';
import { listPlayerIds, mapTeams } from '../../domain/game/teams';
import type { Game } from '../../domain/game/types';
import type { League } from '../../domain/league';
import { findGameTournament } from '../../domain/tournament/participation';
import { ActionRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlay/Sheet';
import { Section } from '../../ui/Section';
import { useConfirmCorrection } from '../correction/useConfirmCorrection';
import { ScoreSheet } from '../result/ScoreSheet';
import { useStackNavigation } from '../routes';
import { PlayerPicker } from '../setup/PlayerPicker';
import { TableField } from '../setup/TableField';
import { useStore } from '../shared/appContext';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';

interface EditGameSheetProps {
  league: League;
  game: Game;
  onClose: () => void;
}

function ReplacePlayerSheet({
  league,
  game,
  playerId,
  onClose,
}: EditGameSheetProps & { playerId: string }) {
  const store = useStore();
  const runTask = useRunTask();

  async function saveReplacement(newPlayerId: string) {
    await replacePlayer(store, game.id, playerId, newPlayerId);
    onClose();
  }

  return (
    <Sheet title={`Replace ${getPlayerName(league.players, playerId)}`} onClose={onClose}>
      <Section note="The player you pick takes over every throw and catch in this game.">
        {findGameTournament(league, game.id) && (
          <Notice message="They count as a substitute: the bracket keeps the team as it was entered." />
        )}
        <PlayerPicker
          league={league}
          excludedIds={listPlayerIds(game.lineup)}
          onPick={(id) => runTask(() => saveReplacement(id))}
        />
      </Section>
    </Sheet>
  );
}

export function EditGameSheet({ league, game, onClose }: EditGameSheetProps) {
  const store = useStore();
  const navigation = useStackNavigation();
  const runTask = useRunTask();
  const confirmReopen = useConfirmWarnings({ title: 'Reopen this game?', confirmLabel: 'Reopen' });
  const confirmScore = useConfirmCorrection();
  const [isEditingScore, setIsEditingScore] = useState(false);
  const [replacedId, setReplacedId] = useState<string>();

  async function reopenAndResume() {
    if (await reopenGame(store, game.id, confirmReopen))
      navigation.replace('Live', { gameId: game.id });
  }

  if (isEditingScore) {
    return (
      <ScoreSheet
        title="Change score"
        teamNames={mapTeams((team) => joinPlayerNames(league.players, game.lineup[team]))}
        initialScore={game.score}
        onSave={(score) => correctScore(store, game.id, score, confirmScore)}
        onClose={onClose}
      />
    );
  }
  if (replacedId !== undefined) {
    return (
      <ReplacePlayerSheet league={league} game={game} playerId={replacedId} onClose={onClose} />
    );
  }
  return (
    <Sheet title="Edit game" onClose={onClose}>
      {game.rules.recording === 'resultOnly' && (
        <ActionRow icon="edit" title="Change score" onPress={() => setIsEditingScore(true)} />
      )}
      {game.status !== 'InProgress' && game.rules.recording !== 'resultOnly' && (
        <ActionRow
          icon="undo"
          title="Reopen game"
          subtitle="Goes back to Live Mode"
          onPress={() => runTask(reopenAndResume)}
        />
      )}
      {listPlayerIds(game.lineup).map((playerId) => (
        <ActionRow
          key={playerId}
          icon="players"
          title={`Replace ${getPlayerName(league.players, playerId)}`}
          onPress={() => setReplacedId(playerId)}
        />
      ))}
      <Section title="Table">
        <TableField
          league={league}
          value={game.tableId}
          onChange={(tableId) => runTask(() => replaceTable(store, game.id, tableId))}
        />
      </Section>
    </Sheet>
  );
}
