import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';
import { hideToast } from '../components/ToastHost';
import { formatLocalDate } from '../domain/diary/localDate';
import { InsightsScreen } from '../features/insights/screens/InsightsScreen';
import { LogScreen } from '../features/log/screens/LogScreen';
import { ScanScreen } from '../features/scan/screens/ScanScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { useServices } from '../hooks/useServices';
import { useSubscription } from '../hooks/useSubscription';
import { darkTheme, ThemeOverrideContext } from '../theme/useTheme';
import { renderGatedScreen } from './EntitlementGate';
import { FloatingTabBar } from './FloatingTabBar';
import type { MainTabParams, RootScreenProps } from './routes';

const Tabs = createBottomTabNavigator<MainTabParams>();

function ThemedTabBar(props: BottomTabBarProps): ReactElement {
  const { hasAccess } = useSubscription();
  const isOverCamera =
    hasAccess && props.state.routes[props.state.index]?.name === 'Scan';
  return (
    <ThemeOverrideContext value={isOverCamera ? darkTheme : null}>
      <FloatingTabBar {...props} hasBackdrop={!isOverCamera} />
    </ThemeOverrideContext>
  );
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <ThemedTabBar {...props} />;
}

export function MainTabs({
  navigation,
}: RootScreenProps<'Tabs'>): ReactElement {
  const { reminders } = useServices().platform;
  useEffect(
    () =>
      reminders.subscribeToPress(() =>
        navigation.popTo('Tabs', {
          screen: 'Log',
          params: { date: formatLocalDate(new Date()), focus: 'skinCheck' },
        }),
      ),
    [navigation, reminders],
  );

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderGatedScreen}
      screenListeners={{ tabPress: hideToast }}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Scan" component={ScanScreen} />
      <Tabs.Screen name="Search" component={SearchScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
