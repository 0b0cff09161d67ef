import { View } from 'react-native';
import { MaxFontScaleContext, Text } from './Text';
import { createStyles, SPACE, type ColorName } from './theme';

interface DataTableRow {
  header: string;
  headerColor?: ColorName;
  cells: readonly (string | number)[];
}

interface DataTableProps {
  label: string;
  /** The first entry titles the column of row headers. */
  columns: readonly string[];
  rows: readonly DataTableRow[];
}

export function DataTable({ label, columns, rows }: DataTableProps) {
  const styles = useStyles();
  // Phones have no table semantics, so each row reads out its own column titles.
  const describeRow = ({ header, cells }: DataTableRow) =>
    `${header}: ${cells.map((cell, index) => `${columns[index + 1] ?? ''} ${cell}`).join(', ')}`;
  return (
    <MaxFontScaleContext value={1.15}>
      <View role="table" aria-label={label}>
        <View role="row" style={styles.row}>
          {columns.map((column, index) => (
            <Text
              key={index}
              role="columnheader"
              variant="label"
              color="textMuted"
              style={[index === 0 ? styles.rowHeader : styles.cell, styles.columnHeader]}
            >
              {column}
            </Text>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View
            key={rowIndex}
            accessible
            role="row"
            aria-label={describeRow(row)}
            style={styles.row}
          >
            <Text
              role="rowheader"
              variant="captionStrong"
              color={row.headerColor}
              style={styles.rowHeader}
            >
              {row.header}
            </Text>
            {row.cells.map((cell, index) => (
              <Text key={index} role="cell" variant="button" style={styles.cell}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  columnHeader: { fontSize: 13, letterSpacing: 0, textTransform: 'none' },
  rowHeader: { flex: 1.7, minWidth: 0 },
  cell: { flex: 1, textAlign: 'right' },
}));
