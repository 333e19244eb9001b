import { ErrorBoundary } from "react-error-boundary";
import { StatusBar, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SheetHost } from "@/components/sheet-host";
import { TapShield } from "@/components/tap-shield";
import { Toasts } from "@/components/toasts";
import { CrashScreen } from "@/navigation/crash-screen";
import { Launcher } from "@/navigation/launcher";
import { colors } from "@/theme/tokens";

export function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <SheetHost>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <Launcher />
          </ErrorBoundary>
        </SheetHost>
        <Toasts />
        <TapShield />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
