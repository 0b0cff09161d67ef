import { useState } from 'react';
import { observeTournament } from '../../db/tournaments/tournamentQueries';
import { startMatch } from '../../db/tournaments/tournamentWrites';
import type { Match } from '../../domain/tournament/bracketTypes';
import { Screen, ScrollBody } from '../../ui/Screen';
import { getGameRoute, type ScreenProps } from '../routes';
import { useStore } from '../shared/appContext';
import { DeletedScreen, LoadingScreen } from '../shared/FallbackScreens';
import { useQuery } from '../shared/useQuery';
import { useRunTask } from '../shared/useTask';
import { BracketScroller } from './BracketScroller';
import { MatchQueue } from './MatchQueue';
import { MatchSheet } from './MatchSheet';
import { RoundRobinTable } from './RoundRobinTable';
import { TournamentBoard } from './TournamentBoard';
import { TournamentHeaderActions } from './TournamentHeaderActions';

const TITLE = 'Tournament';

export function TournamentScreen({ navigation, route }: ScreenProps<'Tournament'>) {
  const { tournamentId } = route.params;
  const store = useStore();
  const runTask = useRunTask();
  const view = useQuery(observeTournament, tournamentId);
  const [optionsMatch, setOptionsMatch] = useState<Match>();
  if (view === null) return <DeletedScreen title={TITLE} />;
  if (!view) return <LoadingScreen title={TITLE} />;

  function playMatch(match: Match) {
    setOptionsMatch(undefined);
    runTask(async () => {
      const game = await startMatch(store, { tournamentId, matchId: match.id });
      navigation.navigate('Live', { gameId: game.id });
    });
  }

  function selectMatch(match: Match) {
    if (match.game) navigation.navigate(getGameRoute(match.game), { gameId: match.game.id });
    else if (match.status === 'ready') playMatch(match);
    else setOptionsMatch(match);
  }

  return (
    <Screen title={TITLE} headerActions={<TournamentHeaderActions view={view} />}>
      {/* Remounting scrolls to the top, where the champion appears. */}
      <ScrollBody key={view.bracket.championIndex}>
        <TournamentBoard view={view} />
        <MatchQueue view={view} onPlay={playMatch} onOpenOptions={setOptionsMatch} />
        <RoundRobinTable view={view} />
        <BracketScroller key={view.bracket.validLinks.length} view={view} onSelect={selectMatch} />
      </ScrollBody>
      {optionsMatch && (
        <MatchSheet
          view={view}
          match={optionsMatch}
          onPlay={playMatch}
          onClose={() => setOptionsMatch(undefined)}
        />
      )}
    </Screen>
  );
}
