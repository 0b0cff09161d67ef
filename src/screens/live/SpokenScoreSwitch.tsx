import { updatePreferences, type Preferences } from '../../db/preferences';
import { SwitchRow } from '../../ui/SwitchRow';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

export function SpokenScoreSwitch({ preferences }: { preferences: Preferences }) {
  const store = useStore();
  const runTask = useRunTask();
  return (
    <SwitchRow
      label="Speak the score"
      description="Says the score out loud whenever it changes."
      value={preferences.isScoreSpoken}
      onChange={(isScoreSpoken) => runTask(() => updatePreferences(store, { isScoreSpoken }))}
    />
  );
}
