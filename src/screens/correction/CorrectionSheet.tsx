import { useState } from 'react';
import { View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { correctLog } from '../../db/games/revisionWrites';
import type { Correction } from '../../domain/game/correction';
import { abbreviateNames, describeThrow } from '../../domain/game/describe';
import type { Action } from '../../domain/game/types';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { useShowToast } from '../../ui/overlay/Toast';
import { layout } from '../../ui/theme';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';
import { ThrowEditor } from './ThrowEditor';
import { useConfirmCorrection } from './useConfirmCorrection';

const TITLE_PREFIXES = {
  replace: 'Fix',
  insertBefore: 'Insert before',
  insertAfter: 'Insert after',
};

interface CorrectionSheetProps {
  view: GameView;
  action: Action;
  onClose: () => void;
}

export function CorrectionSheet({ view, action, onClose }: CorrectionSheetProps) {
  const store = useStore();
  const runTask = useRunTask();
  const showToast = useShowToast();
  const confirmWarnings = useConfirmCorrection();
  const [operation, setOperation] = useState<keyof typeof TITLE_PREFIXES>('replace');

  function submitCorrection(correction: Correction) {
    runTask(async () => {
      if (!(await correctLog(store, view.game.id, correction, confirmWarnings))) return;
      const text =
        correction.operation === 'remove'
          ? `Removed: ${describeThrow(view.players, action)}`
          : `Saved: ${describeThrow(view.players, correction.thrown)}`;
      showToast({ text });
      onClose();
    });
  }

  return (
    <Sheet
      title={`${TITLE_PREFIXES[operation]}: ${describeThrow(abbreviateNames(view.players), action)}`}
      onClose={onClose}
    >
      <ThrowEditor
        key={operation}
        view={view}
        original={operation === 'replace' ? action : undefined}
        onSubmit={(thrown) => submitCorrection({ operation, actionId: action.id, thrown })}
      />
      {operation === 'replace' && (
        <View style={[layout.padded, layout.stack]}>
          <View style={layout.columns}>
            <Button
              label="Insert before"
              onPress={() => setOperation('insertBefore')}
              style={layout.fill}
            />
            <Button
              label="Insert after"
              onPress={() => setOperation('insertAfter')}
              style={layout.fill}
            />
          </View>
          <Button
            label="Remove throw"
            icon="delete"
            variant="danger"
            onPress={() => submitCorrection({ operation: 'remove', actionId: action.id })}
          />
        </View>
      )}
    </Sheet>
  );
}
