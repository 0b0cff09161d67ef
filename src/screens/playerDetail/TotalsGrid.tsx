import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '../../domain/format';
import { formatFigure, listRelevantFigures, type Figure } from '../../domain/stats/figures';
import type { PlayerStats } from '../../domain/stats/playerStats';
import { Notice } from '../../ui/Notice';
import { RowSection } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { createStyles, layout, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const COLUMN_COUNT = 3;

function describeScope({ unfinishedGames }: PlayerStats): string {
  const hint = 'Tap a figure to see what it means.';
  if (unfinishedGames === 0) return hint;
  return `Throws, valid %, points, catches and catch rate include ${formatCount(unfinishedGames, 'abandoned or in-progress game')}. ${hint}`;
}

export function TotalsGrid({ stats }: { stats: PlayerStats }) {
  const styles = useStyles();
  const [explained, setExplained] = useState<Figure>();
  return (
    <RowSection title="Totals" note={describeScope(stats)}>
      {chunk(listRelevantFigures(stats), COLUMN_COUNT).map((figures, rowIndex) => (
        <View key={rowIndex}>
          <View style={styles.row}>
            {figures.map((figure) => (
              <Touchable
                key={figure.label}
                aria-label={`${figure.label} ${formatFigure(figure, stats)}`}
                aria-expanded={figure === explained}
                onPress={() => setExplained(figure === explained ? undefined : figure)}
                style={[styles.cell, figure === explained && styles.explainedCell]}
              >
                <Text variant="figure" maxFontSizeMultiplier={1.5}>
                  {formatFigure(figure, stats)}
                </Text>
                <Text variant="caption" color="textMuted" style={layout.centerText}>
                  {figure.label}
                </Text>
              </Touchable>
            ))}
          </View>
          {explained && figures.includes(explained) && <Notice message={explained.explanation} />}
        </View>
      ))}
    </RowSection>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 1, paddingBottom: 1, backgroundColor: colors.divider },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    backgroundColor: colors.surface,
  },
  explainedCell: { backgroundColor: colors.accentTint },
}));
