import { useState } from 'react';
import { View } from 'react-native';
import { editRules } from '../../db/games/gameWrites';
import type { Game } from '../../domain/game/types';
import { getLeadingScore } from '../../domain/game/winning';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { layout } from '../../ui/theme';
import { RulesField } from '../setup/RulesField';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

export function EditRulesSheet({ game, onClose }: { game: Game; onClose: () => void }) {
  const store = useStore();
  const runTask = useRunTask();
  const [rules, setRules] = useState(game.rules);

  async function saveRules() {
    await editRules(store, game.id, rules);
    onClose();
  }

  return (
    <Sheet
      title="Edit rules"
      onClose={onClose}
      footer={<Button label="Save" variant="primary" onPress={() => runTask(saveRules)} />}
    >
      <View style={layout.padded}>
        <RulesField
          value={rules}
          onChange={setRules}
          minScoreLimit={getLeadingScore(game.score) + 1}
        />
      </View>
    </Sheet>
  );
}
