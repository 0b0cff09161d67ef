import { getScoringTeam } from '../../domain/game/scoring';
import type { TimelineEntry } from '../../domain/game/timeline';
import type { Game, Score } from '../../domain/game/types';
import type { Gaussian } from '../../domain/rating/probability';
import { getWinChance, splitIntoPercentages } from '../../domain/rating/winChance';
import { LineChart } from '../../ui/LineChart';
import { Section } from '../../ui/Section';

interface SwingChartProps {
  game: Game;
  advantage: Gaussian;
  timeline: readonly TimelineEntry[];
}

export function SwingChart({ game, advantage, timeline }: SwingChartProps) {
  const getPercent = (score?: Score) =>
    splitIntoPercentages(getWinChance(advantage, game.rules, score)).A;
  const points = [
    { x: 0, y: getPercent() },
    ...timeline
      .filter(({ action }) => getScoringTeam(action))
      .map(({ throwNumber, score }) => ({ x: throwNumber, y: getPercent(score) })),
    { x: timeline.length, y: getPercent(game.score) },
  ];
  const percents = points.map(({ y }) => y);
  const summary = `Team A’s chance began at ${getPercent()}%, ranged from ${Math.min(...percents)}% to ${Math.max(...percents)}%, and was ${getPercent(game.score)}% after the last throw.`;
  return (
    <Section title="How it swung">
      <LineChart
        points={points}
        xLabel="Throws"
        yLabel="Team A’s win chance, %"
        yTicks={[0, 50, 100]}
        isStepped
        summary={summary}
      />
    </Section>
  );
}
