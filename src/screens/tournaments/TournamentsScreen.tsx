import { observeTournaments, type TournamentView } from '../../db/tournaments/tournamentQueries';
import { describeTournament, getEntrantName } from '../../domain/tournament/describe';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { StatusBadge } from '../games/StatusBadge';
import { useStackNavigation, type ScreenProps } from '../routes';
import { LoadingScreen } from '../shared/FallbackScreens';
import { useQuery } from '../shared/useQuery';

const TITLE = 'Tournaments';

function TournamentRow({ league, tournament, bracket: { championIndex } }: TournamentView) {
  const navigation = useStackNavigation();
  const champion =
    championIndex === null
      ? ''
      : `Won by ${getEntrantName(league.players, tournament, championIndex)}\n`;
  return (
    <ListRow
      title={tournament.name}
      subtitle={champion + describeTournament(tournament)}
      trailing={<StatusBadge status={championIndex === null ? 'InProgress' : 'Finished'} />}
      onPress={() => navigation.navigate('Tournament', { tournamentId: tournament.id })}
    />
  );
}

export function TournamentsScreen({ navigation }: ScreenProps<'Tournaments'>) {
  const views = useQuery(observeTournaments);
  if (!views) return <LoadingScreen title={TITLE} />;
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label="New tournament"
          icon="add"
          variant="primary"
          onPress={() => navigation.navigate('TournamentSetup')}
        />
      }
    >
      {views.length > 0 ? (
        <List
          data={views}
          keyExtractor={({ tournament }) => tournament.id}
          renderItem={({ item }) => <TournamentRow {...item} />}
        />
      ) : (
        <EmptyState
          icon="trophy"
          title="No tournaments yet"
          message="Pick who came. The app pairs them, seeds them and runs the bracket."
        />
      )}
    </Screen>
  );
}
