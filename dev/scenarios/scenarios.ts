import { insightsScenarios } from './insightsScenarios';
import type { Scenario } from './scenario';
import { subscriptionScenarios } from './subscriptionScenarios';

export const scenarios: Record<string, Scenario> = {
  ...subscriptionScenarios,
  ...insightsScenarios,
};
