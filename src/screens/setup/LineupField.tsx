import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  addToDraft,
  findOpenTeam,
  removeFromDraft,
  type LineupDraft,
} from '../../domain/game/lineupDraft';
import { findTeam, TEAMS } from '../../domain/game/teams';
import type { League } from '../../domain/league';
import { layout } from '../../ui/theme';
import { PlayerPicker } from './PlayerPicker';
import { TeamSlots } from './TeamSlots';

/** Edits the `draft` field of the enclosing form. */
export function LineupField({ league }: { league: League }) {
  const { control, getValues, setValue } = useFormContext<{ draft: LineupDraft }>();
  const { lineup, activeTeam } = useWatch({ control, name: 'draft' });
  const setDraft = (draft: LineupDraft) => setValue('draft', draft, { shouldDirty: true });
  // A new player is picked after an asynchronous write, when the rendered draft may be outdated.
  const pickPlayer = (playerId: string) => setDraft(addToDraft(getValues('draft'), playerId));
  const removePlayer = (playerId: string) =>
    setDraft(removeFromDraft(getValues('draft'), playerId));

  function getPickedColor(playerId: string) {
    const team = findTeam(lineup, playerId);
    return team && (`team${team}` as const);
  }

  return (
    <>
      <View style={layout.columns}>
        {TEAMS.map((team) => (
          <TeamSlots
            key={team}
            team={team}
            playerIds={lineup[team]}
            players={league.players}
            isActive={team === activeTeam}
            onActivate={() => setDraft({ lineup, activeTeam: team })}
            onRemove={removePlayer}
          />
        ))}
      </View>
      <PlayerPicker
        league={league}
        getPickedColor={getPickedColor}
        fullMessage={
          findOpenTeam(lineup, activeTeam)
            ? undefined
            : 'Both teams are full. Remove a player first.'
        }
        onPick={pickPlayer}
        onRemove={removePlayer}
      />
    </>
  );
}
