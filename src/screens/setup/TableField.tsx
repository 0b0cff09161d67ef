import { getTableLabel, listActiveTables, type League } from '../../domain/league';
import { ChipGroup } from '../../ui/ChipGroup';

interface TableFieldProps {
  league: League;
  value: string | null;
  onChange: (tableId: string | null) => void;
}

export function TableField({ league, value, onChange }: TableFieldProps) {
  const tableIds = listActiveTables(league).map((table) => table.id);
  return (
    <ChipGroup
      label="Table"
      options={[null, ...tableIds]}
      value={value}
      getOptionLabel={(tableId) => getTableLabel(league.tables, tableId)}
      onChange={onChange}
    />
  );
}
