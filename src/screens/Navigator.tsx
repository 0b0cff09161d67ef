import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../ui/Icon';
import { TEXT_VARIANTS, useColors } from '../ui/theme';
import { GameDetailScreen } from './gameDetail/GameDetailScreen';
import { GamesScreen } from './games/GamesScreen';
import { ImportScreen } from './import/ImportScreen';
import { CompareScreen } from './league/CompareScreen';
import { LeagueScreen } from './league/LeagueScreen';
import { LiveScreen } from './live/LiveScreen';
import { PlayerDetailScreen } from './playerDetail/PlayerDetailScreen';
import { PlayerGamesScreen } from './playerDetail/PlayerGamesScreen';
import { PlayersScreen } from './players/PlayersScreen';
import { RestoreScreen } from './restore/RestoreScreen';
import { EnterResultScreen } from './result/EnterResultScreen';
import type { StackParams, TabParams } from './routes';
import { AboutScreen } from './settings/AboutScreen';
import { MergePlayersScreen } from './settings/MergePlayersScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { GameSetupScreen } from './setup/GameSetupScreen';
import { CrashScreen } from './shared/FallbackScreens';
import { TableEditorScreen } from './tables/TableEditorScreen';
import { TablesScreen } from './tables/TablesScreen';
import { TournamentScreen } from './tournaments/TournamentScreen';
import { TournamentsScreen } from './tournaments/TournamentsScreen';
import { TournamentSetupScreen } from './tournamentSetup/TournamentSetupScreen';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS: Record<keyof TabParams, IconName> = {
  Games: 'die',
  Players: 'players',
  Tables: 'table',
};

function wrapInErrorBoundary({ children }: { children: ReactElement }) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

function HomeTabs() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenLayout={wrapInErrorBoundary}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.onBoardMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: TEXT_VARIANTS.label,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopWidth: 0,
          backgroundColor: colors.board,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            color={focused ? 'accent' : 'onBoardMuted'}
            size={24}
          />
        ),
      })}
    >
      <Tabs.Screen name="Games" component={GamesScreen} />
      <Tabs.Screen name="Players" component={PlayersScreen} />
      <Tabs.Screen name="Tables" component={TablesScreen} />
    </Tabs.Navigator>
  );
}

export function Navigator() {
  return (
    <Stack.Navigator screenLayout={wrapInErrorBoundary} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="GameSetup" component={GameSetupScreen} />
      {/* The swipe-back gesture would compete with the sideways swipe that records a throw. */}
      <Stack.Screen name="Live" component={LiveScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="GameDetail" component={GameDetailScreen} />
      <Stack.Screen name="PlayerDetail" component={PlayerDetailScreen} />
      <Stack.Screen name="PlayerGames" component={PlayerGamesScreen} />
      <Stack.Screen name="TableEditor" component={TableEditorScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="League" component={LeagueScreen} />
      <Stack.Screen name="Tournaments" component={TournamentsScreen} />
      <Stack.Screen name="TournamentSetup" component={TournamentSetupScreen} />
      <Stack.Screen name="Tournament" component={TournamentScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="EnterResult" component={EnterResultScreen} />
      <Stack.Screen name="MergePlayers" component={MergePlayersScreen} />
    </Stack.Navigator>
  );
}
