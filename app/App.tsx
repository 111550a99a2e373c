import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ErrorScreen } from './components/ErrorScreen';
import { colors, fonts } from './constants/theme';
import { ServicesContext, StoreContext } from './contexts/AppContext';
import { useOpenStore } from './hooks/useOpenStore';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import { useCalendarResync } from './services/useCalendarResync';

const FONT_SOURCES = {
  [fonts.regular]: require('@/assets/fonts/SpaceMono-Regular.ttf'),
  [fonts.bold]: require('@/assets/fonts/SpaceMono-Bold.ttf'),
  ...Ionicons.font,
};

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { result, retryRead } = useOpenStore(services);
  useCalendarResync(services.clock);

  // After fontError, text uses the system font.
  const isReady = result !== null && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {result.status === 'readFailed' && <ErrorScreen kind="readFailed" onRetry={retryRead} />}
          {result.status === 'newerVersion' && <ErrorScreen kind="newerVersion" />}
          {result.status === 'ready' && (
            <StoreContext value={result.store}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </StoreContext>
          )}
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
