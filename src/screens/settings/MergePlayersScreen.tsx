import { useState } from 'react';
import { mergePlayers } from '../../db/players/mergePlayers';
import { formatCount } from '../../domain/format';
import { describeGameDate } from '../../domain/game/describe';
import { listPlayerGames, type League, type Player } from '../../domain/league';
import { getMergeRefusal } from '../../domain/mergeRefusal';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { useShowToast } from '../../ui/overlay/Toast';
import { Screen, ScrollBody } from '../../ui/Screen';
import { RowSection, Section } from '../../ui/Section';
import { PlayerSelect } from '../setup/PlayerSelect';
import { useStore } from '../shared/appContext';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague } from '../shared/useQuery';
import { INTERRUPTED_TEXT, useConfirmWarnings, useRunTask } from '../shared/useTask';

const TITLE = 'Merge players';

function describePlayer(league: League, player: Player): string {
  const games = listPlayerGames(league.games, player.id);
  const latestGame = games.at(-1);
  return `${player.name}: ${formatCount(games.length, 'game')}${latestGame ? ` (latest: ${describeGameDate(latestGame)})` : ''}`;
}

export function MergePlayersScreen() {
  const store = useStore();
  const league = useLeague();
  const runTask = useRunTask();
  const runWithProgress = useRunWithProgress();
  const showToast = useShowToast();
  const confirmMerge = useConfirmWarnings({
    title: 'Are these one person?',
    confirmLabel: 'Merge them',
    isDestructive: true,
  });
  const [keptId, setKeptId] = useState<string>();
  const [duplicateId, setDuplicateId] = useState<string>();
  if (!league) return <LoadingScreen title={TITLE} />;

  const kept = league.players.get(keptId ?? '');
  const duplicate = league.players.get(duplicateId ?? '');
  const refusal = kept && duplicate && getMergeRefusal(league, kept, duplicate);

  const confirmAndMerge = async () => {
    if (!kept || !duplicate) return;
    const outcome = `They become one player, named ${kept.name}, with all of these games. This cannot be undone.`;
    if (
      !(await confirmMerge([
        describePlayer(league, kept),
        describePlayer(league, duplicate),
        outcome,
      ]))
    )
      return;
    await runWithProgress('Merging', (onProgress) =>
      mergePlayers(store, duplicate.id, kept.id, onProgress),
    );
    showToast({ text: `Merged into ${kept.name}` });
  };

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Merge"
          variant="primary"
          disabled={!kept || !duplicate || refusal !== undefined}
          onPress={() => runTask(confirmAndMerge, INTERRUPTED_TEXT)}
        />
      }
    >
      <ScrollBody>
        <RowSection note="For one person who was entered twice. The duplicate’s games move to the player you keep.">
          <PlayerSelect
            label="Player to keep"
            league={league}
            value={kept}
            excludedId={duplicateId}
            onChange={setKeptId}
          />
          <PlayerSelect
            label="Duplicate"
            league={league}
            value={duplicate}
            excludedId={keptId}
            onChange={setDuplicateId}
          />
        </RowSection>
        <Section>
          {refusal !== undefined && <Notice title="These two cannot be merged" message={refusal} />}
        </Section>
      </ScrollBody>
    </Screen>
  );
}
