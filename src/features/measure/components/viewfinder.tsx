import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/app-text";
import { useSize } from "@/components/use-size";
import { fitInside } from "@/core/geometry/fit";
import { useLiveView } from "@/features/measure/store/live-view";
import { colors, radii, space } from "@/theme/tokens";

interface ViewfinderProps {
  /** The camera and its overlay, given a box of the frames' own shape. */
  readonly picture: ReactNode;
  /** Status, shown over the top of the picture. */
  readonly children: ReactNode;
}

export function Viewfinder({ picture, children }: ViewfinderProps) {
  const { t } = useTranslation("measure");
  const [room, onLayout] = useSize();
  const frame = useLiveView(useShallow(({ sample }) => sample?.size));
  const box = room && frame && fitInside(frame, room);
  return (
    <View style={styles.viewfinder}>
      <View style={styles.strip}>
        <Lock color={colors.onRoomQuiet} size={13} />
        <AppText
          variant="caption"
          color={colors.onRoomQuiet}
          maxFontSizeMultiplier={1.2}
          style={styles.promise}
        >
          {t("private")}
        </AppText>
      </View>
      <View onLayout={onLayout} style={styles.room}>
        <View
          style={[
            styles.picture,
            box ? { width: box.width, height: box.height } : styles.whole,
          ]}
        >
          {picture}
        </View>
        <View pointerEvents="box-none" style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.roomControl,
    backgroundColor: colors.viewfinder,
  },
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
  },
  promise: { flexShrink: 1, fontSize: 13 },
  room: { flex: 1, alignItems: "center", justifyContent: "center" },
  picture: { position: "absolute", overflow: "hidden" },
  whole: { width: "100%", height: "100%" },
});
