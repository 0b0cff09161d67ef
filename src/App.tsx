import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './screens/Navigator';
import { ServicesContext } from './screens/shared/appContext';
import { CrashScreen } from './screens/shared/FallbackScreens';
import { StoreProvider } from './screens/shared/StoreProvider';
import type { Services } from './services';
import { FONTS } from './ui/fonts';
import { LoadingState } from './ui/LoadingState';
import { OverlayProvider } from './ui/overlay/OverlayProvider';
import { RepeatTapBlocker } from './ui/overlay/RepeatTapBlocker';
import { ColorsContext, getColors } from './ui/theme';

export function App({ services }: { services: Services }) {
  const colors = getColors(useColorScheme());
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <ServicesContext value={services}>
      <ColorsContext value={colors}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <RepeatTapBlocker>
              <StoreProvider>
                <NavigationContainer theme={navigationTheme}>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <OverlayProvider>
                      {areFontsLoaded || fontError ? <Navigator /> : <LoadingState />}
                    </OverlayProvider>
                  </ErrorBoundary>
                </NavigationContainer>
              </StoreProvider>
            </RepeatTapBlocker>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ColorsContext>
    </ServicesContext>
  );
}
