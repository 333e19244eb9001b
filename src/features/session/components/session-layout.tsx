import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space } from "@/theme/tokens";

interface SessionLayoutProps {
  /** Given the height that leaves the result in sight. */
  readonly picture: (height: number) => ReactNode;
  /** Gives the picture the whole page, which then has no bottom bar. */
  readonly enlarged?: boolean;
  readonly children: ReactNode;
}

/** The header, the margins and a player's controls. */
const FRAME_HEIGHT = 130;
const BAR_HEIGHT = 120;
const RESULT_HEIGHT = 230;

/** The picture over the rest, or beside it on a phone that lies on its side. */
export function SessionLayout({
  picture,
  enlarged = false,
  children,
}: SessionLayoutProps) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const beside = !enlarged && width > height && height < 600;
  const page = height - top - bottom - FRAME_HEIGHT;
  const room = page - BAR_HEIGHT - (beside ? 0 : RESULT_HEIGHT);
  const shown = picture(
    enlarged ? page : Math.max(beside ? 120 : 200, Math.min(room, 480)),
  );
  return (
    <View style={[styles.stack, beside && styles.row]}>
      {shown && <View style={beside && styles.half}>{shown}</View>}
      {!enlarged && (
        <View style={[styles.stack, beside && styles.half]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: "row", alignItems: "flex-start" },
  half: { flex: 1 },
});
