import { countBy } from 'es-toolkit';
import { revertImport } from '../../db/sheets/revertImport';
import { formatCount, formatDateTime } from '../../domain/format';
import type { SheetImport } from '../../domain/league';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { useRunWithProgress } from '../../ui/overlay/Progress';
import { ScrollBody } from '../../ui/Screen';
import { RowSection } from '../../ui/Section';
import { useStore } from '../shared/appContext';
import { useLeague } from '../shared/useQuery';
import { INTERRUPTED_TEXT, useConfirmWarnings, useRunTask } from '../shared/useTask';

export function ImportHistory() {
  const store = useStore();
  const league = useLeague();
  const runTask = useRunTask();
  const runWithProgress = useRunWithProgress();
  const confirmRevert = useConfirmWarnings({
    title: 'Take back this import?',
    confirmLabel: 'Take it back',
    isDestructive: true,
  });
  if (!league) return <LoadingState />;
  if (league.imports.size === 0) {
    return (
      <EmptyState
        icon="log"
        title="Bring in your league’s history"
        message="Choose a CSV, TSV or .xlsx file with names and scores. You check a preview first, and can take the import back."
      />
    );
  }

  const gameCounts = countBy(league.games, (game) => game.importId ?? '');
  const describeGames = ({ id }: SheetImport) => formatCount(gameCounts[id] ?? 0, 'game');
  const imports = [...league.imports.values()].sort(
    (first, second) => second.createdAt - first.createdAt,
  );

  async function confirmAndRevert(sheetImport: SheetImport) {
    const warning = `This removes its ${describeGames(sheetImport)}, and the players and tables that it added and nothing else uses.`;
    if (!(await confirmRevert([warning]))) return;
    await runWithProgress('Taking it back', (onProgress) =>
      revertImport(store, sheetImport.id, onProgress),
    );
  }

  return (
    <ScrollBody>
      <RowSection title="Earlier imports" note="Importing a sheet again adds only its new games.">
        {imports.map((sheetImport) => (
          <ListRow
            key={sheetImport.id}
            title={sheetImport.fileName}
            subtitle={`${describeGames(sheetImport)} · ${formatDateTime(sheetImport.createdAt)}`}
            trailing={
              <Button
                label="Take back"
                accessibleName={`Take back ${sheetImport.fileName}`}
                onPress={() => runTask(() => confirmAndRevert(sheetImport), INTERRUPTED_TEXT)}
                style={{ maxWidth: '45%' }}
              />
            }
          />
        ))}
      </RowSection>
    </ScrollBody>
  );
}
