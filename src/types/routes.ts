import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Order } from "./promotion";
import type { Track } from "./scale";

export const DUE_WINDOWS = [
  "overdue",
  "thisMonth",
  "threeMonths",
  "range",
] as const;
export type DueWindow = (typeof DUE_WINDOWS)[number];

/** A ticked row: an employee, or in the due list one of their two dates. */
export interface Picked {
  profileId: string;
  track?: Track;
}

export type TabRoutes = {
  dashboard: undefined;
  records: undefined;
  rules: undefined;
  settings: undefined;
};

/** A screen without a profile in its parameters works on the active one. */
export type StackRoutes = {
  tabs: NavigatorScreenParams<TabRoutes>;
  profiles: undefined;
  "profile-edit": { id?: string; focus?: Track | "birthDate" };
  calculation: { track: Track };
  "period-edit": { id?: string };
  "rating-edit": { id?: string };
  "promotion-edit": { id?: string; grant?: Track };
  "letter-edit": { id?: string };
  ladder: undefined;
  "catch-up": undefined;
  "rule-set-edit": { id?: string; copyOf?: string };
  sources: undefined;
  "due-list": { window: DueWindow };
  "bulk-grant": { picked: Picked[] };
  "bulk-letter": { profileIds: string[] };
  "roster-import": undefined;
  orders: undefined;
  order: Order;
  erase: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
