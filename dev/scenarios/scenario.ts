import type { Stores } from '../../src/store/createStores';
import type { FakeBilling } from '../fakeBilling';

export interface ScenarioContext {
  stores: Stores;
  billing: FakeBilling;
}

/** Writes stored data before the app starts. */
export type Scenario = (context: ScenarioContext) => void;
