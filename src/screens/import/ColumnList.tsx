import { useState } from 'react';
import {
  assignColumn,
  findColumnRole,
  GAME_ROW_ROLES,
  getCell,
  PLAYER_ROW_ROLES,
} from '../../domain/sheet/columns';
import {
  ROLE_LABELS,
  type ColumnMap,
  type ColumnRole,
  type Worksheet,
} from '../../domain/sheet/types';
import { Badge } from '../../ui/Badge';
import { ChipGroup } from '../../ui/ChipGroup';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/overlay/Sheet';
import { RowSection, Section } from '../../ui/Section';

const SAMPLE_ROW_COUNT = 3;
const MAX_SAMPLE_LENGTH = 60;

const ROLE_GROUPS: readonly { title: string; roles: readonly (ColumnRole | null)[] }[] = [
  { title: 'In any sheet', roles: [null, 'date', 'table', 'status', 'id'] },
  { title: 'With a row for each game', roles: GAME_ROW_ROLES },
  { title: 'With a row for each player', roles: PLAYER_ROW_ROLES },
];

interface ColumnListProps {
  worksheet: Worksheet;
  columns: ColumnMap;
  onChange: (columns: ColumnMap) => void;
}

function getRoleLabel(role: ColumnRole | null): string {
  return role ? ROLE_LABELS[role] : 'Not used';
}

export function ColumnList({ worksheet, columns, onChange }: ColumnListProps) {
  const [editedIndex, setEditedIndex] = useState<number>();
  const entries = worksheet.headers.map((header, index) => ({
    index,
    name: header.slice(0, MAX_SAMPLE_LENGTH) || `Column ${index + 1}`,
    role: findColumnRole(columns, index) ?? null,
    sample: worksheet.rows
      .slice(0, SAMPLE_ROW_COUNT)
      .map((row) => getCell(row, index))
      .filter(Boolean)
      .join(' · ')
      .slice(0, MAX_SAMPLE_LENGTH),
  }));
  const edited = entries.find(({ index }) => index === editedIndex);

  function selectRole(index: number, role: ColumnRole | null) {
    setEditedIndex(undefined);
    onChange(assignColumn(columns, index, role));
  }

  return (
    <RowSection title="Columns" note="Tap one to change what it holds.">
      {entries.map(({ index, name, role, sample }) => (
        <ListRow
          key={index}
          title={name}
          subtitle={sample}
          accessibleName={`${name}: ${getRoleLabel(role)}`}
          trailing={<Badge label={getRoleLabel(role)} tone={role ? 'selected' : 'divider'} />}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      {edited && (
        <Sheet title={`What does “${edited.name}” hold?`} onClose={() => setEditedIndex(undefined)}>
          {ROLE_GROUPS.map(({ title, roles }) => (
            <Section key={title} title={title}>
              <ChipGroup
                label={title}
                options={roles}
                value={edited.role}
                getOptionLabel={getRoleLabel}
                onChange={(role) => selectRole(edited.index, role)}
              />
            </Section>
          ))}
        </Sheet>
      )}
    </RowSection>
  );
}
