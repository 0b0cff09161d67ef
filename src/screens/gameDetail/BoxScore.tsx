import type { GameView } from '../../db/games/gameQueries';
import { formatPercent } from '../../domain/format';
import { getPlayerName } from '../../domain/game/describe';
import { listEnabledHouseKinds } from '../../domain/game/rules';
import { getPlayerTally } from '../../domain/game/scoring';
import { TEAMS } from '../../domain/game/teams';
import { THROW_KINDS } from '../../domain/game/throwKinds';
import type { PlayerTally } from '../../domain/game/types';
import { getCatchCount, getValidRate } from '../../domain/stats/rates';
import { DataTable } from '../../ui/DataTable';
import { RowSection } from '../../ui/Section';

interface Column {
  title: string;
  getCell: (tally: PlayerTally) => string | number;
}

const POINTS_COLUMN: Column = { title: 'Points', getCell: (tally) => tally.points };
const EVERY_THROW_COLUMNS: Column[] = [
  { title: 'Throws', getCell: (tally) => tally.throws },
  { title: 'Valid', getCell: (tally) => tally.validThrows },
  { title: 'Valid %', getCell: (tally) => formatPercent(getValidRate(tally)) },
  POINTS_COLUMN,
  { title: 'Catches', getCell: getCatchCount },
];

function TallyTable({
  title,
  columns,
  view: { game, players },
}: {
  title: string;
  columns: Column[];
  view: GameView;
}) {
  const rows = TEAMS.flatMap((team) =>
    game.lineup[team].map((playerId) => ({
      header: getPlayerName(players, playerId),
      headerColor: `team${team}Text` as const,
      cells: columns.map((column) => column.getCell(getPlayerTally(game, playerId))),
    })),
  );
  return (
    <RowSection title={title}>
      <DataTable
        label={title}
        columns={['Player', ...columns.map((column) => column.title)]}
        rows={rows}
      />
    </RowSection>
  );
}

export function BoxScore({ view }: { view: GameView }) {
  const { rules } = view.game;
  const houseColumns = listEnabledHouseKinds(rules).map((kind): Column => ({
    title: THROW_KINDS[kind].pluralLabel,
    getCell: (tally) => tally.kindCounts[kind] ?? 0,
  }));
  return (
    <>
      <TallyTable
        title="Box score"
        columns={rules.recording === 'everyThrow' ? EVERY_THROW_COLUMNS : [POINTS_COLUMN]}
        view={view}
      />
      {houseColumns.length > 0 && (
        <TallyTable title="House throws" columns={houseColumns} view={view} />
      )}
    </>
  );
}
