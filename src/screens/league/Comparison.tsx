import { View } from 'react-native';
import { formatCount } from '../../domain/format';
import type { League, Player } from '../../domain/league';
import type { RatingLookup } from '../../domain/rating/RatingModel';
import { getPairRecords } from '../../domain/stats/breakdowns';
import { listRelevantFigures, RANK_SCORE_FIGURE } from '../../domain/stats/figures';
import { formatWinRecord } from '../../domain/stats/rates';
import { getSortMetric, getStanding } from '../../domain/stats/standings';
import { ListRow, RowFrame } from '../../ui/ListRow';
import { NumberPlate } from '../../ui/NumberPlate';
import { RowSection } from '../../ui/Section';
import { MaxFontScaleContext, Text } from '../../ui/Text';
import { layout } from '../../ui/theme';

const COLUMN_STYLE = [layout.fill, layout.centerText];

interface ComparisonProps {
  league: League;
  model: RatingLookup;
  first: Player;
  second: Player;
}

function SharedRecords({ league, first, second }: ComparisonProps) {
  const { together, against } = getPairRecords(league.games, first.id, second.id);
  return (
    <RowSection title="In the same game">
      <ListRow
        title="Against each other"
        subtitle={`${first.name} won ${against.wins}, ${second.name} won ${against.games - against.wins}`}
        trailing={<NumberPlate value={formatWinRecord(against)} />}
      />
      <ListRow
        title="Together"
        subtitle={
          together.games === 0
            ? 'Never teamed up'
            : `Won ${together.wins} of ${formatCount(together.games, 'game')}`
        }
        trailing={<NumberPlate value={formatWinRecord(together)} />}
      />
    </RowSection>
  );
}

export function Comparison(props: ComparisonProps) {
  const { league, model, first, second } = props;
  const standings = [first, second].map((player) =>
    getStanding(player, league.games, model, 'skillRating'),
  );
  const figures = [
    getSortMetric('skillRating'),
    RANK_SCORE_FIGURE,
    ...listRelevantFigures(...standings.map(({ stats }) => stats)),
  ];
  return (
    <>
      <SharedRecords {...props} />
      <RowSection title="Side by side">
        <MaxFontScaleContext value={1.3}>
          <RowFrame>
            <Text variant="strong" style={COLUMN_STYLE}>
              {first.name}
            </Text>
            <View style={layout.fill} />
            <Text variant="strong" style={COLUMN_STYLE}>
              {second.name}
            </Text>
          </RowFrame>
          {figures.map(({ label, getValue, formatValue }) => {
            const values = standings.map(({ stats, rating }) => getValue(stats, rating));
            const [firstCell, secondCell] = values.map((value, index) => (
              <View key={index} style={layout.fill}>
                <NumberPlate
                  value={formatValue(value)}
                  isHighlighted={(value ?? 0) > (values[1 - index] ?? 0)}
                />
              </View>
            ));
            return (
              <RowFrame key={label}>
                {firstCell}
                <Text variant="caption" color="textMuted" style={COLUMN_STYLE}>
                  {label}
                </Text>
                {secondCell}
              </RowFrame>
            );
          })}
        </MaxFontScaleContext>
      </RowSection>
    </>
  );
}
