import { FormProvider, useForm } from 'react-hook-form';
import type { ByTeam } from '../../domain/game/teams';
import type { Score } from '../../domain/game/types';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/overlay/Sheet';
import { Section } from '../../ui/Section';
import { useRunTask } from '../shared/useTask';
import { parseScoreFields, ScoreFields } from './ScoreFields';

interface ScoreSheetProps {
  title: string;
  teamNames: ByTeam<string>;
  initialScore?: Score;
  /** Resolves to whether the score was saved. */
  onSave: (score: Score) => Promise<boolean>;
  onClose: () => void;
}

export function ScoreSheet({ title, teamNames, initialScore, onSave, onClose }: ScoreSheetProps) {
  const runTask = useRunTask();
  const form = useForm({
    defaultValues: { scoreA: String(initialScore?.A ?? ''), scoreB: String(initialScore?.B ?? '') },
  });
  const submitForm = form.handleSubmit(async (values) => {
    if (await onSave(parseScoreFields(values))) onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Save" variant="primary" onPress={() => runTask(submitForm)} />}
    >
      <Section>
        <FormProvider {...form}>
          <ScoreFields teamNames={teamNames} />
        </FormProvider>
      </Section>
    </Sheet>
  );
}
