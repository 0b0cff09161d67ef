import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { startGame } from '../../db/games/gameWrites';
import { createLineupDraft, EMPTY_LINEUP, type LineupDraft } from '../../domain/game/lineupDraft';
import { DEFAULT_RULES, rulesSchema } from '../../domain/game/rules';
import { getLineupError } from '../../domain/game/teams';
import type { Game, GameSetup } from '../../domain/game/types';
import { getRepeatSetup } from '../../domain/league';
import { Button } from '../../ui/Button';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { FieldError } from '../../ui/TextField';
import type { ScreenProps } from '../routes';
import { useStore } from '../shared/appContext';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useLeague } from '../shared/useQuery';
import { useRunTask } from '../shared/useTask';
import { BusyPlayersNotice } from './BusyPlayersNotice';
import { LineupField } from './LineupField';
import { Matchup } from './Matchup';
import { RulesField } from './RulesField';
import { TableField } from './TableField';

const TITLE = 'Game setup';
const DEFAULT_SETUP: GameSetup = { tableId: null, lineup: EMPTY_LINEUP, rules: DEFAULT_RULES };

const setupSchema = z.object({
  draft: z.custom<LineupDraft>(),
  tableId: z.string().nullable(),
  rules: rulesSchema,
});

export function GameSetupScreen({ navigation, route }: ScreenProps<'GameSetup'>) {
  const store = useStore();
  const league = useLeague();
  const runTask = useRunTask();
  const preset = route.params?.preset ?? DEFAULT_SETUP;
  const form = useForm({
    resolver: zodResolver(setupSchema),
    defaultValues: {
      draft: createLineupDraft(preset.lineup),
      tableId: preset.tableId,
      rules: preset.rules,
    },
  });
  const [{ lineup }, tableId, rules] = useWatch({
    control: form.control,
    name: ['draft', 'tableId', 'rules'],
  });
  if (!league) return <LoadingScreen title={TITLE} />;

  const isLineupValid = getLineupError(lineup) === undefined;
  const lastGame = league.games.findLast((game) => game.rules.recording !== 'resultOnly');
  const copySetup = (game: Game) => {
    const setup = getRepeatSetup(league.tables, game);
    form.setValue('tableId', setup.tableId);
    form.setValue('rules', setup.rules);
  };
  const submitForm = form.handleSubmit(async ({ draft, ...values }) => {
    const game = await startGame(store, { ...values, lineup: draft.lineup });
    navigation.replace('Live', { gameId: game.id });
  });

  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="Start"
          variant="primary"
          disabled={!isLineupValid}
          onPress={() => runTask(submitForm)}
        />
      }
    >
      <ScrollBody>
        <Section>
          <FormProvider {...form}>
            <LineupField league={league} />
          </FormProvider>
          {isLineupValid && (
            <Matchup
              lineup={lineup}
              rules={rules}
              onChange={(value) => form.setValue('draft', createLineupDraft(value))}
            />
          )}
          <BusyPlayersNotice league={league} lineup={lineup} />
        </Section>
        {lastGame && (
          <Section>
            <Button label="Same as last game" icon="repeat" onPress={() => copySetup(lastGame)} />
          </Section>
        )}
        <Section title="Table">
          <TableField
            league={league}
            value={tableId}
            onChange={(value) => form.setValue('tableId', value)}
          />
        </Section>
        <Section title="Rules">
          <RulesField value={rules} onChange={(value) => form.setValue('rules', value)} />
          <FieldError message={form.formState.errors.rules?.scoreLimit?.message} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
