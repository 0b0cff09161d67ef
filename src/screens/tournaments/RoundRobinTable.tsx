import type { TournamentView } from '../../db/tournaments/tournamentQueries';
import { formatSigned } from '../../domain/format';
import { getEntrantName } from '../../domain/tournament/describe';
import { FORMATS } from '../../domain/tournament/validation';
import { DataTable } from '../../ui/DataTable';
import { RowSection } from '../../ui/Section';

export function RoundRobinTable({
  view: { league, tournament, bracket },
}: {
  view: TournamentView;
}) {
  if (bracket.standings.length === 0) return null;
  const rows = bracket.standings.map(({ entrantIndex, wins, losses, pointDifference }, index) => ({
    header: `${index + 1}. ${getEntrantName(league.players, tournament, entrantIndex)}`,
    cells: [wins, losses, formatSigned(pointDifference)],
  }));
  return (
    <RowSection title="Standings" note={FORMATS.roundRobin.description}>
      <DataTable label="Standings" columns={['Team', 'Won', 'Lost', 'Point diff.']} rows={rows} />
    </RowSection>
  );
}
