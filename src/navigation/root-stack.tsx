import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useEffect } from "react";
import { takes } from "@/core/records/takes";
import { DetailScreen } from "@/features/session/screens/detail-screen";
import { SummaryScreen } from "@/features/session/screens/summary-screen";
import { EditorScreen } from "@/features/protractor/screens/editor-screen";
import { PhotoScreen } from "@/features/protractor/screens/photo-screen";
import { colors } from "@/theme/tokens";
import type { StackRoutes } from "@/core/routes";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

export function RootStack() {
  const navigation = useNavigationContainerRef<StackRoutes>();

  // However a take ended (Stop, a call, a kill), its Summary opens from here.
  const showWaitingSummary = useCallback(() => {
    const take = takes.all().find(({ stage }) => stage === "review");
    if (!take || !navigation.isReady()) return;
    const routes = navigation.getRootState()?.routes ?? [];
    if (routes.some(({ name }) => name === "SessionSummary")) return;
    navigation.navigate("SessionSummary", { sessionId: take.id });
  }, [navigation]);

  useEffect(
    () => takes.useAll.subscribe(showWaitingSummary),
    [showWaitingSummary],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={showWaitingSummary}
      onStateChange={showWaitingSummary}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SessionSummary" component={SummaryScreen} />
        <Stack.Screen name="SessionDetail" component={DetailScreen} />
        <Stack.Screen
          name="PhotoCapture"
          component={PhotoScreen}
          // So that the photo and the gravity reading share their axes.
          options={{ orientation: "portrait_up" }}
        />
        <Stack.Screen
          name="ProtractorEditor"
          component={EditorScreen}
          // Dragging a handle at the edge must not swipe the screen away.
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
