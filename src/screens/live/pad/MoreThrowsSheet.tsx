import { useState } from 'react';
import { View } from 'react-native';
import type { GameView } from '../../../db/games/gameQueries';
import { describeOutcome } from '../../../domain/game/describe';
import { TEAMS } from '../../../domain/game/teams';
import { THROW_KINDS } from '../../../domain/game/throwKinds';
import {
  createTeamPoint,
  createThrow,
  getPlayerTeam,
  listOutcomes,
} from '../../../domain/game/throws';
import type { Throw } from '../../../domain/game/types';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/overlay/Sheet';
import { Section } from '../../../ui/Section';
import { LARGE_TARGET_SIZE, layout } from '../../../ui/theme';
import { ThrowerChips } from '../../correction/ThrowerChips';

const BUTTON_STYLE = { flexGrow: 1, flexBasis: '45%', minHeight: LARGE_TARGET_SIZE } as const;

interface MoreThrowsSheetProps {
  view: GameView;
  initialThrowerId: string;
  onThrow: (thrown: Throw) => void;
  onClose: () => void;
}

/** The rare throws: house kinds and team points. */
export function MoreThrowsSheet({
  view,
  initialThrowerId,
  onThrow,
  onClose,
}: MoreThrowsSheetProps) {
  const { game, players } = view;
  const [throwerId, setThrowerId] = useState(initialThrowerId);
  const houseOutcomes = listOutcomes(game, getPlayerTeam(game, throwerId)).filter(
    ({ type }) => THROW_KINDS[type].isHouseRule,
  );

  function renderButton(label: string, thrown: Throw) {
    const submitThrow = () => {
      onClose();
      onThrow(thrown);
    };
    return <Button key={label} label={label} onPress={submitThrow} style={BUTTON_STYLE} />;
  }

  return (
    <Sheet title="More throws" onClose={onClose}>
      {houseOutcomes.length > 0 && (
        <>
          <Section title="Thrower">
            <ThrowerChips view={view} throwerId={throwerId} onChange={setThrowerId} />
          </Section>
          <Section title="House rules">
            <View style={layout.wrap}>
              {houseOutcomes.map((outcome) =>
                renderButton(
                  describeOutcome(players, outcome),
                  createThrow(game, throwerId, outcome),
                ),
              )}
            </View>
          </Section>
        </>
      )}
      <Section
        title="Team point"
        note="For when nobody saw who threw it. It counts for the team alone."
      >
        <View style={layout.wrap}>
          {TEAMS.map((team) => renderButton(`Team ${team} point`, createTeamPoint(team)))}
        </View>
      </Section>
    </Sheet>
  );
}
