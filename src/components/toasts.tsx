import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import type { Notice } from "@/core/notices/notify";
import { colors, radii, sizes, space } from "@/theme/tokens";
import { useAnnouncement } from "./alert-text";
import { AppText } from "./app-text";
import { Button } from "./button";

const TONES = {
  good: { Icon: CircleCheck, color: colors.good },
  info: { Icon: Info, color: colors.action },
  problem: { Icon: TriangleAlert, color: colors.danger },
};

function NoticeCard({ tone, text, action }: Notice) {
  const { Icon, color } = TONES[tone];
  useAnnouncement(text);
  return (
    // Taps pass through to the screen, unless there is something to tap here.
    <View
      role="alert"
      pointerEvents={action ? "auto" : "none"}
      style={[styles.card, { borderColor: color }]}
    >
      <View style={styles.line}>
        <Icon color={color} size={sizes.icon} />
        <AppText style={styles.text}>{text}</AppText>
      </View>
      {action && (
        <Button
          label={action.label}
          look="outlined"
          onPress={() => {
            Toast.hide();
            action.run();
          }}
        />
      )}
    </View>
  );
}

const LAYOUTS = {
  notice: ({ props, isVisible }: ToastConfigParams<Notice>) =>
    isVisible && <NoticeCard {...props} />,
};

/** Shows what `notify` says. Mounted once, at the root. */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} type="notice" topOffset={top + space.sm} />;
}

const styles = StyleSheet.create({
  card: {
    width: "92%",
    maxWidth: sizes.column,
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  line: { flexDirection: "row", alignItems: "center", gap: space.md },
  text: { flex: 1 },
});
