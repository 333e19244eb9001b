// The video with its overlay and controls. It renders for every video frame, so
// the parts that do not change with the frame come as props.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import type { OverlayStyle } from "@/core/overlay/video-shapes";
import type { ShareOption } from "@/features/video/domain/share-options";
import { usePlayback } from "@/features/video/hooks/use-playback";
import type { SessionSharing } from "@/features/video/hooks/use-session-sharing";
import { colors, space } from "@/theme/tokens";
import { PlayerControls } from "./player-controls";
import { PlayerOverlay } from "./player-overlay";
import { PlayerLayers } from "./player-layers";

interface PlayerProps {
  readonly sharing: SessionSharing;
  readonly chosen: ShareOption;
  readonly bestAtSec: number | null;
  readonly overlayStyle: OverlayStyle;
  readonly suspended: boolean;
  readonly frameHeight: number;
  readonly poster: ReactNode;
  readonly sideChips: ReactNode;
  readonly enlargeButton: ReactNode;
}

const NO_SPAN = { start: 0, end: 0 };

export function Player({
  sharing: { video, lastChoice },
  chosen: { variant, span },
  bestAtSec,
  overlayStyle,
  suspended,
  frameHeight,
  poster,
  sideChips,
  enlargeButton,
}: PlayerProps) {
  const { t } = useTranslation("video");
  const playback = usePlayback(span ?? NO_SPAN, lastChoice, suspended);
  const track = video.kind === "playable" ? video.track : null;
  const drawn = span !== null && variant !== "original";
  // Under the poster the best frame's lines are painted unseen. That compiles
  // their shaders, which would otherwise delay the first version chosen.
  const warmUp =
    !playback.showsVideo && playback.surface === "ready" && bestAtSec !== null
      ? { span: { start: bestAtSec, end: bestAtSec }, atSec: bestAtSec }
      : { span: NO_SPAN, atSec: null };
  const overlayAt =
    drawn && playback.showsVideo ? { span, atSec: playback.atSec } : warmUp;
  const angleDeg = drawn ? track?.at(playback.atSec).angleDeg : null;
  return (
    <>
      <View style={[styles.main, { height: frameHeight }]}>
        <PlayerLayers
          videoPath={"path" in video ? video.path : null}
          playback={playback}
          playable={span !== null}
          poster={poster}
          overlay={
            track && (
              <PlayerOverlay
                track={track}
                style={overlayStyle}
                {...overlayAt}
              />
            )
          }
        />
        {sideChips}
      </View>
      <View style={styles.controls}>
        {span ? (
          <PlayerControls
            playback={playback}
            span={span}
            bestAtSec={bestAtSec}
            reading={angleDeg ? overlayStyle.angleText(angleDeg) : null}
          />
        ) : (
          <AppText variant="label" color={colors.onRoom} style={styles.title}>
            {t("bestFrame.badge")}
          </AppText>
        )}
        {enlargeButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: "row", flexShrink: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
  },
  title: { flex: 1, paddingHorizontal: space.md },
});
