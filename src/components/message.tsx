import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, space } from "@/theme/tokens";
import { AppText } from "./app-text";

const LOOKS = {
  page: { tile: colors.field, text: colors.text, quiet: colors.quietText },
  room: {
    tile: colors.roomControl,
    text: colors.onRoom,
    quiet: colors.onRoomQuiet,
  },
};

interface MessageProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly body?: string;
  readonly look?: keyof typeof LOOKS;
  /** The buttons that say what to do next. */
  readonly children?: ReactNode;
}

/** An empty or failed state, centred in its parent. */
export function Message({
  icon: Icon,
  title,
  body,
  look = "page",
  children,
}: MessageProps) {
  const { tile, text, quiet } = LOOKS[look];
  return (
    <View style={styles.message}>
      <View style={[styles.tile, { backgroundColor: tile }]}>
        <Icon color={text} size={26} />
      </View>
      <AppText variant="heading" color={text} centered>
        {title}
      </AppText>
      {body ? (
        <AppText color={quiet} centered>
          {body}
        </AppText>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    justifyContent: "center",
    gap: space.md,
    padding: space.xl,
  },
  tile: { alignSelf: "center", padding: space.lg, borderRadius: radii.card },
  buttons: { gap: space.sm, marginTop: space.sm },
});
