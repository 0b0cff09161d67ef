import { StyleSheet, View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { abbreviateNames, getPlayerName } from '../../domain/game/describe';
import { interpretGesture } from '../../domain/game/gestures';
import type { Team } from '../../domain/game/teams';
import { listTeamsAtGamePoint } from '../../domain/game/winning';
import { Badge } from '../../ui/Badge';
import { NumberPlate } from '../../ui/NumberPlate';
import { layout, SPACE } from '../../ui/theme';
import { PlayerChip } from './PlayerChip';
import type { LiveControls } from './useLiveControls';

interface TeamSideProps {
  team: Team;
  view: GameView;
  controls: LiveControls;
  isCompact: boolean;
  winPercent: number | undefined;
}

export function TeamSide({
  team,
  view: { game, players },
  controls,
  isCompact,
  winPercent,
}: TeamSideProps) {
  const [firstId, secondId] = game.lineup[team];

  function renderChip(playerId: string | undefined) {
    if (playerId === undefined) return <View style={layout.fill} />;
    const tap = { type: 'tap', playerId } as const;
    return (
      <PlayerChip
        name={getPlayerName(players, playerId)}
        shortName={getPlayerName(abbreviateNames(players), playerId)}
        team={team}
        isSelected={playerId === controls.selectedId}
        isCatchTarget={interpretGesture(game, controls.selectedId, tap).type === 'record'}
        onPress={() => controls.handleGesture(tap)}
      />
    );
  }

  return (
    <View style={layout.row}>
      {renderChip(firstId)}
      <View style={styles.score}>
        <View accessible role="status" aria-label={`Team ${team} score ${game.score[team]}`}>
          <NumberPlate value={game.score[team]} fontSize={isCompact ? 60 : 96} />
        </View>
        <View style={styles.label}>
          {listTeamsAtGamePoint(game).includes(team) ? (
            <Badge label="Game point" tone="accent" />
          ) : (
            <Badge label={`Team ${team}`} tone={`team${team}`} />
          )}
          {winPercent !== undefined && (
            <View accessible role="img" aria-label={`Team ${team} win chance ${winPercent}%`}>
              <Badge label={`${winPercent}%`} tone="board" />
            </View>
          )}
        </View>
      </View>
      {renderChip(secondId)}
    </View>
  );
}

const styles = StyleSheet.create({
  score: { width: 124, alignItems: 'center' },
  label: { flexDirection: 'row', marginTop: -SPACE.sm },
});
