import { useMemo, useState } from 'react';
import { observeGameDetail } from '../../db/games/gameQueries';
import { buildTimeline } from '../../domain/game/timeline';
import type { Action } from '../../domain/game/types';
import { findGameTournament } from '../../domain/tournament/participation';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { CorrectionSheet } from '../correction/CorrectionSheet';
import type { ScreenProps } from '../routes';
import { DeletedScreen, LoadingScreen } from '../shared/FallbackScreens';
import { useLeague, useQuery } from '../shared/useQuery';
import { BoxScore } from './BoxScore';
import { GameAnalysis } from './GameAnalysis';
import { GameHeaderActions } from './GameHeaderActions';
import { GameSummary } from './GameSummary';
import { NextGameButtons } from './NextGameButtons';
import { TimelineRow } from './TimelineRow';

const TITLE = 'Game';

export function GameDetailScreen({ route }: ScreenProps<'GameDetail'>) {
  const view = useQuery(observeGameDetail, route.params.gameId);
  const league = useLeague();
  const timeline = useMemo(() => (view ? buildTimeline(view.game, view.actions) : []), [view]);
  const [correctedAction, setCorrectedAction] = useState<Action>();
  if (view === null) return <DeletedScreen title={TITLE} />;
  if (!view || !league) return <LoadingScreen title={TITLE} />;

  const hasLog = view.game.rules.recording !== 'resultOnly';
  const header = (
    <>
      <GameSummary view={view} />
      {hasLog ? (
        <BoxScore view={view} />
      ) : (
        <Section note="Only the result was recorded. It counts for wins, teammates and tables, and not for points or throw stats." />
      )}
      <GameAnalysis view={view} timeline={timeline} />
      {hasLog && (
        <Section
          title="Timeline"
          note={timeline.length > 0 ? 'Tap a throw to fix it.' : 'No throws were recorded.'}
        />
      )}
    </>
  );
  return (
    <Screen
      title={TITLE}
      headerActions={<GameHeaderActions view={view} league={league} />}
      footer={<NextGameButtons view={view} tournament={findGameTournament(league, view.game.id)} />}
    >
      <List
        data={timeline}
        ListHeaderComponent={header}
        keyExtractor={(entry) => String(entry.throwNumber)}
        renderItem={({ item }) => (
          <TimelineRow entry={item} players={view.players} onSelect={setCorrectedAction} />
        )}
      />
      {correctedAction && (
        <CorrectionSheet
          view={view}
          action={correctedAction}
          onClose={() => setCorrectedAction(undefined)}
        />
      )}
    </Screen>
  );
}
