import { memo } from 'react';
import { formatCount } from '../../domain/format';
import { formatWinRecord } from '../../domain/stats/rates';
import { getSortMetric, type PlayerSort, type Standing } from '../../domain/stats/standings';
import { ListRow } from '../../ui/ListRow';
import { NumberPlate } from '../../ui/NumberPlate';
import { Text } from '../../ui/Text';
import { Avatar } from './Avatar';

interface StandingRowProps {
  standing: Standing;
  sort: PlayerSort;
  seed?: number;
  onSelect?: (playerId: string) => void;
}

export const StandingRow = memo(function StandingRow({
  standing: { player, stats, rating, value, isProvisional },
  sort,
  seed,
  onSelect,
}: StandingRowProps) {
  const metric = getSortMetric(sort);
  const figure = metric.formatValue(value);
  const subtitle = [
    formatCount(stats.games, 'game'),
    ...(stats.games > 0 ? [formatWinRecord(stats)] : []),
    ...(sort === 'skillRating' ? [`±${Math.round(rating.uncertainty)}`] : []),
    ...(isProvisional ? ['provisional'] : []),
    ...(player.archived ? ['archived'] : []),
  ].join(' · ');
  return (
    <ListRow
      title={player.name}
      subtitle={subtitle}
      accessibleName={`${seed ? `Seed ${seed}, ` : ''}${player.name}, ${metric.label} ${figure}, ${subtitle}`}
      leading={
        seed ? (
          <NumberPlate value={seed} fontSize={30} isHighlighted={seed === 1} />
        ) : (
          <Avatar name={player.name} />
        )
      }
      trailing={
        <Text variant="figure" color={isProvisional ? 'textMuted' : 'text'}>
          {figure}
        </Text>
      }
      onPress={onSelect && (() => onSelect(player.id))}
    />
  );
});
