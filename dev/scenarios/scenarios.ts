import { insightsScenarios } from './insightsScenarios';
import { productScenarios } from './productScenarios';
import type { Scenario } from './scenario';
import { subscriptionScenarios } from './subscriptionScenarios';

export const scenarios: Record<string, Scenario> = {
  ...subscriptionScenarios,
  ...productScenarios,
  ...insightsScenarios,
};
