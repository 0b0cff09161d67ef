import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { TabParams } from '../routes';
import { useRatings } from '../shared/useQuery';

/** Computes the ratings and then mounts the Players tab, so that it opens at once. */
export function PlayersPreloader() {
  const navigation = useNavigation<NavigationProp<TabParams>>();
  const areRatingsReady = useRatings() !== undefined;
  useEffect(() => {
    if (areRatingsReady) navigation.preload('Players');
  }, [navigation, areRatingsReady]);
  return null;
}
