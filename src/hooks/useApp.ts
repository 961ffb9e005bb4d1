import { type Context as ReactContext, createContext, use } from "react";
import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";
import type { Context } from "../services/context";
import type { Day } from "../types/fields";
import type { AppPlatform } from "../types/platform";
import type { StackRoutes } from "../types/routes";

export const PlatformContext = createContext<AppPlatform | null>(null);
export const ServicesContext = createContext<Context | null>(null);
export const TodayContext = createContext<Day | null>(null);

const useProvided = <T>(context: ReactContext<T | null>) => {
  const value = use(context);
  if (!value) throw new Error("This component must be inside the app's layout");
  return value;
};

export const usePlatform = () => useProvided(PlatformContext);
export const useServices = () => useProvided(ServicesContext);
export const useToday = () => useProvided(TodayContext);
export const useRoutes = () =>
  useNavigation<NativeStackNavigationProp<StackRoutes>>();
