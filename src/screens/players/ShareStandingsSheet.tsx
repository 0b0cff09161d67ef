import { describeFilter } from '../../domain/stats/gameFilter';
import { getSortMetric, type Standing } from '../../domain/stats/standings';
import { Board } from '../../ui/Board';
import { Text } from '../../ui/Text';
import { ShareImageSheet } from '../shared/ShareImageSheet';
import { StandingRow } from './StandingRow';
import type { StandingsOptions } from './standingsOptions';

const MAX_ROW_COUNT = 16;

interface ShareStandingsSheetProps {
  standings: readonly Standing[];
  options: StandingsOptions;
  onClose: () => void;
}

export function ShareStandingsSheet({ standings, options, onClose }: ShareStandingsSheetProps) {
  return (
    <ShareImageSheet subject="standings" onClose={onClose}>
      <Board>
        <Text variant="title" color="onBoard">
          {standings.length > MAX_ROW_COUNT ? `Top ${MAX_ROW_COUNT}` : 'Standings'}
        </Text>
        <Text variant="label" color="onBoardMuted">
          {getSortMetric(options.sort).label} · {describeFilter(options)}
        </Text>
      </Board>
      {standings.slice(0, MAX_ROW_COUNT).map((standing, index) => (
        <StandingRow
          key={standing.player.id}
          standing={standing}
          sort={options.sort}
          seed={index + 1}
        />
      ))}
    </ShareImageSheet>
  );
}
