import { union, without } from 'es-toolkit';
import { useFormContext, useWatch } from 'react-hook-form';
import { TEAM_SIZE_LABELS } from '../../domain/stats/gameFilter';
import { getSortLabel, PLAYER_SORTS } from '../../domain/stats/standings';
import {
  changePlayers,
  PAIRING_LABELS,
  rebuildEntrants,
  seedEntrants,
  type Pairing,
  type SeedingContext,
  type TournamentDraft,
} from '../../domain/tournament/draft';
import { ChipGroup } from '../../ui/ChipGroup';
import { Section } from '../../ui/Section';
import { PlayerPicker } from '../setup/PlayerPicker';
import { SeedList } from './SeedList';

const CHIPS_PER_PAGE = 40;

const PAIRING_NOTES: Record<Pairing, string> = {
  balanced: 'The strongest player is paired with the weakest, by skill rating.',
  random: 'Tap Random again to reshuffle.',
  manual: 'Players are paired in the order that you picked them.',
};

/** Edits the `draft` field of the enclosing form. */
export function EntrantsField({ context }: { context: SeedingContext }) {
  const { control, getValues, setValue } = useFormContext<{ draft: TournamentDraft }>();
  const draft = useWatch({ control, name: 'draft' });
  const setDraft = (value: TournamentDraft) => setValue('draft', value, { shouldDirty: true });
  // A newcomer is picked after an asynchronous write, when the rendered draft may be outdated.
  const setPlayerIds = (playerIds: string[]) =>
    setDraft(changePlayers(getValues('draft'), playerIds, context));
  const rebuildDraft = (fields: Partial<TournamentDraft>) =>
    setDraft(rebuildEntrants({ ...draft, ...fields }, context));

  return (
    <>
      <Section title={`Who came? ${draft.playerIds.length} picked`}>
        <ChipGroup
          label="Team size"
          options={[1, 2] as const}
          value={draft.teamSize}
          getOptionLabel={(size) => TEAM_SIZE_LABELS[size]}
          onChange={(teamSize) => rebuildDraft({ teamSize })}
        />
        <PlayerPicker
          league={context.league}
          pageSize={CHIPS_PER_PAGE}
          getPickedColor={(id) => (draft.playerIds.includes(id) ? 'selected' : undefined)}
          onPick={(id) => setPlayerIds(union(getValues('draft').playerIds, [id]))}
          onRemove={(id) => setPlayerIds(without(draft.playerIds, id))}
        />
      </Section>
      {draft.teamSize === 2 && (
        <Section title="Pairs" note={PAIRING_NOTES[draft.pairing]}>
          <ChipGroup
            label="Pairs"
            options={Object.keys(PAIRING_LABELS) as Pairing[]}
            value={draft.pairing}
            getOptionLabel={(pairing) => PAIRING_LABELS[pairing]}
            onChange={(pairing) => rebuildDraft({ pairing })}
          />
        </Section>
      )}
      <Section title="Seed by" note="Provisional players are seeded last.">
        <ChipGroup
          label="Seed by"
          options={PLAYER_SORTS}
          value={draft.adjustment === 'order' ? undefined : draft.sort}
          getOptionLabel={getSortLabel}
          onChange={(sort) => setDraft(seedEntrants({ ...draft, sort }, context))}
        />
      </Section>
      <SeedList context={context} draft={draft} onChange={setDraft} />
    </>
  );
}
