import { xor } from 'es-toolkit';
import { View } from 'react-native';
import type { RestorePlan } from '../../db/backup/planRestore';
import { formatCount } from '../../domain/format';
import {
  describeGameDate,
  describeRules,
  formatScore,
  joinPlayerNames,
  STATUS_LABELS,
} from '../../domain/game/describe';
import type { Game } from '../../domain/game/types';
import { getTableLabel } from '../../domain/league';
import { PagedRows } from '../../ui/PagedRows';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { SPACE } from '../../ui/theme';

export interface ConflictListProps {
  plan: RestorePlan;
  /** The games and tournaments for which the backup's version is picked. */
  overwrittenIds: readonly string[];
  onChange: (overwrittenIds: string[]) => void;
}

function describeVersion(
  { players, tables }: RestorePlan,
  { lineup, score, status, tally, tableId, rules }: Game,
): string {
  const result = `${joinPlayerNames(players, lineup.A)} ${formatScore(score)} ${joinPlayerNames(players, lineup.B)}`;
  return [
    result,
    STATUS_LABELS[status],
    formatCount(tally.logLength, 'throw'),
    getTableLabel(tables, tableId),
    describeRules(rules),
  ].join(' · ');
}

export function ConflictList({ plan, overwrittenIds, onChange }: ConflictListProps) {
  const conflicts = [
    ...plan.tournamentConflicts.map(({ id, name }) => ({
      id,
      label: name,
      description:
        'Both phones settled the same match. The bracket follows one of them. The other’s games are kept as ordinary games, so delete any duplicate.',
    })),
    ...plan.conflicts.map(({ stored, incoming }) => ({
      id: stored.id,
      label: describeGameDate(stored),
      description: `This phone: ${describeVersion(plan, stored)}\nBackup: ${describeVersion(plan, incoming)}`,
    })),
  ];
  if (conflicts.length === 0) return null;

  return (
    <Section
      title={formatCount(conflicts.length, 'difference')}
      note="This phone’s version stays unless you pick the backup’s. If that changes a tournament result, the matches that depend on it are unlinked."
    >
      <View style={{ gap: SPACE.lg }}>
        {conflicts.length > 1 && (
          <SwitchRow
            label="Use the backup’s for all"
            value={overwrittenIds.length === conflicts.length}
            onChange={(isOn) => onChange(isOn ? conflicts.map(({ id }) => id) : [])}
          />
        )}
        <PagedRows
          items={conflicts}
          renderRow={({ id, label, description }) => (
            <SwitchRow
              label={`Use the backup’s: ${label}`}
              description={description}
              value={overwrittenIds.includes(id)}
              onChange={() => onChange(xor(overwrittenIds, [id]))}
            />
          )}
        />
      </View>
    </Section>
  );
}
