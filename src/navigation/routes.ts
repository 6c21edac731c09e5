import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/diary/localDate';
import type { ProductCategory } from '../domain/scoring/types';

export type MainTabParams = {
  Scan: undefined;
  Search: undefined;
  Log: { date?: LocalDate; focus?: 'skinCheck' } | undefined;
  Insights: { triggerKey?: string } | undefined;
  Settings: undefined;
};

/** Set when a flow starts from the Log; "Log it" then saves to that day. */
interface LogTarget {
  logDate?: LocalDate;
}

/** What is already known about a product that the user is adding. */
export interface NewProductParams extends LogTarget {
  barcode?: string;
  name?: string;
  brand?: string;
  category?: ProductCategory;
  sugars_g?: number | null;
}

export type RootStackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<MainTabParams> | undefined;
  ProductResult: LogTarget & { productId: string };
  FullBreakdown: { productId: string };
  EditIngredients: { productId: string };
  AddProduct: NewProductParams | undefined;
  /** The Scan screen, pushed. `appendToProductId` merges a further photo. */
  Capture: NewProductParams & { appendToProductId?: string };
  /** The Search screen, pushed from the Log. */
  LogSearch: Required<LogTarget>;
  EditLogEntry: { date: LocalDate; entryId: string };
  HowScoresWork: undefined;
  Privacy: undefined;
  DataCredits: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

export type TabScreenProps<Name extends keyof MainTabParams> =
  CompositeScreenProps<
    BottomTabScreenProps<MainTabParams, Name>,
    NativeStackScreenProps<RootStackParams>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
