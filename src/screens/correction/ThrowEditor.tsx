import { useState } from 'react';
import { View } from 'react-native';
import type { GameView } from '../../db/games/gameQueries';
import { describeOutcome } from '../../domain/game/describe';
import { TEAMS } from '../../domain/game/teams';
import {
  createTeamPoint,
  createThrow,
  getPlayerTeam,
  getThrowError,
  listOutcomes,
} from '../../domain/game/throws';
import type { Throw } from '../../domain/game/types';
import { Chip } from '../../ui/Chip';
import { Section } from '../../ui/Section';
import { layout } from '../../ui/theme';
import { ThrowerChips } from './ThrowerChips';

interface ThrowEditorProps {
  view: GameView;
  /** Undefined when a new throw is being inserted. */
  original?: Throw;
  onSubmit: (thrown: Throw) => void;
}

/** Submits as soon as the choices make a complete throw, so most corrections take one touch. */
export function ThrowEditor({ view, original, onSubmit }: ThrowEditorProps) {
  const { game, players } = view;
  const [pendingThrowerId, setPendingThrowerId] = useState<string>();
  const current = pendingThrowerId === undefined ? original : undefined;
  const throwerId = pendingThrowerId ?? original?.throwerId ?? null;

  function changeThrower(playerId: string) {
    const thrown = current && createThrow(game, playerId, current);
    if (thrown && !getThrowError(game, thrown)) onSubmit(thrown);
    else setPendingThrowerId(playerId);
  }

  return (
    <>
      <Section title={current ? 'Change the thrower' : 'Who threw?'}>
        <ThrowerChips view={view} throwerId={throwerId} onChange={changeThrower} />
      </Section>
      {throwerId !== null && (
        <Section title={current ? 'Or change what happened' : 'What happened?'}>
          <View style={layout.wrap}>
            {listOutcomes(game, getPlayerTeam(game, throwerId)).map((outcome) => (
              <Chip
                key={describeOutcome(players, outcome)}
                label={describeOutcome(players, outcome)}
                isSelected={
                  outcome.type === current?.type && outcome.catcherId === current.catcherId
                }
                onPress={() => onSubmit(createThrow(game, throwerId, outcome))}
              />
            ))}
          </View>
        </Section>
      )}
      <Section title="Nobody saw who scored?">
        <View style={layout.wrap}>
          {TEAMS.map((team) => (
            <Chip
              key={team}
              label={`Team ${team} point`}
              isSelected={current?.throwerId === null && current.team === team}
              onPress={() => onSubmit(createTeamPoint(team))}
            />
          ))}
        </View>
      </Section>
    </>
  );
}
