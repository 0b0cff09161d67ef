import { View } from 'react-native';
import type { Team } from '../../domain/game/teams';
import { getInitials } from '../../domain/names';
import { Badge } from '../../ui/Badge';
import { Text } from '../../ui/Text';
import { createStyles, LARGE_TARGET_SIZE, RADIUS, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PlayerChipProps {
  name: string;
  shortName: string;
  team: Team;
  isSelected: boolean;
  /** Tapping the chip records a catch. */
  isCatchTarget: boolean;
  onPress: () => void;
}

export function PlayerChip({
  name,
  shortName,
  team,
  isSelected,
  isCatchTarget,
  onPress,
}: PlayerChipProps) {
  const styles = useStyles();
  const backgroundColor = useColors()[isSelected ? 'accent' : (`team${team}` as const)];
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={isCatchTarget ? 'Records a catch' : 'Selects the thrower'}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={[styles.disc, { backgroundColor }]}>
        <Text
          variant="heading"
          color={isSelected ? 'onAccent' : 'onTeam'}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {getInitials(name)}
        </Text>
      </View>
      <Text variant="button" color="onBoard" numberOfLines={1} style={styles.name}>
        {shortName}
      </Text>
      {isCatchTarget && (
        <View style={styles.caption}>
          <Badge label="Catch" tone="plate" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  chip: { flex: 1, alignItems: 'center' },
  disc: {
    width: LARGE_TARGET_SIZE + SPACE.xs,
    height: LARGE_TARGET_SIZE + SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LARGE_TARGET_SIZE,
    borderWidth: 3,
    borderColor: colors.plate,
  },
  name: {
    maxWidth: '100%',
    fontSize: 16,
    marginTop: -SPACE.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.board,
  },
  caption: { position: 'absolute', top: -SPACE.xs },
}));
