import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { createStyles, RADIUS } from './theme';

interface NumberPlateProps {
  value: string | number;
  fontSize?: number;
  isHighlighted?: boolean;
}

const MIN_FONT_SIZE_WITH_HOLES = 40;

/** A figure on a scoreboard plate. Large plates show the holes that they hang from. */
export const NumberPlate = memo(function NumberPlate({
  value,
  fontSize = 24,
  isHighlighted,
}: NumberPlateProps) {
  const styles = useStyles();
  const isLarge = fontSize >= MIN_FONT_SIZE_WITH_HOLES;
  return (
    <View
      style={[styles.plate, isHighlighted && styles.highlighted, { minWidth: fontSize * 1.25 }]}
    >
      {isLarge && (
        <View style={styles.holes}>
          <View style={styles.hole} />
          <View style={styles.hole} />
        </View>
      )}
      <Text
        variant="figure"
        color="onPlate"
        maxFontSizeMultiplier={isLarge ? 1 : 1.4}
        style={{ fontSize }}
      >
        {value}
      </Text>
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  plate: {
    alignItems: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.outline,
    backgroundColor: colors.plate,
  },
  highlighted: { backgroundColor: colors.accent },
  holes: {
    position: 'absolute',
    top: 5,
    left: 6,
    right: 6,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  hole: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.board },
}));
