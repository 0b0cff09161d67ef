import type { GameView } from '../../db/games/gameQueries';
import { keepPlaying } from '../../db/games/gameWrites';
import { requireValue } from '../../domain/errors';
import { describeWin } from '../../domain/game/describe';
import { findPendingWinner } from '../../domain/game/winning';
import { Board } from '../../ui/Board';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { Scoreboard } from '../gameDetail/Scoreboard';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';
import { useConfirmWin } from './useConfirmWin';

export function WinSheet({
  view: { game, players },
  onUndo,
}: {
  view: GameView;
  onUndo: () => void;
}) {
  const store = useStore();
  const runTask = useRunTask();
  const confirmWin = useConfirmWin(game.id);
  const winner = requireValue(findPendingWinner(game), 'the pending winner');
  const buttons = (
    <>
      <Button label="Confirm" variant="primary" onPress={() => runTask(confirmWin)} />
      {game.rules.redemption && (
        <Button label="Keep playing" onPress={() => runTask(() => keepPlaying(store, game.id))} />
      )}
      <Button label="Undo last action" icon="undo" onPress={onUndo} />
    </>
  );
  return (
    <Sheet title={describeWin(game.score, winner)} footer={buttons}>
      <Board>
        <Scoreboard game={{ ...game, winner }} players={players} />
      </Board>
    </Sheet>
  );
}
