import { memo } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, RADIUS, SPACE } from '../../ui/theme';

const ENTRIES: readonly { icon: IconName; label: string; needsEveryThrow?: boolean }[] = [
  { icon: 'up', label: 'Point' },
  { icon: 'sideways', label: 'Valid', needsEveryThrow: true },
  { icon: 'down', label: 'Miss', needsEveryThrow: true },
  { icon: 'hold', label: 'Hold to undo' },
];

interface GestureLegendProps {
  isPointsOnly: boolean;
  hasSelection: boolean;
}

export const GestureLegend = memo(function GestureLegend({
  isPointsOnly,
  hasSelection,
}: GestureLegendProps) {
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {!hasSelection && (
        <Text variant="caption" color="onBoardMuted">
          Tap who throws, then swipe
        </Text>
      )}
      <View style={styles.entries}>
        {ENTRIES.filter((entry) => !(isPointsOnly && entry.needsEveryThrow)).map(
          ({ icon, label }) => (
            <View key={icon} style={styles.entry}>
              <Icon name={icon} color="onBoardMuted" size={14} />
              <Text variant="caption" color="onBoardMuted" maxFontSizeMultiplier={1}>
                {label}
              </Text>
            </View>
          ),
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  legend: {
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS,
    backgroundColor: colors.board,
  },
  entries: { flexDirection: 'row', gap: SPACE.sm },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
