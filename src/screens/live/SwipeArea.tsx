import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Game } from '../../domain/game/types';
import { Button } from '../../ui/Button';
import { Toast } from '../../ui/overlay/Toast';
import { layout, TARGET_SIZE } from '../../ui/theme';
import { useRunTask } from '../shared/useTask';
import { GestureLegend } from './GestureLegend';
import { PadButton } from './pad/PadButton';
import { useConfirmWin } from './useConfirmWin';
import type { LiveControls } from './useLiveControls';

const TOAST_HEIGHT = 32;

interface SwipeAreaProps {
  game: Game;
  controls: LiveControls;
  /** Replaces the legend while the log is open. */
  log: ReactNode;
}

export function SwipeArea({ game, controls, log }: SwipeAreaProps) {
  const runTask = useRunTask();
  const confirmWin = useConfirmWin(game.id);
  return (
    <View style={layout.fill}>
      <View role="group" aria-label="Swipe area" style={styles.area}>
        {log ?? (
          <GestureLegend
            isPointsOnly={game.rules.recording === 'pointsOnly'}
            hasSelection={controls.selectedId !== null}
          />
        )}
      </View>
      <View style={[layout.row, styles.buttons]}>
        <PadButton
          label="Change thrower"
          tone="board"
          onPress={controls.clearSelection}
          style={styles.button}
        />
        {game.keepPlaying && (
          <Button
            label="Confirm win"
            variant="primary"
            onPress={() => runTask(confirmWin)}
            style={styles.button}
          />
        )}
      </View>
      <Toast message={controls.toast} top={0} />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center', paddingTop: TOAST_HEIGHT, paddingBottom: 2 },
  buttons: { justifyContent: 'center' },
  button: { flexGrow: 0, flexBasis: 'auto', minHeight: TARGET_SIZE, paddingHorizontal: 16 },
});
