import { useState } from 'react';
import { View } from 'react-native';
import { editRules } from '../../db/games/gameWrites';
import { listEnabledHouseKinds } from '../../domain/game/rules';
import type { Game } from '../../domain/game/types';
import { getLeadingScore } from '../../domain/game/winning';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/overlay/Sheet';
import { layout } from '../../ui/theme';
import { RulesField } from '../setup/RulesField';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

export function EditRulesSheet({ game, onClose }: { game: Game; onClose: () => void }) {
  const store = useStore();
  const runTask = useRunTask();
  const [rules, setRules] = useState(game.rules);
  const rescoresThrows =
    game.tally.logLength > 0 &&
    listEnabledHouseKinds(game.rules).some(
      (kind) => rules.housePoints[kind] !== game.rules.housePoints[kind],
    );

  async function saveRules() {
    await editRules(store, game.id, rules);
    onClose();
  }

  return (
    <Sheet
      title="Edit rules"
      onClose={onClose}
      footer={
        <>
          {rescoresThrows && (
            <Notice message="A new value also applies to the throws already made, so the score may change." />
          )}
          <Button label="Save" variant="primary" onPress={() => runTask(saveRules)} />
        </>
      }
    >
      <View style={layout.padded}>
        <RulesField
          value={rules}
          onChange={setRules}
          isRecordingLocked={game.tally.logLength > 0}
          minScoreLimit={getLeadingScore(game.score) + 1}
        />
      </View>
    </Sheet>
  );
}
