import { format as formatDate } from 'date-fns';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { createTournament, type TournamentSetup } from '../../db/tournaments/tournamentWrites';
import { formatCount } from '../../domain/format';
import { getPlayerName } from '../../domain/game/describe';
import { DEFAULT_RULES } from '../../domain/game/rules';
import { getNameError } from '../../domain/names';
import type { PlayerSort } from '../../domain/stats/standings';
import {
  createTournamentDraft,
  findUnpairedPlayerId,
  type TournamentDraft,
} from '../../domain/tournament/draft';
import { TOURNAMENT_FORMATS } from '../../domain/tournament/types';
import { FORMATS, getTournamentError } from '../../domain/tournament/validation';
import { Button } from '../../ui/Button';
import { ChipGroup } from '../../ui/ChipGroup';
import { FormTextField } from '../../ui/FormTextField';
import { Screen, ScrollBody } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import type { ScreenProps } from '../routes';
import { RulesField } from '../setup/RulesField';
import { useStore } from '../shared/appContext';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useDiscardPrompt } from '../shared/useDiscardPrompt';
import { useLeague, useRatings } from '../shared/useQuery';
import { useConfirmWarnings, useRunTask } from '../shared/useTask';
import { EntrantsField } from './EntrantsField';
import { TablesField } from './TablesField';

const TITLE = 'New tournament';

type FormValues = Omit<TournamentSetup, 'entrants'> & { draft: TournamentDraft };

function createDefaultValues(now: number, sort: PlayerSort = 'skillRating'): FormValues {
  return {
    name: `${formatDate(now, 'MMM d')} tournament`,
    format: 'singleElimination',
    rules: DEFAULT_RULES,
    tableIds: [],
    draft: createTournamentDraft(sort),
  };
}

export function TournamentSetupScreen({ navigation, route }: ScreenProps<'TournamentSetup'>) {
  const store = useStore();
  const league = useLeague();
  const ratings = useRatings();
  const runTask = useRunTask();
  const confirmUnpaired = useConfirmWarnings({
    title: 'Leave one player out?',
    confirmLabel: 'Create anyway',
  });
  const form = useForm({
    defaultValues: createDefaultValues(store.clock.getTime(), route.params?.sort),
  });
  const [draft, format, rules, tableIds] = useWatch({
    control: form.control,
    name: ['draft', 'format', 'rules', 'tableIds'],
  });
  const closeForm = useDiscardPrompt(form.formState.isDirty);
  if (!league || !ratings) return <LoadingScreen title={TITLE} />;

  const { entrants } = draft;
  const tournamentError = getTournamentError({ format, entrants });
  const submitForm = form.handleSubmit(async ({ name }) => {
    const unpairedId = findUnpairedPlayerId(draft);
    if (
      unpairedId &&
      !(await confirmUnpaired([
        `${getPlayerName(league.players, unpairedId)} has no partner and sits this one out.`,
      ]))
    )
      return;
    const { id } = await createTournament(store, { name, format, rules, tableIds, entrants });
    closeForm(() => navigation.replace('Tournament', { tournamentId: id }));
  });

  const footer = (
    <>
      <Text variant="caption" color="textMuted" style={layout.centerText}>
        {tournamentError ??
          `${formatCount(entrants.length, 'team')} · ${FORMATS[format].label} · First to ${rules.scoreLimit}`}
      </Text>
      <Button
        label="Create"
        variant="primary"
        disabled={tournamentError !== undefined}
        onPress={() => runTask(submitForm)}
      />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <ScrollBody>
        <FormProvider {...form}>
          <EntrantsField context={{ league, model: ratings.model }} />
        </FormProvider>
        <Section title="Format" note={FORMATS[format].description}>
          <ChipGroup
            label="Format"
            options={TOURNAMENT_FORMATS}
            value={format}
            getOptionLabel={(option) => FORMATS[option].label}
            onChange={(value) => form.setValue('format', value)}
          />
        </Section>
        <TablesField
          league={league}
          value={tableIds}
          onChange={(value) => form.setValue('tableIds', value)}
        />
        <Section title="Rules">
          <RulesField value={rules} onChange={(value) => form.setValue('rules', value)} />
          <FormTextField
            control={form.control}
            name="name"
            rules={{ validate: (name) => getNameError(name) }}
            label="Tournament name"
          />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
