import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { Game, GameSetup } from '../domain/game/types';
import type { PlayerSort } from '../domain/stats/standings';

export type TabParams = {
  Games: undefined;
  Players: undefined;
  Tables: undefined;
};

export type StackParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;
  GameSetup: { preset: GameSetup } | undefined;
  Live: { gameId: string };
  GameDetail: { gameId: string };
  PlayerDetail: { playerId: string };
  PlayerGames: { playerId: string };
  TableEditor: { tableId: string } | undefined;
  Compare: { firstId: string; secondId?: string } | undefined;
  League: undefined;
  Tournaments: undefined;
  TournamentSetup: { sort: PlayerSort } | undefined;
  Tournament: { tournamentId: string };
  Settings: undefined;
  About: undefined;
  Restore: undefined;
  Import: undefined;
  EnterResult: undefined;
  MergePlayers: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function getGameRoute(game: Game): 'Live' | 'GameDetail' {
  return game.status === 'InProgress' ? 'Live' : 'GameDetail';
}

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
