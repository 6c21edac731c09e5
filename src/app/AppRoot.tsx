import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/ToastHost';
import { getDictionary } from '../domain/ingredients/dictionary';
import { ServicesContext } from '../hooks/useServices';
import { RootStack } from '../navigation/RootStack';
import type { AppDependencies } from '../platform/dependencies';
import { createServices } from '../services/createServices';
import { startEntitlementSync } from '../services/entitlementSync';
import { startReminderSync } from '../services/reminderSchedule';
import { useTheme } from '../theme/useTheme';
import { CrashBoundary } from './CrashBoundary';

// Late enough to stay off the launch path, early enough for the first scan.
const DICTIONARY_PRELOAD_DELAY_MS = 1000;

export function AppRoot({
  dependencies,
}: {
  dependencies: AppDependencies;
}): ReactElement {
  const [services] = useState(() => createServices(dependencies));
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(() => services.startBackgroundSync(), [services]);
  useEffect(() => startEntitlementSync(services), [services]);
  useEffect(
    () =>
      startReminderSync(services.platform.reminders, services.stores.settings),
    [services],
  );
  useEffect(() => {
    const timer = setTimeout(getDictionary, DICTIONARY_PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <CrashBoundary onCrash={dependencies.hideSplashScreen}>
            <ServicesContext value={services}>
              <QueryClientProvider client={services.queryClient}>
                <NavigationContainer
                  theme={{
                    ...baseTheme,
                    colors: {
                      ...baseTheme.colors,
                      background: colors.background,
                    },
                  }}
                  onReady={dependencies.hideSplashScreen}
                >
                  <RootStack />
                </NavigationContainer>
              </QueryClientProvider>
            </ServicesContext>
          </CrashBoundary>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
