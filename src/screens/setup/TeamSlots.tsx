import { range } from 'es-toolkit';
import { View } from 'react-native';
import { getPlayerName, type PlayerNames } from '../../domain/game/describe';
import { MAX_TEAM_SIZE, type Team } from '../../domain/game/teams';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStyles, layout, RADIUS, SPACE, TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface TeamSlotsProps {
  team: Team;
  playerIds: readonly string[];
  players: PlayerNames;
  isActive: boolean;
  onActivate: () => void;
  onRemove: (playerId: string) => void;
}

export function TeamSlots({
  team,
  playerIds,
  players,
  isActive,
  onActivate,
  onRemove,
}: TeamSlotsProps) {
  const styles = useStyles();
  const teamColor = useColors()[`team${team}`];
  return (
    <View style={[styles.team, { borderColor: teamColor }]}>
      <Touchable
        aria-label={`Team ${team}`}
        isSelected={isActive}
        onPress={onActivate}
        style={[styles.slot, isActive && { backgroundColor: teamColor }]}
      >
        <Text variant="button" color={isActive ? 'onTeam' : `team${team}Text`} style={layout.fill}>
          Team {team}
        </Text>
        {isActive && <Icon name="check" color="onTeam" size={18} />}
      </Touchable>
      {playerIds.map((playerId) => (
        <Touchable
          key={playerId}
          aria-label={`Remove ${getPlayerName(players, playerId)}`}
          onPress={() => onRemove(playerId)}
          style={[styles.slot, styles.divided]}
        >
          <Text variant="strong" numberOfLines={2} style={layout.fill}>
            {getPlayerName(players, playerId)}
          </Text>
          <Icon name="close" color="textMuted" size={18} />
        </Touchable>
      ))}
      {range(playerIds.length, MAX_TEAM_SIZE).map((index) => (
        <Touchable
          key={index}
          aria-hidden
          tabIndex={-1}
          onPress={onActivate}
          style={[styles.slot, styles.divided]}
        >
          <Text variant="caption" color="textMuted">
            {index === 0 ? 'Pick a player' : 'Partner (optional)'}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  team: { flex: 1, borderRadius: RADIUS, borderWidth: 2, backgroundColor: colors.surface },
  slot: {
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
  },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
}));
