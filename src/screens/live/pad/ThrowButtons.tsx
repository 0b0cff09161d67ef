import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameView } from '../../../db/games/gameQueries';
import { abbreviateNames, describeOutcome, getPlayerName } from '../../../domain/game/describe';
import { getOpposingTeam, type Team } from '../../../domain/game/teams';
import { THROW_KINDS } from '../../../domain/game/throwKinds';
import { createThrow, listOutcomes } from '../../../domain/game/throws';
import type { ThrowOutcome } from '../../../domain/game/types';
import { SPACE, type Tone } from '../../../ui/theme';
import type { LiveControls } from '../useLiveControls';
import { PadButton } from './PadButton';

interface ThrowButtonsProps {
  view: GameView;
  controls: LiveControls;
  moreButton: ReactNode;
}

/** The outcomes of a throw by the player who is up, who plays for `team`. */
export function OutcomeButtons({
  view: { game, players },
  controls,
  moreButton,
  team,
}: ThrowButtonsProps & { team: Team }) {
  const outcomes = listOutcomes(game, team).filter(({ type }) => !THROW_KINDS[type].isHouseRule);
  const shortNames = abbreviateNames(players);

  function getTone({ type, catcherId }: ThrowOutcome): Tone {
    if (catcherId) return `team${getOpposingTeam(team)}`;
    return THROW_KINDS[type].scoresFor ? 'accent' : 'plate';
  }

  // Keyed by index, so that a screen reader's focus stays on a button when the catchers change.
  const renderButton = (outcome: ThrowOutcome, index: number) => (
    <PadButton
      key={index}
      label={describeOutcome(shortNames, outcome)}
      accessibleName={describeOutcome(players, outcome)}
      tone={getTone(outcome)}
      onPress={() => controls.submitOutcome(outcome)}
    />
  );

  return (
    <>
      <View style={styles.row}>
        {outcomes.filter(({ catcherId }) => !catcherId).map(renderButton)}
      </View>
      <View style={styles.row}>
        {outcomes.filter(({ catcherId }) => catcherId).map(renderButton)}
        {moreButton}
      </View>
    </>
  );
}

/** One Point button per player, with the teams in the same vertical order as on the table. */
export function PointButtons({ view: { game, players }, controls, moreButton }: ThrowButtonsProps) {
  const shortNames = abbreviateNames(players);
  const renderTeam = (team: Team) => (
    <View style={styles.row}>
      {game.lineup[team].map((playerId) => (
        <PadButton
          key={playerId}
          label={`Point ${getPlayerName(shortNames, playerId)}`}
          accessibleName={`Point ${getPlayerName(players, playerId)}`}
          tone={`team${team}`}
          onPress={() =>
            controls.submitThrow(createThrow(game, playerId, { type: 'Point', catcherId: null }))
          }
        />
      ))}
    </View>
  );
  return (
    <View style={styles.row}>
      <View style={styles.teams}>
        {renderTeam('B')}
        {renderTeam('A')}
      </View>
      {moreButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  teams: { flex: 1, gap: SPACE.xs },
});
