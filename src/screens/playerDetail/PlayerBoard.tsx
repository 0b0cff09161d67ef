import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { restorePlayer } from '../../db/players/playerWrites';
import type { Game } from '../../domain/game/types';
import type { Player } from '../../domain/league';
import type { RatingLookup } from '../../domain/rating/RatingModel';
import { getSortMetric, getStanding, MIN_RANKED_GAMES } from '../../domain/stats/standings';
import { Badge } from '../../ui/Badge';
import { Board } from '../../ui/Board';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { NumberPlate } from '../../ui/NumberPlate';
import { Text } from '../../ui/Text';
import { layout, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useStore } from '../shared/appContext';
import { useRunTask } from '../shared/useTask';

interface PlayerBoardProps {
  player: Player;
  games: readonly Game[];
  model: RatingLookup;
}

function buildHeadline(
  { player, games, model }: PlayerBoardProps,
  sort: 'rankScore' | 'skillRating',
) {
  const { label, explanation, formatValue, getSampleSize } = getSortMetric(sort);
  const { stats, rating, value, isProvisional } = getStanding(player, games, model, sort);
  const sampleName =
    sort === 'rankScore' ? 'finished games with every throw recorded' : 'finished games';
  const provisionalNote = `Provisional until ${MIN_RANKED_GAMES} ${sampleName}: ${getSampleSize(stats, rating)} so far.`;
  return {
    label: sort === 'skillRating' ? `${label} ±${Math.round(rating.uncertainty)}` : label,
    value: formatValue(value),
    explanation: isProvisional ? `${explanation} ${provisionalNote}` : explanation,
    isProvisional,
  };
}

export function PlayerBoard(props: PlayerBoardProps) {
  const { player } = props;
  const headlines = [buildHeadline(props, 'rankScore'), buildHeadline(props, 'skillRating')];
  const store = useStore();
  const runTask = useRunTask();
  const [explainedLabel, setExplainedLabel] = useState<string>();
  const explained = headlines.find(({ label }) => label === explainedLabel);
  return (
    <Board>
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        color="onBoard"
        maxFontSizeMultiplier={1.3}
        style={styles.name}
      >
        {player.name}
      </Text>
      <View style={layout.columns}>
        {headlines.map(({ label, value, isProvisional }) => (
          <Touchable
            key={label}
            aria-label={`${label} ${value}${isProvisional ? ', provisional' : ''}`}
            aria-expanded={label === explainedLabel}
            onPress={() => setExplainedLabel(label === explainedLabel ? undefined : label)}
            style={styles.headline}
          >
            <NumberPlate value={value} fontSize={44} />
            <View style={[layout.wrap, styles.caption]}>
              <Text variant="label" color="onBoardMuted">
                {label}
              </Text>
              {isProvisional && <Badge label="provisional" tone="boardRaised" />}
            </View>
          </Touchable>
        ))}
      </View>
      {explained && <Notice message={explained.explanation} />}
      {player.archived && (
        <Notice message="Archived: left out of pickers and seeding.">
          <Button label="Restore" onPress={() => runTask(() => restorePlayer(store, player.id))} />
        </Notice>
      )}
    </Board>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 36 },
  headline: { flex: 1, gap: SPACE.xs },
  caption: { justifyContent: 'center', rowGap: 2 },
});
