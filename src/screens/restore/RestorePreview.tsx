import type { RestorePlan } from '../../db/backup/planRestore';
import { formatCount, formatDateTime } from '../../domain/format';
import { ListRow } from '../../ui/ListRow';
import { NumberPlate } from '../../ui/NumberPlate';
import { ScrollBody } from '../../ui/Screen';
import { RowSection, Section } from '../../ui/Section';
import { ConflictList, type ConflictListProps } from './ConflictList';

export function listAdditions(plan: RestorePlan) {
  return [
    { title: 'Games', count: plan.newGameCount },
    { title: 'Players', count: plan.match.newPlayers.length },
    { title: 'Tables', count: plan.match.newTables.filter((table) => !table.deleted).length },
    { title: 'Photos', count: plan.newPhotoCount },
    { title: 'Tournaments, new or with new results', count: plan.changedTournamentCount },
  ].filter(({ count }) => count > 0);
}

export function RestorePreview({ createdAt, ...props }: ConflictListProps & { createdAt: number }) {
  const additions = listAdditions(props.plan);
  const identicalGames = formatCount(
    props.plan.identicalGameCount,
    'game in it is',
    'games in it are',
  );
  return (
    <ScrollBody>
      <Section
        title={`Backup of ${formatDateTime(createdAt)}`}
        note={`The whole file is in order. ${identicalGames} already on this phone.`}
      />
      <RowSection title={additions.length > 0 ? 'Restoring adds' : 'Nothing to add'}>
        {additions.map(({ title, count }) => (
          <ListRow key={title} title={title} trailing={<NumberPlate value={count} />} />
        ))}
      </RowSection>
      <ConflictList {...props} />
    </ScrollBody>
  );
}
