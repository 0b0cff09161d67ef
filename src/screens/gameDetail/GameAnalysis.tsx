import { memo } from 'react';
import type { GameView } from '../../db/games/gameQueries';
import { formatSigned } from '../../domain/format';
import { getPlayerName } from '../../domain/game/describe';
import type { TimelineEntry } from '../../domain/game/timeline';
import { findRatedGame } from '../../domain/rating/ratingHistory';
import { listHighlights } from '../../domain/stats/highlights';
import { DataTable } from '../../ui/DataTable';
import { ListRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { useRatings } from '../shared/useQuery';
import { SwingChart } from './SwingChart';

interface GameAnalysisProps {
  view: GameView;
  timeline: readonly TimelineEntry[];
}

export const GameAnalysis = memo(function GameAnalysis({
  view: { game, players },
  timeline,
}: GameAnalysisProps) {
  const ratings = useRatings();
  if (!ratings) return null;

  const ratedGame = findRatedGame(ratings, game.id);
  const highlights = listHighlights(game, timeline, players);
  const ratingRows = ratedGame?.changes.map(({ playerId, before, after }) => {
    const [from, to] = [Math.round(before.value), Math.round(after.value)];
    return { header: getPlayerName(players, playerId), cells: [from, to, formatSigned(to - from)] };
  });
  return (
    <>
      {timeline.length > 0 && (
        <SwingChart
          game={game}
          advantage={ratedGame?.advantage ?? ratings.model.getAdvantage(game.lineup)}
          timeline={timeline}
        />
      )}
      {highlights.length > 0 && (
        <RowSection title="Highlights">
          {highlights.map(({ title, description }) => (
            <ListRow key={title} title={title} subtitle={description} />
          ))}
        </RowSection>
      )}
      {ratingRows && (
        <RowSection title="Rating changes">
          <DataTable
            label="Rating changes"
            columns={['Player', 'Before', 'After', 'Change']}
            rows={ratingRows}
          />
        </RowSection>
      )}
    </>
  );
});
