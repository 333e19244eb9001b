import { StatusBar, StyleSheet } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { SheetHost } from "@/components/sheet-host";
import { TapShield } from "@/components/tap-shield";
import { Toasts } from "@/components/toasts";
import { CrashBoundary } from "@/navigation/crash-boundary";
import { Launcher } from "@/navigation/launcher";
import { colors } from "@/theme/tokens";

export function App() {
  return (
    <SafeAreaProvider style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <CrashBoundary source="app.crash">
        <SheetHost>
          <Launcher />
        </SheetHost>
      </CrashBoundary>
      <Toasts />
      <TapShield />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.page },
});
