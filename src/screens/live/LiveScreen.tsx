import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { observeLiveGame } from '../../db/games/gameQueries';
import { observePreferences } from '../../db/preferences';
import type { ScreenProps } from '../routes';
import { useServices } from '../shared/appContext';
import { DeletedScreen, LoadingScreen } from '../shared/FallbackScreens';
import { useQuery } from '../shared/useQuery';
import { LiveGame } from './LiveGame';

export function LiveScreen({ route }: ScreenProps<'Live'>) {
  const { wakeLock } = useServices();
  const view = useQuery(observeLiveGame, route.params.gameId);
  const preferences = useQuery(observePreferences);
  useFocusEffect(useCallback(() => wakeLock.acquireLock(), [wakeLock]));

  if (view === null) return <DeletedScreen title="Game" />;
  if (!view || !preferences) return <LoadingScreen title="Game" />;
  return <LiveGame key={view.game.id} view={view} preferences={preferences} />;
}
