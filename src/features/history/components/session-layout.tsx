import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "@/theme/tokens";

interface SessionLayoutProps {
  /** Given the height that leaves the result in sight. */
  readonly picture: (height: number) => ReactNode;
  readonly children: ReactNode;
}

/** What the header, the bottom bar and a player's controls take on a phone. */
const BARS_HEIGHT = 250;
const RESULT_HEIGHT = 230;

/** The picture over the rest, or beside it on a phone that lies on its side. */
export function SessionLayout({ picture, children }: SessionLayoutProps) {
  const { width, height } = useWindowDimensions();
  const beside = width > height && height < 600;
  const room = height - BARS_HEIGHT - (beside ? 0 : RESULT_HEIGHT);
  const shown = picture(Math.max(beside ? 120 : 200, Math.min(room, 480)));
  return (
    <View style={[styles.stack, beside && styles.row]}>
      {shown && <View style={beside && styles.half}>{shown}</View>}
      <View style={[styles.stack, beside && styles.half]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: "row", alignItems: "flex-start" },
  half: { flex: 1 },
});
