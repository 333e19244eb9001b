// Shows exactly what Save and Share would send. A trimmed or drawn version is
// played from the recorded file, with the export's own span and shapes.
import Maximize2 from "lucide-react-native/icons/maximize-2";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { IconButton } from "@/components/icon-button";
import { useSize } from "@/components/use-size";
import { videoShapes } from "@/core/overlay/video-shapes";
import { exportKey, overlayStyleOf } from "@/features/video/export/export-plan";
import type { TakeSharing } from "@/features/video/hooks/use-take-sharing";
import { colors, radii, space } from "@/theme/tokens";
import { Player } from "./player";
import { VersionChips } from "./version-chips";

interface VersionPreviewProps {
  readonly sharing: TakeSharing;
  /** Names the chosen hold. */
  readonly heading: ReactNode;
  /** The height to fill; null on a page that scrolls. */
  readonly height: number | null;
  /** Releases the player, such as while the video is being exported. */
  readonly suspended: boolean;
  readonly enlarged: boolean;
  readonly onEnlarge: (enlarged: boolean) => void;
}

/**
 * With angle's shapes if it is chosen, and otherwise the lift's. Placing the
 * caption reads the whole span, so it is done once for each file.
 */
function useShapes(sharing: TakeSharing) {
  const { track } = sharing.video;
  const version =
    sharing.request.version === "withAngle" ? "withAngle" : "bestMoment";
  const request = { ...sharing.request, version } as const;
  const span = sharing.options.find((each) => each.version === version)?.span;
  const key = exportKey(request);
  return useMemo(
    () =>
      track && span ? videoShapes(track, span, overlayStyleOf(request)) : null,
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the request
    [track, span, key],
  );
}

export function VersionPreview({
  sharing,
  heading,
  height,
  suspended,
  enlarged,
  onEnlarge,
}: VersionPreviewProps) {
  const { t } = useTranslation("video");
  const window = useWindowDimensions();
  const [card, onLayout] = useSize();
  const shapesAt = useShapes(sharing);
  const { video, options, request } = sharing;

  const frame = video.track?.size;
  const sideways = frame && frame.width >= frame.height;
  const fittedHeight =
    sideways && card
      ? (card.width * frame.height) / frame.width
      : Math.ceil(window.height / 2);
  const hasChoice = options.length > 1;
  const beside = hasChoice && (!sideways || height !== null);
  const stacked = !enlarged && !beside;
  const chips = hasChoice && video.kind !== "inspecting" && (
    <VersionChips sharing={sharing} vertical={beside} />
  );
  const sidePanel = !enlarged && beside && (
    <ScrollView
      nestedScrollEnabled
      style={styles.panel}
      contentContainerStyle={styles.panelContent}
    >
      {heading}
      {chips}
    </ScrollView>
  );

  return (
    <View onLayout={onLayout} style={[styles.card, { maxHeight: height }]}>
      {stacked && <View style={styles.heading}>{heading}</View>}
      {options.length > 0 && (
        <Player
          sharing={sharing}
          shapesAt={shapesAt}
          marks={request.take.holds.map((hold) => ({
            atSec: hold.atSec,
            chosen: hold === request.hold,
          }))}
          suspended={suspended}
          frameHeight={height ?? fittedHeight}
          sidePanel={sidePanel}
          enlargeButton={
            <IconButton
              label={t(enlarged ? "player.shrink" : "player.enlarge")}
              icon={enlarged ? Minimize2 : Maximize2}
              color={colors.onRoom}
              onPress={() => onEnlarge(!enlarged)}
            />
          }
        />
      )}
      {stacked && chips}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.viewfinder,
  },
  heading: { paddingHorizontal: space.sm },
  // One width for every hold and language, so that the picture does not move.
  panel: { flexGrow: 0, flexShrink: 0, width: 128 },
  panelContent: {
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
});
