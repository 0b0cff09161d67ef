import { useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { enterResult } from '../../db/games/enterResult';
import { createLineupDraft, EMPTY_LINEUP } from '../../domain/game/lineupDraft';
import { getLineupError } from '../../domain/game/teams';
import { getNoonTimestamp } from '../../domain/sheet/buildGames';
import { formatIsoDate, parseDateCell } from '../../domain/sheet/dates';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { useShowToast } from '../../ui/overlay/Toast';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { LineupField } from '../setup/LineupField';
import { TableField } from '../setup/TableField';
import { useStore } from '../shared/appContext';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useDiscardPrompt } from '../shared/useDiscardPrompt';
import { useLeague } from '../shared/useQuery';
import { useRunTask } from '../shared/useTask';
import { parseScoreFields, ScoreFields } from './ScoreFields';

const TITLE = 'Enter a result';

/** Null for an empty field, and undefined for text that is no unambiguous past date. */
function parseStartTime(text: string, now: number): number | null | undefined {
  if (text.trim() === '') return null;
  const { dayFirst: date, monthFirst } = parseDateCell(text.trim());
  const today = formatIsoDate(now);
  if (date === null || date !== monthFirst || date > today) return undefined;
  return date === today ? now : getNoonTimestamp(date);
}

export function EnterResultScreen() {
  const store = useStore();
  const league = useLeague();
  const runTask = useRunTask();
  const showToast = useShowToast();
  const [now] = useState(() => store.clock.getTime());
  const today = formatIsoDate(now);
  const form = useForm({
    defaultValues: {
      draft: createLineupDraft(EMPTY_LINEUP),
      scoreA: '',
      scoreB: '',
      date: today,
      tableId: null as string | null,
    },
  });
  const [{ lineup }, tableId] = useWatch({ control: form.control, name: ['draft', 'tableId'] });
  const closeForm = useDiscardPrompt(form.formState.isDirty);
  if (!league) return <LoadingScreen title={TITLE} />;

  const validateDate = (text: string) =>
    parseStartTime(text, now) !== undefined || `Enter a date up to today, written as ${today}`;
  const submitForm = form.handleSubmit(async (values) => {
    await enterResult(store, {
      lineup,
      tableId,
      score: parseScoreFields(values),
      startedAt: parseStartTime(values.date, now) ?? null,
    });
    showToast({ text: 'Result added to Games' });
    closeForm();
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Save"
          variant="primary"
          disabled={getLineupError(lineup) !== undefined}
          onPress={() => runTask(submitForm)}
        />
      }
    >
      <ScrollBody>
        <FormProvider {...form}>
          <Section>
            <LineupField league={league} />
          </Section>
          <Section>
            <ScoreFields teamNames={{ A: 'Team A', B: 'Team B' }} />
            <FormTextField
              control={form.control}
              name="date"
              rules={{ validate: validateDate }}
              label="Date (optional)"
              placeholder="No date"
              keyboardType="numbers-and-punctuation"
            />
          </Section>
        </FormProvider>
        <Section title="Table">
          <TableField
            league={league}
            value={tableId}
            onChange={(value) => form.setValue('tableId', value)}
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
