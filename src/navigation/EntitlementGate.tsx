import type { ReactElement } from 'react';
import { PaywallScreen } from '../features/paywall/screens/PaywallScreen';
import { useSubscription } from '../hooks/useSubscription';
import type { MainTabParams, RootStackParams } from './routes';

type RouteName = keyof MainTabParams | keyof RootStackParams;

// Every other route is locked, so a new route is locked by default.
const OPEN_ROUTE_NAMES: RouteName[] = [
  'Welcome',
  'Tabs',
  'Settings',
  'HowScoresWork',
  'Privacy',
  'DataCredits',
];

function EntitlementGate({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return useSubscription().hasAccess ? children : <PaywallScreen />;
}

/** The `screenLayout` of every navigator. */
export function renderGatedScreen({
  route,
  children,
}: {
  route: { name: RouteName };
  children: ReactElement;
}): ReactElement {
  return OPEN_ROUTE_NAMES.includes(route.name) ? (
    children
  ) : (
    <EntitlementGate>{children}</EntitlementGate>
  );
}
