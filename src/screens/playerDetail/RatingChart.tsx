import { formatCount, formatInteger } from '../../domain/format';
import { INITIAL_RATING, type Rating } from '../../domain/rating/RatingModel';
import { LineChart } from '../../ui/LineChart';
import { Section } from '../../ui/Section';

const TITLE = 'Rating over time';

/** `ratings` holds the rating after each finished game. */
export function RatingChart({ ratings }: { ratings: readonly Rating[] }) {
  const latest = ratings.at(-1);
  if (!latest)
    return (
      <Section
        title={TITLE}
        note={`Everyone starts at ${INITIAL_RATING}. Finish a game to see it move.`}
      />
    );

  const points = [
    { x: 0, y: INITIAL_RATING, spread: ratings[0]?.uncertainty },
    ...ratings.map(({ value, uncertainty }, index) => ({
      x: index + 1,
      y: value,
      spread: uncertainty,
    })),
  ];
  const peak = formatInteger(Math.max(...points.map(({ y }) => y)));
  const summary = `From ${INITIAL_RATING} to ${formatInteger(latest.value)} over ${formatCount(ratings.length, 'game')}, with a peak of ${peak}. The band is the uncertainty. Between games, a rating shifts as past partners and opponents show their level.`;
  return (
    <Section title={TITLE}>
      <LineChart points={points} xLabel="Games played" yLabel="Skill rating" summary={summary} />
    </Section>
  );
}
