import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { TabRoutes } from "@/core/routes";
import { HistoryScreen } from "@/features/history/screens/history-screen";
import { MeasureScreen } from "@/features/measure/screens/measure-screen";
import { ProtractorScreen } from "@/features/protractor/screens/protractor-screen";
import { SettingsScreen } from "@/features/settings/screens/settings-screen";
import { CrashBoundary } from "./crash-boundary";
import { TabBar } from "./tab-bar";

const Tab = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <CrashBoundary source={`screen.${route.name}`}>
          {children}
        </CrashBoundary>
      )}
    >
      <Tab.Screen name="Measure" component={MeasureScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Protractor" component={ProtractorScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
