import Ionicons from "@expo/vector-icons/Ionicons";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { View } from "react-native";
import { CrashGuard } from "../src/components/shell/CrashGuard";
import { FloatingTabs } from "../src/components/shell/FloatingTabs";
import { Providers } from "../src/components/shell/Providers";
import { Recovery } from "../src/components/shell/Recovery";
import { Toaster } from "../src/components/shell/Toaster";
import { ServicesContext, usePlatform } from "../src/hooks/useApp";
import { useRtl } from "../src/i18n/direction";
import { useIsCovered } from "../src/store/overlays";
import { startSession, useSession } from "../src/store/session";
import { FONT_FILES } from "../src/theme/fontFiles";
import { navigationThemeOf } from "../src/theme/libraryThemes";
import { styleHook, usePalette } from "../src/theme/usePalette";
import type { AppPlatform } from "../src/types/platform";
import type { StackRoutes, TabRoutes } from "../src/types/routes";
import BulkGrant from "./bulk-grant";
import BulkLetter from "./bulk-letter";
import Calculation from "./calculation";
import CatchUp from "./catch-up";
import Dashboard from "./dashboard";
import DueListRoute from "./due-list";
import Erase from "./erase";
import Ladder from "./ladder";
import LetterEdit from "./letter-edit";
import OrderRoute from "./order";
import Orders from "./orders";
import PeriodEdit from "./period-edit";
import ProfileEdit from "./profile-edit";
import Profiles from "./profiles";
import PromotionEdit from "./promotion-edit";
import RatingEdit from "./rating-edit";
import Records from "./records";
import RosterImport from "./roster-import";
import RuleSetEdit from "./rule-set-edit";
import Rules from "./rules";
import SettingsRoute from "./settings";
import Sources from "./sources";

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const Tabs = () => (
  <Tab.Navigator
    screenOptions={{ headerShown: false }}
    tabBar={(props) => <FloatingTabs {...props} />}
  >
    <Tab.Screen name="dashboard" component={Dashboard} />
    <Tab.Screen name="records" component={Records} />
    <Tab.Screen name="rules" component={Rules} />
    <Tab.Screen name="settings" component={SettingsRoute} />
  </Tab.Navigator>
);

const Routes = () => (
  <NavigationContainer
    theme={navigationThemeOf(usePalette())}
    direction={useRtl() ? "rtl" : "ltr"}
    documentTitle={{ enabled: false }}
  >
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="tabs" component={Tabs} />
      <Stack.Screen name="profiles" component={Profiles} />
      <Stack.Screen name="profile-edit" component={ProfileEdit} />
      <Stack.Screen name="calculation" component={Calculation} />
      <Stack.Screen name="period-edit" component={PeriodEdit} />
      <Stack.Screen name="rating-edit" component={RatingEdit} />
      <Stack.Screen name="promotion-edit" component={PromotionEdit} />
      <Stack.Screen name="letter-edit" component={LetterEdit} />
      <Stack.Screen name="ladder" component={Ladder} />
      <Stack.Screen name="catch-up" component={CatchUp} />
      <Stack.Screen name="rule-set-edit" component={RuleSetEdit} />
      <Stack.Screen name="sources" component={Sources} />
      <Stack.Screen name="due-list" component={DueListRoute} />
      <Stack.Screen name="bulk-grant" component={BulkGrant} />
      <Stack.Screen name="bulk-letter" component={BulkLetter} />
      <Stack.Screen name="roster-import" component={RosterImport} />
      <Stack.Screen name="orders" component={Orders} />
      <Stack.Screen name="order" component={OrderRoute} />
      <Stack.Screen name="erase" component={Erase} />
    </Stack.Navigator>
  </NavigationContainer>
);

const Shell = () => {
  const styles = useStyles();
  const platform = usePlatform();
  const context = useSession((session) => session.context);
  const failure = useSession((session) => session.failure);
  const covered = useIsCovered();
  // If a font fails to load, the system's stands in.
  const [fontsLoaded, fontError] = useFonts({
    ...FONT_FILES,
    ...Ionicons.font,
  });
  const ready = Boolean((fontsLoaded || fontError) && (context ?? failure));

  useEffect(() => void startSession(platform), [platform]);
  useEffect(() => {
    if (ready) platform.hideSplash();
  }, [platform, ready]);

  return (
    <View
      style={styles.page}
      importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
    >
      {ready && failure && <Recovery failure={failure} />}
      {ready && context && (
        <ServicesContext value={context}>
          <CrashGuard>
            <Routes />
          </CrashGuard>
        </ServicesContext>
      )}
      <Toaster />
    </View>
  );
};

export default function Layout({ platform }: { platform: AppPlatform }) {
  return (
    <Providers platform={platform}>
      <Shell />
    </Providers>
  );
}

const useStyles = styleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
}));
