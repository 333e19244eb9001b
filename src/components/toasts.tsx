// Draws the notices of `notify` with react-native-toast-message.
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfigParams,
  type ToastShowParams,
} from "react-native-toast-message";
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

/** A problem that is replaced sooner than this has not been read. */
const UNREAD_MS = 1000;

/** Clears a page's header, even one whose title takes two lines. */
const HEADER_HEIGHT = 64;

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

/**
 * Mounted once, at the root. Other news never hides a problem that has only
 * just appeared, as when a launch warns of damage and then recovers a video.
 */
export function Toasts() {
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const lastProblem = useRef<{ notice: Notice; shownMs: number }>(null);
  const [shown, setShown] = useState<readonly Notice[]>([]);

  function onShow({ props }: ToastShowParams): void {
    const notice = props as Notice;
    const nowMs = performance.now();
    if (notice.tone === "problem") {
      lastProblem.current = { notice, shownMs: nowMs };
    }
    const last = lastProblem.current;
    const unread =
      last && nowMs - last.shownMs < UNREAD_MS ? last.notice : null;
    setShown(unread && unread !== notice ? [unread, notice] : [notice]);
  }

  const renderCards = ({ isVisible }: ToastConfigParams<Notice>) =>
    isVisible &&
    shown.map((notice) => <NoticeCard key={notice.tone} {...notice} />);

  return (
    <Toast
      config={{ notice: renderCards }}
      type="notice"
      topOffset={top + HEADER_HEIGHT * Math.max(fontScale, 1)}
      onShow={onShow}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: "92%",
    maxWidth: sizes.column,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
  line: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  text: { flex: 1 },
});
