// The dark layout of the screens that show a camera.
import { useIsFocused } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { ScrollView, StatusBar, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors } from "@/theme/tokens";
import { Message } from "./message";

interface CameraLayoutProps {
  /** Under a tab, the tab bar keeps clear of the home bar. */
  readonly underTab?: boolean;
  readonly children: ReactNode;
}

/** Keeps clear of the system bars, and makes the status bar light. */
export function CameraLayout({
  underTab = false,
  children,
}: CameraLayoutProps) {
  return (
    <SafeAreaView
      edges={underTab ? ["top", "left", "right"] : undefined}
      style={styles.room}
    >
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      {children}
    </SafeAreaView>
  );
}

/** A message that fills a `CameraLayout`, and scrolls in landscape. */
export function CameraMessage(props: ComponentProps<typeof Message>) {
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <Message look="room" {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, backgroundColor: colors.room },
  fill: { flexGrow: 1 },
});
