import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { hideToast } from '../components/ToastHost';
import { EditLogEntryScreen } from '../features/log/screens/EditLogEntryScreen';
import { PaywallScreen } from '../features/paywall/screens/PaywallScreen';
import { AddProductScreen } from '../features/product/screens/AddProductScreen';
import { EditIngredientsScreen } from '../features/product/screens/EditIngredientsScreen';
import { FullBreakdownScreen } from '../features/product/screens/FullBreakdownScreen';
import { ProductResultScreen } from '../features/product/screens/ProductResultScreen';
import { ScanScreen } from '../features/scan/screens/ScanScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { DataCreditsScreen } from '../features/settings/screens/DataCreditsScreen';
import { HowScoresWorkScreen } from '../features/settings/screens/HowScoresWorkScreen';
import { PrivacyScreen } from '../features/settings/screens/PrivacyScreen';
import { useSubscription } from '../hooks/useSubscription';
import { renderGatedScreen } from './EntitlementGate';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

// Closing a sheet keeps the toast, which refers to the screen below it.
function getScreenListeners({ route }: { route: { name: string } }) {
  return route.name === 'EditLogEntry'
    ? {}
    : { blur: hideToast, beforeRemove: hideToast };
}

export function RootStack(): ReactElement {
  const { hasSubscribed } = useSubscription();
  return (
    <Stack.Navigator
      screenLayout={renderGatedScreen}
      screenListeners={getScreenListeners}
      screenOptions={{ headerShown: false }}
    >
      {hasSubscribed ? (
        <Stack.Screen name="Tabs" component={MainTabs} />
      ) : (
        <Stack.Screen name="Welcome" component={PaywallScreen} />
      )}
      <Stack.Screen name="ProductResult" component={ProductResultScreen} />
      <Stack.Screen name="FullBreakdown" component={FullBreakdownScreen} />
      <Stack.Screen name="EditIngredients" component={EditIngredientsScreen} />
      <Stack.Screen name="AddProduct" component={AddProductScreen} />
      <Stack.Screen name="Capture" component={ScanScreen} />
      <Stack.Screen name="LogSearch" component={SearchScreen} />
      <Stack.Screen
        name="EditLogEntry"
        component={EditLogEntryScreen}
        options={{ presentation: 'transparentModal', animation: 'fade' }}
      />
      <Stack.Screen name="HowScoresWork" component={HowScoresWorkScreen} />
      {/* The key closes Privacy with Welcome, or it would be the only route left. */}
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        navigationKey={hasSubscribed ? 'tabs' : 'welcome'}
      />
      <Stack.Screen name="DataCredits" component={DataCreditsScreen} />
    </Stack.Navigator>
  );
}
