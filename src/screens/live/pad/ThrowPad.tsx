import { useState } from 'react';
import { View } from 'react-native';
import { observeCanRedo, type GameView } from '../../../db/games/gameQueries';
import { updatePreferences } from '../../../db/preferences';
import { abbreviateNames, getPlayerName } from '../../../domain/game/describe';
import { getNextThrowerId, getPlayerTeam } from '../../../domain/game/throws';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { createStyles, LARGE_TARGET_SIZE, layout, SPACE } from '../../../ui/theme';
import { useStore } from '../../shared/appContext';
import { useQuery } from '../../shared/useQuery';
import { useRunTask } from '../../shared/useTask';
import type { LiveControls } from '../useLiveControls';
import { MoreThrowsSheet } from './MoreThrowsSheet';
import { PadButton } from './PadButton';
import { OutcomeButtons, PointButtons } from './ThrowButtons';

interface ThrowPadProps {
  view: GameView;
  controls: LiveControls;
  isCollapsed: boolean;
}

export function ThrowPad({ view, controls, isCollapsed }: ThrowPadProps) {
  const { game, players } = view;
  const styles = useStyles();
  const store = useStore();
  const runTask = useRunTask();
  const canRedo = useQuery(observeCanRedo, game.id);
  const [isMoreOpen, setIsMoreOpen] = useState(false);

  const throwerId = controls.selectedId ?? getNextThrowerId(game);
  const isPointsOnly = game.rules.recording === 'pointsOnly';
  const Buttons = isPointsOnly ? PointButtons : OutcomeButtons;
  const togglePad = () => updatePreferences(store, { isPadCollapsed: !isCollapsed });

  return (
    <View style={[layout.contentWidth, styles.pad]}>
      <View style={styles.toolbar}>
        <IconButton
          icon={isCollapsed ? 'collapse' : 'expand'}
          label={isCollapsed ? 'Show throw pad' : 'Hide throw pad'}
          onPress={() => runTask(togglePad)}
        />
        <Text
          variant="button"
          color="onBoard"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={styles.turn}
        >
          {isPointsOnly
            ? 'Who scored?'
            : `${getPlayerName(abbreviateNames(players), throwerId)} is up`}
        </Text>
        <IconButton
          icon="undo"
          label="Undo"
          onPress={controls.submitUndo}
          style={styles.historyButton}
        />
        <IconButton
          icon="redo"
          label="Redo"
          disabled={!canRedo}
          onPress={controls.submitRedo}
          style={styles.historyButton}
        />
      </View>
      {!isCollapsed && (
        <Buttons
          view={view}
          controls={controls}
          team={getPlayerTeam(game, throwerId)}
          moreButton={
            <PadButton
              label="More"
              tone="boardRaised"
              onPress={() => setIsMoreOpen(true)}
              style={styles.moreButton}
            />
          }
        />
      )}
      {isMoreOpen && (
        <MoreThrowsSheet
          view={view}
          initialThrowerId={throwerId}
          onThrow={controls.submitThrow}
          onClose={() => setIsMoreOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  pad: { gap: SPACE.xs, padding: SPACE.xs },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  turn: { flex: 1, fontSize: 22 },
  historyButton: { backgroundColor: colors.boardRaised },
  moreButton: { flexGrow: 0, flexBasis: LARGE_TARGET_SIZE },
}));
