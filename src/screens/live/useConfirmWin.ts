import { confirmWin } from '../../db/games/gameWrites';
import { useStackNavigation } from '../routes';
import { useStore } from '../shared/appContext';

export function useConfirmWin(gameId: string): () => Promise<void> {
  const store = useStore();
  const navigation = useStackNavigation();
  return async () => {
    await confirmWin(store, gameId);
    navigation.replace('GameDetail', { gameId });
  };
}
