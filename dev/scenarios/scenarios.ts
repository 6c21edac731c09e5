import { benchmarkScenarios } from './benchmarkScenarios';
import { insightsScenarios } from './insightsScenarios';
import { logScenarios } from './logScenarios';
import { productScenarios } from './productScenarios';
import type { Scenario } from './scenario';
import { subscriptionScenarios } from './subscriptionScenarios';

export const scenarios: Record<string, Scenario> = {
  ...subscriptionScenarios,
  ...productScenarios,
  ...logScenarios,
  ...insightsScenarios,
  ...benchmarkScenarios,
};
