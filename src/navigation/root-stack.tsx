// The native stack over the tabs. It also opens the Summary of any take in review.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useCallback, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { takes } from "@/core/records/takes";
import type { StackRoutes } from "@/core/routes";
import { TechnicalDetailsScreen } from "@/features/diagnostics/screens/technical-details-screen";
import { DetailScreen } from "@/features/session/screens/detail-screen";
import { SummaryScreen } from "@/features/session/screens/summary-screen";
import { EditorScreen } from "@/features/protractor/screens/editor-screen";
import { PhotoScreen } from "@/features/protractor/screens/photo-screen";
import { colors } from "@/theme/tokens";
import { CrashBoundary } from "./crash-boundary";
import { Tabs } from "./tabs";

const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe back starts anywhere, and would take the seek bar's drag.
  fullScreenGestureEnabled: false,
};

/** Only the editor has gestures, so only it loads their library, and Reanimated. */
function EditorWithGestures() {
  return (
    <GestureHandlerRootView>
      <EditorScreen />
    </GestureHandlerRootView>
  );
}

export function RootStack() {
  const navigation = useNavigationContainerRef<StackRoutes>();
  // Each opens once a launch, so that one that fails to render can be left.
  const [opened] = useState(() => new Set<string>());

  // However a take ended (Stop, a call, a kill), its Summary opens from here.
  const showWaitingSummary = useCallback(() => {
    const take = takes
      .all()
      .find(({ id, stage }) => stage === "review" && !opened.has(id));
    if (!take || !navigation.isReady()) return;
    const routes = navigation.getRootState()?.routes ?? [];
    if (routes.some(({ name }) => name === "SessionSummary")) return;
    opened.add(take.id);
    navigation.navigate("SessionSummary", { takeId: take.id });
  }, [navigation, opened]);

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
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, navigation: screen, children }) => (
          <CrashBoundary
            source={`screen.${route.name}`}
            onBack={route.name === "Tabs" ? undefined : () => screen.goBack()}
          >
            {children}
          </CrashBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SessionSummary" component={SummaryScreen} />
        <Stack.Screen name="SessionDetail" component={DetailScreen} />
        <Stack.Screen
          name="TechnicalDetails"
          component={TechnicalDetailsScreen}
        />
        <Stack.Screen
          name="PhotoCapture"
          component={PhotoScreen}
          // So that the photo and the gravity reading share their axes.
          options={{ orientation: "portrait_up" }}
        />
        <Stack.Screen
          name="ProtractorEditor"
          component={EditorWithGestures}
          // Dragging a handle at the edge must not swipe the screen away.
          options={{ gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
