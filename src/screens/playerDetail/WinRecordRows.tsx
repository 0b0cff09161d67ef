import { formatPercent } from '../../domain/format';
import type { Named } from '../../domain/names';
import type { BreakdownEntry } from '../../domain/stats/breakdowns';
import { formatWinRecord, getWinRate } from '../../domain/stats/rates';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';

const PERCENT_STYLE = { minWidth: 56, textAlign: 'right' } as const;

interface WinRecordRowsProps<Subject> {
  title: string;
  emptyNote: string;
  entries: readonly BreakdownEntry<Subject>[];
  onSelect?: (subject: Subject) => void;
}

export function WinRecordRows<Subject extends Named>({
  title,
  emptyNote,
  entries,
  onSelect,
}: WinRecordRowsProps<Subject>) {
  return (
    <RowSection title={title} note={entries.length === 0 ? emptyNote : undefined}>
      {entries.map((entry) => (
        <ListRow
          key={entry.subject.name}
          title={entry.subject.name}
          onPress={onSelect && (() => onSelect(entry.subject))}
          trailing={
            <>
              <Text color="textMuted" maxFontSizeMultiplier={1.3}>
                {formatWinRecord(entry)}
              </Text>
              <Text variant="figure" maxFontSizeMultiplier={1.3} style={PERCENT_STYLE}>
                {formatPercent(getWinRate(entry))}
              </Text>
            </>
          }
        />
      ))}
    </RowSection>
  );
}
