// The camera with its overlay, fitted whole into the space that is left.
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/app-text";
import { useSize } from "@/components/use-size";
import { LiveCamera, previewIsFlipped } from "@/core/device/camera";
import { fitInside } from "@/core/geometry/fit";
import type { ScreenProps } from "@/features/measure/hooks/use-measure-screen";
import { colors, radii, space } from "@/theme/tokens";
import { Advice } from "./advice";
import { LiveOverlay } from "./live-overlay";

function PrivacyStrip() {
  const { t } = useTranslation("measure");
  return (
    <View style={styles.strip}>
      <Lock color={colors.onRoomQuiet} size={13} />
      <AppText
        variant="caption"
        color={colors.onRoomQuiet}
        maxFontSizeMultiplier={1.2}
        style={styles.stripText}
      >
        {t("private")}
      </AppText>
    </View>
  );
}

export function Viewfinder({ screen }: ScreenProps) {
  const { controller, facing, showsFirstHint, compact } = screen;
  const [area, onLayout] = useSize();
  const frame = useStore(
    controller.liveView,
    useShallow(({ sample }) => sample?.size),
  );
  const box = area && frame && fitInside(frame, area);
  return (
    <View style={styles.viewfinder}>
      {showsFirstHint && !compact && <PrivacyStrip />}
      <View onLayout={onLayout} style={styles.area}>
        <View
          style={[
            styles.picture,
            box ? { width: box.width, height: box.height } : styles.whole,
          ]}
        >
          <LiveCamera
            active={screen.cameraActive}
            facing={facing}
            feed={screen.feed}
            onState={controller.onCameraState}
          />
          <LiveOverlay
            liveView={controller.liveView}
            flipped={previewIsFlipped(facing)}
          />
        </View>
      </View>
      <Advice screen={screen} />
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
    padding: 2,
  },
  stripText: { flexShrink: 1, fontSize: 13 },
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  picture: { position: "absolute", overflow: "hidden" },
  whole: { width: "100%", height: "100%" },
});
