import { observeTitles } from '../../db/tournaments/tournamentQueries';
import { formatDate } from '../../domain/format';
import type { League } from '../../domain/league';
import { listPlayerRatings, type RatingHistory } from '../../domain/rating/ratingHistory';
import { listFrequentOpponents } from '../../domain/stats/breakdowns';
import { listPlayerOutcomes } from '../../domain/stats/form';
import { ActionRow } from '../../ui/ListRow';
import { RowSection } from '../../ui/Section';
import { useStackNavigation } from '../routes';
import { useQuery } from '../shared/useQuery';
import { RatingChart } from './RatingChart';
import { RecentForm } from './RecentForm';
import { WinRecordRows } from './WinRecordRows';

interface PlayerInsightsProps {
  league: League;
  ratings: RatingHistory;
  playerId: string;
}

export function PlayerInsights({ league, ratings, playerId }: PlayerInsightsProps) {
  const navigation = useStackNavigation();
  const titles = useQuery(observeTitles, playerId) ?? [];
  const openCompare = (secondId?: string) =>
    navigation.navigate('Compare', { firstId: playerId, secondId });
  return (
    <>
      {titles.length > 0 && (
        <RowSection title="Titles">
          {titles.map(({ id, name, createdAt }) => (
            <ActionRow
              key={id}
              icon="trophy"
              title={name}
              subtitle={formatDate(createdAt)}
              onPress={() => navigation.navigate('Tournament', { tournamentId: id })}
            />
          ))}
        </RowSection>
      )}
      <RatingChart ratings={listPlayerRatings(ratings, playerId)} />
      <RecentForm outcomes={listPlayerOutcomes(league.games, playerId)} />
      <WinRecordRows
        title="Head to head"
        emptyNote="No finished games yet."
        entries={listFrequentOpponents(league, playerId)}
        onSelect={({ id }) => openCompare(id)}
      />
      <ActionRow icon="balance" title="Compare with another player" onPress={() => openCompare()} />
    </>
  );
}
