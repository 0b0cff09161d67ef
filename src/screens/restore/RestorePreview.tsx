import type { GameConflict, RestorePlan } from '../../db/backup/planRestore';
import { formatCount, formatDateTime } from '../../domain/format';
import {
  describeGameDate,
  formatScore,
  joinPlayerNames,
  STATUS_LABELS,
} from '../../domain/game/describe';
import type { Game } from '../../domain/game/types';
import { ListRow } from '../../ui/ListRow';
import { NumberPlate } from '../../ui/NumberPlate';
import { PagedRows } from '../../ui/PagedRows';
import { ScrollBody } from '../../ui/Screen';
import { RowSection, Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

interface RestorePreviewProps {
  createdAt: number;
  plan: RestorePlan;
  overwrittenIds: readonly string[];
  onToggleOverwrite: (gameId: string) => void;
}

export function listAdditions(plan: RestorePlan) {
  return [
    { title: 'Games', count: plan.newGameCount },
    { title: 'Players', count: plan.match.newPlayers.length },
    { title: 'Tables', count: plan.match.newTables.filter((table) => !table.deleted).length },
    { title: 'Photos', count: plan.newPhotoCount },
    { title: 'Tournaments, new or with new results', count: plan.changedTournamentCount },
  ].filter(({ count }) => count > 0);
}

export function RestorePreview({
  createdAt,
  plan,
  overwrittenIds,
  onToggleOverwrite,
}: RestorePreviewProps) {
  const additions = listAdditions(plan);
  const describeVersion = ({ lineup, score, status, tally }: Game) =>
    `${joinPlayerNames(plan.players, lineup.A)} ${formatScore(score)} ${joinPlayerNames(plan.players, lineup.B)}, ${STATUS_LABELS[status]}, ${formatCount(tally.logLength, 'throw')}`;

  const renderConflict = ({ stored, incoming }: GameConflict) => (
    <SwitchRow
      label={`Use the backup’s: ${describeGameDate(stored)}`}
      description={`This phone: ${describeVersion(stored)}\nBackup: ${describeVersion(incoming)}`}
      value={overwrittenIds.includes(stored.id)}
      onChange={() => onToggleOverwrite(stored.id)}
    />
  );

  return (
    <ScrollBody>
      <Section
        title={`Backup of ${formatDateTime(createdAt)}`}
        note={`The whole file is in order. ${formatCount(plan.identicalGameCount, 'game in it is', 'games in it are')} already on this phone.`}
      />
      <RowSection title={additions.length > 0 ? 'Restoring adds' : 'Nothing to add'}>
        {additions.map(({ title, count }) => (
          <ListRow key={title} title={title} trailing={<NumberPlate value={count} />} />
        ))}
      </RowSection>
      {plan.conflicts.length > 0 && (
        <Section
          title={formatCount(plan.conflicts.length, 'game differs', 'games differ')}
          note="This phone’s version stays unless you pick the backup’s. If that changes a tournament result, the matches that depend on it are unlinked."
        >
          <PagedRows items={plan.conflicts} renderRow={renderConflict} />
        </Section>
      )}
    </ScrollBody>
  );
}
